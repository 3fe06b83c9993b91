import { screen } from '@testing-library/react-native';
import { translationLogCollection } from '../../../src/features/translate/schemas';
import { readRecords } from '../../../test/records';
import {
  fillField,
  pressButton,
  runAccessibilityAction,
} from '../../../test/renderApp';
import { renderTranslate, translateText } from '../../../test/translate';
import { buildTranslationLog } from '../../../test/translateRecords';

test('stores a repeated translation once, with the detected language', async () => {
  const { services } = await renderTranslate();

  await translateText('Good morning');
  await translateText('Good morning ');

  expect(await readRecords(services, translationLogCollection)).toMatchObject([
    {
      sourceLang: 'en',
      targetLang: 'es',
      input: 'Good morning',
      output: 'Buenos días',
    },
  ]);
});

test('opens a recent translation in the translator without a request', async () => {
  const { services } = await renderTranslate({ logs: [buildTranslationLog()] });

  await pressButton(/Where is the market/);

  expect(screen.getByDisplayValue('Where is the market?')).toBeOnTheScreen();
  expect(screen.getByText('Où est le marché ?')).toBeOnTheScreen();
  expect(services.api.getRequests('translateText')).toEqual([]);
});

test('copies a translation from the history offline', async () => {
  const { services } = await renderTranslate({
    logs: [buildTranslationLog()],
    isOnline: false,
  });

  await pressButton('History');
  await pressButton(/Where is the market/);
  await pressButton('Copy translation');

  expect(services.clipboard.text).toBe('Où est le marché ?');
});

test('writes an Arabic translation from right to left', async () => {
  await renderTranslate({
    logs: [buildTranslationLog({ targetLang: 'ar', output: 'أين السوق؟' })],
  });

  expect(await screen.findByText('أين السوق؟')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test('searches the history, ignoring accents', async () => {
  await renderTranslate({
    logs: [
      buildTranslationLog(),
      buildTranslationLog({ input: 'Thanks', output: 'Merci' }),
    ],
  });
  await pressButton('History');

  await fillField('Search translations', 'marche');

  expect(screen.getByText('Where is the market?')).toBeOnTheScreen();
  expect(screen.queryByText('Thanks')).toBeNull();
});

test('deletes a translation, and restores it with Undo', async () => {
  const log = buildTranslationLog();
  const { services } = await renderTranslate({ logs: [log] });
  await pressButton('History');
  await runAccessibilityAction(
    screen.getByRole('button', { name: /Where is the market/ }),
    'Delete',
  );
  await screen.findByText('No translations yet');

  await pressButton('Undo');

  expect(await readRecords(services, translationLogCollection)).toEqual([log]);
});

test('clears a history that spans several storage batches', async () => {
  const logs = Array.from({ length: 501 }, () => buildTranslationLog());
  const { services } = await renderTranslate({ logs });
  await pressButton('History');

  await pressButton('Clear history');
  await pressButton('Delete all');

  expect(await readRecords(services, translationLogCollection)).toEqual([]);
});
