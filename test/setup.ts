import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const IGNORED_MESSAGES = [
  // The bottom sheet library passes dependency arrays to Reanimated's hooks.
  'Dependencies should only be used on the web',
  // The test renderer has no native view handles.
  "Couldn't find the scrollable node handle id",
  'animatedRef is not initialized',
];
let consoleProblems: string[] = [];

function recordConsoleProblem(...args: unknown[]) {
  const message = format(...args);
  if (!IGNORED_MESSAGES.some(text => message.includes(text))) {
    consoleProblems.push(message);
  }
}

beforeEach(() => {
  consoleProblems = [];
  jest.useRealTimers();
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleProblem);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleProblem);
});

afterEach(() => {
  if (consoleProblems.length > 0) {
    throw new Error(
      `The test logged a warning or error: ${consoleProblems[0]}`,
    );
  }
});
