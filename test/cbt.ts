import { screen } from '@testing-library/react-native';
import { createTestStore } from '../src/features/cbt/testStore';
import { getLoadedState } from '../src/storage/loadingSlice';
import { createStores } from '../src/storage/stores';
import { buildQuestions, buildTestSettings } from './cbtRecords';
import { createFakeServices } from './fakes/fakeServices';
import { fillField, pressButton, renderTool } from './renderApp';

export const CBT_TOOL = 'CBT Builder';

/** Stores a test titled "Arithmetic" and opens it. */
export async function renderTest(questions = buildQuestions(4), settings = {}) {
  const services = createFakeServices();
  const { createTest } = await getLoadedState(
    await createStores(services),
    createTestStore,
  );
  await createTest(buildTestSettings(settings), questions);
  return openTest(services);
}

/** Closes the app, moves the phone's clock by `clockChangeMs`, and opens the test again. */
export function reopenTest(services, clockChangeMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + clockChangeMs);
  return openTest(services);
}

async function openTest(services) {
  const app = await renderTool(CBT_TOOL, services);
  await pressButton(/^Arithmetic/);
  return app;
}

export async function startTest(candidateName = '', buttonName = 'Take test') {
  await pressButton(buttonName);
  await fillField('Candidate’s name (optional)', candidateName);
  await pressButton('Start');
}

export async function submitTest() {
  await pressButton('All questions');
  await pressButton('Finish');
  await pressButton('Submit');
}

/** Runs an option of the open test's menu and returns the file that it shares. */
export async function shareFromMenu(services, optionName: RegExp) {
  await pressButton('More options');
  await pressButton(optionName);
  return services.sharing.sharedFiles.at(-1);
}

export async function previewFile(services, { fileName, text }) {
  services.documentPicker.queueDocument(fileName, text);
  await pressButton('Import');
  await pressButton('Choose file');
}

export function listPrompts() {
  return screen.queryAllByText(/^What is/).map(text => text.props.children);
}
