import {
  expect,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  test,
} from '../support/fixtures';
import {
  chooseLanguage,
  skipWithoutModels,
  translateText,
} from '../support/translate';

skipWithoutModels();

test('translates with the real models and keeps the history', async ({
  page,
}) => {
  await getButton(page, /^Translate/).click();

  await test.step('detects English and translates it to Spanish', async () => {
    await translateText(page, 'The school is closed today.');
    await expect(
      getVisibleText(page, 'La escuela está cerrada hoy.'),
    ).toBeVisible();
    await expect(getButton(page, 'Detected, English')).toBeVisible();
  });

  await test.step('translates the result back on Swap', async () => {
    await getButton(page, 'Swap languages').click();
    await expect(getTextbox(page, 'Text to translate')).toHaveValue(
      'La escuela está cerrada hoy.',
    );
    await expect(getVisibleText(page, /school is closed today/i)).toBeVisible();
  });

  await test.step('translates Czech to Spanish through English', async () => {
    await getButton(page, 'Clear text').click();
    await chooseLanguage(page, /^From,/, 'Čeština');
    await chooseLanguage(page, /^To,/, 'Spanish');
    await translateText(page, 'Mám velkého psa.');
    await expect(getVisibleText(page, /perro/)).toBeVisible();
  });

  await test.step('reads the history offline after a restart', async () => {
    await openApp(page);
    await page.context().setOffline(true);
    await getButton(page, /^Translate/).click();
    await getButton(page, 'History').click();
    await expect(getButton(page, /→/)).toHaveCount(3);
  });
});
