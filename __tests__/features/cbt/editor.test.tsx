import { screen } from '@testing-library/react-native';
import {
  questionCollection,
  testCollection,
} from '../../../src/features/cbt/schemas';
import {
  CBT_TOOL,
  listPrompts,
  previewFile,
  renderTest,
  reopenTest,
  startTest,
  submitTest,
} from '../../../test/cbt';
import { buildQuestions } from '../../../test/cbtRecords';
import { readRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  runAccessibilityAction,
  selectRadio,
} from '../../../test/renderApp';

const AIKEN_QUESTION = 'What is 9 + 9?\r\na) 18\r\nb) 19\r\nAnswer: a\r\n';

async function runQuestionAction(prompt: RegExp, actionName: string) {
  await pressButton(prompt);
  await pressButton('More options');
  await pressButton(actionName);
}

test.each(['0', '181', '1.5', 'soon'])(
  'refuses the time limit %j',
  async timeLimit => {
    await renderTool(CBT_TOOL);
    await pressButton('New test');
    await fillField('Time limit in minutes', timeLimit);

    await pressButton('Create test');

    expect(
      screen.getByText('Enter a whole number from 1 to 180'),
    ).toBeOnTheScreen();
  },
);

test('stores a changed time limit', async () => {
  const { services } = await renderTest();
  await pressButton(/^Test settings/);
  await fillField('Time limit in minutes', '45');
  await pressButton('Save');

  await reopenTest(services);

  expect(screen.getByText('45 min')).toBeOnTheScreen();
});

test.each([
  ['no question', [], 'Add at least one question first.'],
  [
    'an incomplete question',
    [{ ...buildQuestions(1)[0], correctIndex: null }],
    'Question 1 isn’t ready. No option is marked as correct.',
  ],
])(
  'says why a test with %s cannot be taken',
  async (_name, questions, expectedMessage) => {
    await renderTest(questions);

    await pressButton('Take test');

    expect(screen.getAllByText(expectedMessage)[0]).toBeOnTheScreen();
    expect(screen.queryByText('Start')).toBeNull();
  },
);

test('saves a question as it is typed', async () => {
  const { services } = await renderTest([]);
  await pressButton('Add question');

  await fillField('Question', 'What is half of 8?');
  await advanceTime(300);

  expect(await readRecords(services, questionCollection)).toMatchObject([
    { prompt: 'What is half of 8?' },
  ]);
});

test('adds nothing for a question that is left blank', async () => {
  await renderTest([]);
  await pressButton('Add question');

  await pressButton('Done');

  expect(screen.getByText('No questions yet')).toBeOnTheScreen();
});

test('keeps a question open when it cannot be stored', async () => {
  const { services } = await renderTest([]);
  await pressButton('Add question');
  await fillField('Question', 'What is half of 8?');
  services.storage.failNextWrite();

  await pressButton('Done');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue(
    'What is half of 8?',
  );
});

test('asks for a new correct option when the correct one is deleted', async () => {
  await renderTest();
  await pressButton(/What is 1/);

  await pressButton('Delete option B');
  await pressButton('B. 3');

  expect(
    screen.getByRole('radio', { name: 'B is the correct answer' }),
  ).toBeChecked();
});

test('keeps the correct option when an earlier one is deleted', async () => {
  const { services } = await renderTest(buildQuestions(1));
  await pressButton(/What is 1/);

  await pressButton('Delete option A');
  await pressButton('Done');

  expect(await readRecords(services, questionCollection)).toMatchObject([
    { options: ['2', '3'], correctIndex: 0 },
  ]);
});

test('inserts a duplicate after its original', async () => {
  await renderTest(buildQuestions(2));

  await runQuestionAction(/What is 1/, 'Duplicate');
  await pressButton('Done');

  expect(listPrompts()).toEqual([
    'What is 1 + 1?',
    'What is 1 + 1?',
    'What is 2 + 2?',
  ]);
});

test('restores a deleted question at its index on Undo', async () => {
  await renderTest(buildQuestions(2));
  await runQuestionAction(/What is 1/, 'Delete');
  expect(listPrompts()).toEqual(['What is 2 + 2?']);

  await pressButton('Undo');

  expect(listPrompts()).toEqual(['What is 1 + 1?', 'What is 2 + 2?']);
});

test('renders 20 cards of a 200-question test', async () => {
  await renderTest(buildQuestions(200));

  expect(listPrompts()).toHaveLength(20);
});

test('reorders the questions of a later page', async () => {
  await renderTest(buildQuestions(22));
  await selectRadio('21–22');

  await runAccessibilityAction(
    screen.getByRole('button', { name: /What is 22/ }),
    'Move up',
  );

  expect(listPrompts()).toEqual(['What is 22 + 22?', 'What is 21 + 21?']);
});

test('moves a question to a typed position', async () => {
  const { services } = await renderTest(buildQuestions(3));
  await runQuestionAction(/What is 3/, 'Move to position');
  await fillField('New position', '1');

  await pressButton('Move');
  await reopenTest(services);

  expect(listPrompts()[0]).toBe('What is 3 + 3?');
});

test('deletes every record of a deleted test', async () => {
  const { services } = await renderTest();
  await startTest();
  await submitTest();
  await pressButton('Done');
  await pressButton('More options');
  await pressButton('Delete test');

  await pressButton('Delete test');

  const entries = services.storage.listEntries();
  expect(entries.filter(entry => entry.databaseName.endsWith('-cbt'))).toEqual(
    [],
  );
});

describe('importing Aiken', () => {
  const file = { fileName: 'Term 1.txt', text: AIKEN_QUESTION.repeat(60) };

  test('creates a test named after the file', async () => {
    const { services } = await renderTool(CBT_TOOL);
    await previewFile(services, file);

    await pressButton('Import 60 questions');

    expect(screen.getByRole('heading', { name: 'Term 1' })).toBeOnTheScreen();
    expect(screen.getByText('60 questions')).toBeOnTheScreen();
  });

  test('appends pasted questions to the open test', async () => {
    await renderTest(buildQuestions(1));
    await pressButton('Import');
    await fillField('Paste your questions', AIKEN_QUESTION);
    await pressButton('Preview');

    await pressButton('Import 1 question');

    expect(listPrompts()).toEqual(['What is 1 + 1?', 'What is 9 + 9?']);
  });

  test.each(['Back', 'Choose file'])(
    '%s asks before discarding typed questions',
    async buttonName => {
      await renderTool(CBT_TOOL);
      await pressButton('Import');
      await fillField('Paste your questions', 'Why?');

      await pressButton(buttonName);
      await pressButton('Keep editing');

      expect(screen.getByLabelText('Paste your questions')).toHaveDisplayValue(
        'Why?',
      );
    },
  );

  test('previews a problem with its line', async () => {
    const { services } = await renderTool(CBT_TOOL);

    await previewFile(services, {
      ...file,
      text: `${AIKEN_QUESTION}Why?\nA. x\nB. y`,
    });

    expect(screen.getByText('Line 5')).toBeOnTheScreen();
    expect(screen.getByText(/^The answer is missing/)).toBeOnTheScreen();
  });

  test('stores nothing when the write fails', async () => {
    const { services } = await renderTool(CBT_TOOL);
    await previewFile(services, file);
    services.storage.failNextWrite();

    await pressButton('Import 60 questions');

    expect(await readRecords(services, testCollection)).toEqual([]);
    expect(await readRecords(services, questionCollection)).toEqual([]);
  });
});
