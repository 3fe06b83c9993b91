import { screen, userEvent } from '@testing-library/react-native';
import { translationLogCollection } from '../src/features/translate/schemas';
import { createFakeServices } from './fakes/fakeServices';
import { seedRecords } from './records';
import { advanceTime, fillField, pressButton, renderTool } from './renderApp';
import { buildLanguageList } from './translateRecords';

/** Opens Translate over a server that answers every request with "Buenos días". */
export async function renderTranslate({
  logs = [],
  installedCodes = undefined,
  isOnline = true,
} = {}) {
  const services = createFakeServices();
  services.connectivity.setOnline(isOnline);
  services.api.setSuccess('listLanguages', buildLanguageList(installedCodes));
  services.api.setSuccess('translateText', ({ body }) => ({
    output: 'Buenos días',
    detectedSource:
      (body as { source: string }).source === 'auto' ? 'en' : null,
  }));
  await seedRecords(services, translationLogCollection, logs);
  return renderTool('Translate', services);
}

export async function translateText(text: string) {
  await fillField('Text to translate', text);
  await pressButton('Translate');
}

export async function chooseLanguage(pickerName: RegExp, languageName: string) {
  await pressButton(pickerName);
  await fillField('Search', languageName);
  await userEvent.press(
    screen.getByRole('radio', { name: new RegExp(languageName) }),
  );
  await advanceTime(0);
}
