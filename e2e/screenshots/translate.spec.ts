import { subDays } from 'date-fns/subDays';
import { translationLogCollection } from '../../src/features/translate/schemas';
import {
  buildLanguageList,
  buildTranslationLog,
} from '../../test/translateRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';
import {
  chooseLanguage,
  skipWithoutModels,
  translateText,
} from '../support/translate';

const LOGS = [
  buildTranslationLog({ createdAt: new Date().toISOString() }),
  buildTranslationLog({
    targetLang: 'ar',
    input: 'The exam starts at nine. Please bring a pencil and your card.',
    output: 'يبدأ الامتحان في التاسعة. يرجى إحضار قلم رصاص وبطاقتك.',
    createdAt: subDays(new Date(), 1).toISOString(),
  }),
  buildTranslationLog({
    sourceLang: 'pt',
    targetLang: 'en',
    input: 'A encomenda chega na sexta-feira.',
    output: 'The order arrives on Friday.',
    createdAt: subDays(new Date(), 3).toISOString(),
  }),
  buildTranslationLog({
    targetLang: 'de',
    input: 'Thank you',
    output: 'Danke',
  }),
];

test.describe('with models', () => {
  skipWithoutModels();

  test('translating', async ({ page }) => {
    await getButton(page, /^Translate/).click();
    await getVisibleText(page, 'No translations yet').waitFor();
    await captureScreenshot(page, 'translate-first-use');

    await translateText(
      page,
      'Good morning! A bag of rice costs ₦78,000 today.',
    );
    await getButton(page, 'Copy translation').waitFor();
    await captureScreenshot(page, 'translate-result');

    await chooseLanguage(page, /^Detected,/, 'English');
    await getButton(page, /^From,/).click();
    await getVisibleText(page, 'Recent').waitFor();
    await captureScreenshot(page, 'translate-picker');
    await page.getByRole('radio', { name: 'Auto-detect' }).click();

    await translateText(page, 'La escuela está cerrada hoy por la lluvia.');
    await page.getByRole('alert').waitFor();
    await captureScreenshot(page, 'translate-refused');
  });
});

test('a server with no model', async ({ page }) => {
  await page.route('**/languages', route =>
    route.fulfill({ json: buildLanguageList([]) }),
  );
  await getButton(page, /^Translate/).click();
  await getVisibleText(page, /^No languages are installed/).waitFor();
  await captureScreenshot(page, 'translate-no-models');

  await getTextbox(page, 'Text to translate').fill(
    `${LOGS[1].output} `.repeat(95),
  );
  await captureScreenshot(page, 'translate-too-long');
});

test('the translation history', async ({ page }) => {
  await seedRecords(page, translationLogCollection, LOGS);
  await page.context().setOffline(true);
  await getButton(page, /^Translate/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'translate-offline');

  await getButton(page, 'History').click();
  await getVisibleText(page, 'Danke').waitFor();
  await captureScreenshot(page, 'translate-history');

  await getButton(page, /The exam starts/).click();
  await getButton(page, 'Copy translation').waitFor();
  await captureScreenshot(page, 'translate-history-entry');
});
