import { screen } from '@testing-library/react-native';
import {
  listPrompts,
  renderTest,
  reopenTest,
  startTest,
  submitTest,
} from '../../../test/cbt';
import { buildQuestions } from '../../../test/cbtRecords';
import { fillField, pressButton } from '../../../test/renderApp';

const HOUR_MS = 3_600_000;
const PIN = '2580';

function renderExam() {
  return renderTest(buildQuestions(1), { isExamMode: true });
}

async function lockExam(pin = PIN) {
  await pressButton('Take test');
  await fillField('Choose a PIN', pin);
  await pressButton('Lock');
}

async function renderLockedExam() {
  const app = await renderExam();
  await lockExam();
  return app;
}

async function unlockExam(pin = PIN) {
  await pressButton(/^For the teacher/);
  await fillField('PIN', pin);
  await pressButton('Unlock');
}

async function leaveSession() {
  await pressButton('Close');
  await pressButton('Leave');
}

function expectLockedExam() {
  expect(
    screen.getByText('Unlock the questions and results'),
  ).toBeOnTheScreen();
  expect(listPrompts()).toEqual([]);
}

test('hides the review of an exam from its candidate', async () => {
  await renderLockedExam();

  await startTest();
  await submitTest();

  expect(listPrompts()).toEqual([]);
});

test('hides the editor from a candidate who leaves an exam', async () => {
  await renderLockedExam();
  await startTest();

  await leaveSession();

  expectLockedExam();
});

test('hides the editor between candidates', async () => {
  await renderLockedExam();
  await startTest();
  await submitTest();

  await pressButton('Back');

  expectLockedExam();
});

test('offers no Delete in the row of a locked exam', async () => {
  await renderLockedExam();

  await pressButton('Back');

  const row = screen.getByRole('button', { name: /^Arithmetic/ });
  expect(row.props.accessibilityActions ?? []).toEqual([]);
});

test('shows the editor after the correct PIN', async () => {
  await renderLockedExam();

  await unlockExam();

  expect(listPrompts()).toEqual(['What is 1 + 1?']);
});

test('refuses a wrong PIN', async () => {
  await renderLockedExam();

  await unlockExam('0000');

  expect(screen.getByText('That isn’t the PIN')).toBeOnTheScreen();
});

test('refuses to lock with a PIN of three digits', async () => {
  await renderExam();

  await lockExam('123');

  expect(screen.getByText('Enter 4 to 8 digits')).toBeOnTheScreen();
});

test('keeps the PIN sheet open when the lock cannot be stored', async () => {
  const { services } = await renderExam();
  services.storage.failNextWrite();

  await lockExam();

  expect(screen.getByLabelText('Choose a PIN')).toHaveDisplayValue(PIN);
});

test('requires a new lock before an unlocked session continues', async () => {
  const { services } = await renderLockedExam();
  await startTest();
  await leaveSession();
  await unlockExam();
  await reopenTest(services);

  await pressButton('Continue test');

  expect(screen.getByLabelText('Choose a PIN')).toBeOnTheScreen();
});

test('expires the lock after 12 hours', async () => {
  const { services } = await renderLockedExam();

  await reopenTest(services, 12 * HOUR_MS);

  expect(listPrompts()).toEqual(['What is 1 + 1?']);
});

test('renews the lock when a candidate starts', async () => {
  const { services } = await renderLockedExam();
  await reopenTest(services, 11 * HOUR_MS);
  await startTest();
  await submitTest();

  await reopenTest(services, 11 * HOUR_MS);

  expectLockedExam();
});
