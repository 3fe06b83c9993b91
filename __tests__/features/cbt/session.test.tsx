import { screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/Button';
import { useBestQuizScore, useStartQuiz } from '../../../src/features/cbt';
import { cbtFeature } from '../../../src/features/cbt/feature';
import {
  CBT_TOOL,
  listPrompts,
  renderTest,
  reopenTest,
  startTest,
  submitTest,
} from '../../../test/cbt';
import { buildQuestions } from '../../../test/cbtRecords';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
  selectRadio,
} from '../../../test/renderApp';

const HOUR_MS = 3_600_000;

function getScoreRing() {
  return screen.getByRole('progressbar', { name: 'Score' });
}

test('submits at the deadline and scores two correct answers of four as 50', async () => {
  await renderTest(buildQuestions(4), { timeLimitMin: 1 });
  await startTest();
  await selectRadio('2');
  await pressButton('Next');
  await selectRadio('4');

  await advanceTime(60_000);
  await advanceTime(0);

  expect(getScoreRing()).toHaveTextContent('50%');
});

test('has 30 seconds left when a two-minute test is reopened after 90', async () => {
  const { services } = await renderTest();
  await startTest();

  await reopenTest(services, 90_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Time left: 0:30');
});

test('submits a test that is reopened after its deadline', async () => {
  const { services } = await renderTest();
  await startTest();
  await selectRadio('2');

  await reopenTest(services, HOUR_MS);

  expect(getScoreRing()).toHaveTextContent('25%');
  expect(screen.getByText('2:00')).toBeOnTheScreen();
});

test('keeps counting when the clock is turned back during a test', async () => {
  await renderTest();
  await startTest();

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(20_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Time left: 1:40');
});

test('adds no time when the clock is turned back while the app is closed', async () => {
  const { services } = await renderTest();
  await startTest();
  await advanceTime(20_000);

  await reopenTest(services, -HOUR_MS);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Time left: 1:40');
});

test('restores the current question and its answer after a restart', async () => {
  const { services } = await renderTest();
  await startTest();
  await pressButton('Next');
  await selectRadio('5');

  await reopenTest(services);

  expect(screen.getByRole('radio', { name: '5' })).toBeChecked();
});

test('does not show an answer that could not be stored', async () => {
  const { services } = await renderTest();
  await startTest();
  services.storage.failNextWrite();

  await selectRadio('2');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2' })).not.toBeChecked();
});

test('offers Submit when the automatic submission fails', async () => {
  const { services } = await renderTest();
  await startTest();
  services.storage.failNextWrite();
  await reopenTest(services, HOUR_MS);

  await pressButton('Submit');

  expect(getScoreRing()).toHaveTextContent('0%');
});

test('shows answers and flags in the question grid', async () => {
  await renderTest();
  await startTest();
  await selectRadio('2');
  await pressButton('Flag question');

  await pressButton('All questions');

  expect(
    screen.getByLabelText('Question 1, Answered, Flagged'),
  ).toBeOnTheScreen();
});

test('counts the unanswered questions before submitting', async () => {
  await renderTest();
  await startTest();
  await selectRadio('2');
  await pressButton('All questions');
  await pressButton('Question 4, Unanswered');

  await pressButton('Finish');

  expect(screen.getByText(/^3 questions are unanswered/)).toBeOnTheScreen();
});

test('submits a test that its candidate has left when time runs out', async () => {
  await renderTest();
  await startTest();
  await pressButton('Close');
  await pressButton('Leave');

  await advanceTime(120_000);

  expect(await screen.findByText('1 attempt · average 0%')).toBeOnTheScreen();
});

test('marks shuffled options by their content', async () => {
  let sortKey = 1;
  await renderTest([{ ...buildQuestions(1)[0], options: ['1', '2'] }], {
    shufflesOptions: true,
  });
  const randomSpy = jest
    .spyOn(Math, 'random')
    .mockImplementation(() => (sortKey *= 0.99));
  await startTest();
  randomSpy.mockRestore();
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('2');

  await selectRadio('2');
  await submitTest();

  expect(getScoreRing()).toHaveTextContent('100%');
});

test('reviews the missed questions with their explanations', async () => {
  await renderTest(buildQuestions(2));
  await startTest();
  await selectRadio('2');
  await submitTest();

  await selectRadio('Missed · 1');

  expect(listPrompts()).toEqual(['What is 2 + 2?']);
  expect(screen.getByText('Double 2.')).toBeOnTheScreen();
});

test('keeps the questions of an attempt when the test is edited', async () => {
  const { services } = await renderTest(buildQuestions(1));
  await startTest('Ada');
  await submitTest();
  await pressButton('Done');
  await pressButton(/What is 1/);
  await fillField('Question', 'What is new?');
  await pressButton('Done');

  await reopenTest(services);
  await pressButton(/^Results/);
  await pressButton(/^Ada/);

  expect(listPrompts()).toEqual(['What is 1 + 1?']);
});

test('gives the next candidate a blank answer sheet and the full time', async () => {
  await renderTest();
  await startTest('Ada');
  await selectRadio('2');
  await advanceTime(10_000);
  await submitTest();

  await startTest('Bola', 'Next candidate');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('timer')).toHaveAccessibleName('Time left: 2:00');
});

describe('a bundled quiz', () => {
  const quiz = {
    id: 'sums/lesson-1',
    title: 'Sums quiz',
    questions: [{ ...buildQuestions(1)[0], id: 'sums/lesson-1/1' }],
  };

  function QuizButton() {
    const startQuiz = useStartQuiz();
    const bestScore = useBestQuizScore(quiz.id);
    return (
      <Button
        label={`Best score: ${bestScore}`}
        onPress={() => startQuiz(quiz)}
      />
    );
  }

  beforeAll(() => {
    cbtFeature.HomeCard = QuizButton;
  });
  afterAll(() => {
    delete cbtFeature.HomeCard;
  });

  test('returns to its caller, which reads the best score', async () => {
    await renderTool('Best score: null');
    await selectRadio('2');
    await submitTest();
    await pressButton('Try again');
    await submitTest();

    await pressButton('Back to lesson');

    expect(screen.getByText('Best score: 100')).toBeOnTheScreen();
  });

  test('resumes after a restart', async () => {
    const { services } = await renderTool('Best score: null');
    await selectRadio('3');

    await restartApp(services);
    await pressButton('Best score: null');

    expect(screen.getByRole('radio', { name: '3' })).toBeChecked();
  });

  test('is not listed among the tests', async () => {
    await renderTool('Best score: null');
    await submitTest();
    await pressButton('Back to lesson');

    await pressButton(CBT_TOOL);

    expect(screen.getByText('No tests yet')).toBeOnTheScreen();
  });
});
