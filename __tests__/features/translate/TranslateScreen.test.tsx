import { act, fireEvent, screen } from '@testing-library/react-native';
import { translationLogCollection } from '../../../src/features/translate/schemas';
import { readRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';
import {
  chooseLanguage,
  renderTranslate,
  translateText,
} from '../../../test/translate';

const NO_CONNECTION_MESSAGE = 'No connection — this tool needs internet';
const AUTOSAVE_DELAY_MS = 300;

function listRequestBodies({ api }) {
  return api.getRequests('translateText').map(request => request.body);
}

async function reopenAfterRestart(services) {
  await advanceTime(AUTOSAVE_DELAY_MS);
  await restartApp(services);
  await pressButton('Translate');
}

describe('without a connection', () => {
  test('opens offline with the no-connection message and Retry', async () => {
    await renderTranslate({ isOnline: false });

    expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('shows the same message when the server is unreachable', async () => {
    await renderTool('Translate');

    expect(await screen.findByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();
  });

  test('finds a language by its own name', async () => {
    await renderTranslate({ isOnline: false });

    await chooseLanguage(/^To,/, 'Deutsch');

    expect(
      screen.getByRole('button', { name: 'To, German' }),
    ).toBeOnTheScreen();
  });

  test('translates text typed offline once the connection returns', async () => {
    const { services } = await renderTranslate({ isOnline: false });
    await fillField('Text to translate', 'Good morning');

    act(() => services.connectivity.setOnline(true));
    await pressButton('Translate');

    expect(screen.getByText('Buenos días')).toBeOnTheScreen();
  });

  test('repeats a failed translation with Retry', async () => {
    const { services } = await renderTranslate();
    services.api.setUnreachable('translateText');
    await translateText('Hello');

    services.api.setSuccess('translateText', {
      output: 'Hola',
      detectedSource: 'en',
    });
    await pressButton('Retry');

    expect(screen.getByText('Hola')).toBeOnTheScreen();
    expect(screen.queryByText(NO_CONNECTION_MESSAGE)).toBeNull();
  });
});

describe('translating', () => {
  test('shows the detected language', async () => {
    await renderTranslate();

    await translateText('Good morning');

    expect(
      screen.getByRole('button', { name: 'Detected, English' }),
    ).toBeOnTheScreen();
  });

  test('copies the translation', async () => {
    const { services } = await renderTranslate();
    await translateText('Good morning');

    await pressButton('Copy translation');

    expect(services.clipboard.text).toBe('Buenos días');
  });

  test('translates the output back into the detected language on Swap', async () => {
    const { services } = await renderTranslate();
    await translateText('Good morning');

    await pressButton('Swap languages');

    expect(listRequestBodies(services)).toEqual([
      { source: 'auto', target: 'es', text: 'Good morning' },
      { source: 'es', target: 'en', text: 'Buenos días' },
    ]);
  });

  test('translates again when the target changes', async () => {
    const { services } = await renderTranslate();
    await translateText('Good morning');

    await chooseLanguage(/^To,/, 'French');

    expect(listRequestBodies(services)).toMatchObject([
      { target: 'es' },
      { target: 'fr' },
    ]);
  });

  test('translates an undetected text as soon as its language is chosen', async () => {
    const { services } = await renderTranslate();
    services.api.setRefusal('translateText', 'language_not_detected');
    await translateText('Merci');

    await chooseLanguage(/^From/, 'French');

    expect(listRequestBodies(services).map(body => body.source)).toEqual([
      'auto',
      'fr',
    ]);
  });

  test('sends one request for a double tap', async () => {
    const { services } = await renderTranslate();
    await fillField('Text to translate', 'Good morning');
    const button = screen.getByRole('button', { name: 'Translate' });

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Buenos días');

    expect(listRequestBodies(services)).toHaveLength(1);
  });

  test('discards the response for a text that has since been edited', async () => {
    const { services } = await renderTranslate();
    services.api.setSuccess(
      'translateText',
      () =>
        new Promise(resolve =>
          setTimeout(
            () => resolve({ output: 'Hola', detectedSource: 'en' }),
            5000,
          ),
        ),
    );
    await translateText('Hello');

    await fillField('Text to translate', 'Goodbye');
    await advanceTime(5000);

    expect(screen.queryByText('Hola')).toBeNull();
  });

  test('keeps a text over 5,000 characters and does not send it', async () => {
    const { services } = await renderTranslate();

    await translateText('a'.repeat(5012));

    expect(screen.getByText('5,012 / 5,000')).toBeOnTheScreen();
    expect(
      screen.getByText('The limit is 5,000 characters. Remove 12.'),
    ).toBeOnTheScreen();
    expect(listRequestBodies(services)).toEqual([]);
  });
});

describe('languages that the server lacks', () => {
  test('says so when none is installed', async () => {
    await renderTranslate({ installedCodes: [] });

    expect(
      await screen.findByText(/^No languages are installed/),
    ).toBeOnTheScreen();
  });

  test('marks the language in the picker', async () => {
    await renderTranslate({ installedCodes: ['en', 'es'] });
    await pressButton(/^To,/);

    await fillField('Search', 'French');

    expect(screen.getByText('Not installed on this server')).toBeOnTheScreen();
  });

  test('names the language once it is chosen', async () => {
    await renderTranslate({ installedCodes: ['en', 'es'] });

    await chooseLanguage(/^From,/, 'French');

    expect(screen.getByText(/can’t translate from French/)).toBeOnTheScreen();
  });

  test('shows the server’s refusal and stores nothing', async () => {
    const { services } = await renderTranslate();
    const message = 'French to Spanish is not installed on this server.';
    services.api.setRefusal('translateText', 'language_unavailable', {
      message,
    });

    await translateText('Bonjour');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readRecords(services, translationLogCollection)).toEqual([]);
  });
});

describe('after a restart', () => {
  test('restores the languages and an untranslated text', async () => {
    const { services } = await renderTranslate();
    await chooseLanguage(/^To,/, 'Hindi');
    await fillField('Text to translate', 'Good morning');

    await reopenAfterRestart(services);

    expect(screen.getByRole('button', { name: 'To, Hindi' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Good morning')).toBeOnTheScreen();
  });

  test('lists a translated text under Recent and starts empty', async () => {
    const { services } = await renderTranslate();
    await translateText('Good morning');

    await reopenAfterRestart(services);

    expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue('');
    expect(screen.getByText('Buenos días')).toBeOnTheScreen();
  });

  test('restores a text whose translation could not be stored', async () => {
    const { services } = await renderTranslate();
    await fillField('Text to translate', 'Good morning');
    await advanceTime(AUTOSAVE_DELAY_MS);
    services.storage.failNextWrite();
    await pressButton('Translate');
    await screen.findByText('Buenos días');

    await reopenAfterRestart(services);

    expect(screen.getByDisplayValue('Good morning')).toBeOnTheScreen();
  });
});
