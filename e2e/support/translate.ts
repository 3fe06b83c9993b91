import type { Page } from '@playwright/test';
import { getButton, getTextbox, test } from './fixtures';

export function skipWithoutModels() {
  test.skip(
    !process.env.TRANSLATION_MODEL_DIRECTORY,
    'Requires TRANSLATION_MODEL_DIRECTORY with the en-es, es-en and cs-en models',
  );
}

export async function translateText(page: Page, text: string) {
  await getTextbox(page, 'Text to translate').fill(text);
  await getButton(page, 'Translate').click();
}

export async function chooseLanguage(
  page: Page,
  pickerName: RegExp,
  languageName: string,
) {
  await getButton(page, pickerName).click();
  await getTextbox(page, 'Search').fill(languageName);
  await page.getByRole('radio', { name: languageName }).click();
}
