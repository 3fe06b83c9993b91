import { screen } from '@testing-library/react-native';
import {
  CBT_TOOL,
  listPrompts,
  previewFile,
  renderTest,
  reopenTest,
  shareFromMenu,
  startTest,
  submitTest,
} from '../../../test/cbt';
import { buildQuestions } from '../../../test/cbtRecords';
import {
  fillField,
  pressButton,
  renderTool,
  selectRadio,
} from '../../../test/renderApp';

/** Shares a two-question test from the teacher's phone, and imports it on the candidate's. */
async function sendTest(settings = {}) {
  const teacher = await renderTest(buildQuestions(2), settings);
  const testFile = await shareFromMenu(
    teacher.services,
    /It contains the answers/,
  );
  screen.unmount();
  const candidate = await renderTool(CBT_TOOL);
  await previewFile(candidate.services, testFile);
  await pressButton('Import 2 questions');
  return { teacher, candidate, testFile };
}

/** Answers the first question correctly as Ada, and returns the shared result. */
async function createResultFile(services) {
  await startTest('Ada');
  await selectRadio('2');
  await submitTest();
  await pressButton('Share result');
  return services.sharing.sharedFiles.at(-1);
}

async function importResultFile(services, { fileName, text }) {
  services.documentPicker.queueDocument(fileName, text);
  await pressButton('Import result');
}

test('imports an exported test unchanged', async () => {
  const { candidate, testFile } = await sendTest({
    title: 'Arithmetic, "café" والحساب',
    shufflesQuestions: true,
  });

  const reexportedFile = await shareFromMenu(candidate.services, /^Share test/);

  expect(reexportedFile.text).toBe(testFile.text);
});

test('hides the editor of an imported exam', async () => {
  await sendTest({ isExamMode: true });

  const labels = screen
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel);
  expect(labels).toEqual(['Back', 'Delete test', 'Take test']);
});

test('exports a test as Aiken', async () => {
  const { services } = await renderTest(buildQuestions(1));

  const { text } = await shareFromMenu(services, /^Export as Aiken/);

  expect(text).toBe('What is 1 + 1?\nA. 1\nB. 2\nC. 3\nANSWER: B\n');
});

test('hides the review of an earlier attempt at an imported exam', async () => {
  const { candidate } = await sendTest({ isExamMode: true });
  await createResultFile(candidate.services);
  await pressButton('Done');

  await pressButton(/^Ada/);

  expect(listPrompts()).toEqual([]);
});

test('leaves the questions and the score out of a result file', async () => {
  const { services } = await renderTest();

  const { text } = await createResultFile(services);

  expect(text).not.toMatch(/correctIndex|What is|score/);
});

test('shows the teacher an imported exam result with the questions that were shared', async () => {
  const { teacher, candidate } = await sendTest({ isExamMode: true });
  const resultFile = await createResultFile(candidate.services);
  await reopenTest(teacher.services);
  await pressButton(/What is 1/);
  await fillField('Question', 'What is new?');
  await pressButton('Done');
  await pressButton(/^Results/);

  await importResultFile(teacher.services, resultFile);
  await pressButton(/^Ada/);

  expect(listPrompts()).toEqual(['What is 1 + 1?', 'What is 2 + 2?']);
});

test('imports a result only once', async () => {
  const { teacher, candidate } = await sendTest();
  const resultFile = await createResultFile(candidate.services);
  await reopenTest(teacher.services);
  await pressButton(/^Results/);
  await importResultFile(teacher.services, resultFile);

  await importResultFile(teacher.services, resultFile);

  expect(
    screen.getByText('This result is already in the list.'),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('Ada')).toHaveLength(1);
});

test('refuses the result of another test', async () => {
  const resultFile = await createResultFile((await renderTest()).services);
  screen.unmount();
  const { services } = await renderTest();
  await pressButton(/^Results/);

  await importResultFile(services, resultFile);

  expect(
    screen.getByText(/^This result is for another test/),
  ).toBeOnTheScreen();
});

describe('the results of two candidates', () => {
  async function renderResults() {
    const app = await renderTest(buildQuestions(2));
    await createResultFile(app.services);
    await startTest('Bola, Jr', 'Next candidate');
    await submitTest();
    await pressButton('Done');
    await pressButton(/^Results/);
    return app;
  }

  test('show the average', async () => {
    await renderResults();

    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  test('list the most missed question first', async () => {
    await renderResults();

    await selectRadio('Most missed');

    expect(listPrompts()).toEqual(['What is 2 + 2?', 'What is 1 + 1?']);
  });

  test('export as CSV', async () => {
    const { services } = await renderResults();

    await pressButton('Export CSV');

    expect(
      services.sharing.sharedFiles.at(-1).text.trim().split('\r\n'),
    ).toEqual([
      'Candidate,Score (%),Correct,Questions,Started,Seconds taken',
      expect.stringMatching(/^"Bola, Jr",0,0,2,\d{4}-/),
      expect.stringMatching(/^Ada,50,1,2,\d{4}-/),
    ]);
  });
});
