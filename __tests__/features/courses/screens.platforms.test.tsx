import { screen } from '@testing-library/react-native';
import {
  getCourse,
  getLessonContent,
} from '../../../src/features/courses/content/catalog';
import { lessonProgressCollection } from '../../../src/features/courses/schemas';
import contentLoaders from '../../../src/generated/courses/contents';
import { CBT_TOOL, submitTest } from '../../../test/cbt';
import { buildProgress, getProgressKey } from '../../../test/coursesRecords';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { seedRecords } from '../../../test/records';
import {
  fillField,
  pressButton,
  renderApp,
  renderTool,
  restartApp,
  selectRadio,
} from '../../../test/renderApp';

const COURSE_ID = 'bookkeeping-basics';

/** Starts offline and presses Continue on Home. By default, that opens "Profit is not cash". */
async function renderLesson(doneLessonNumbers = [1, 2, 3]) {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await seedRecords(
    services,
    lessonProgressCollection,
    buildProgress(COURSE_ID, doneLessonNumbers),
    getProgressKey,
  );
  const app = await renderApp(services);
  await pressButton(/^Continue/);
  return app;
}

async function openFromSearch(query: string, resultName: RegExp) {
  const app = await renderTool('Search');
  await fillField('Search Mynah', query);
  await pressButton(resultName);
  return app;
}

async function answerCorrectly(questionCount: number) {
  const { questions } = getLessonContent(getCourse(COURSE_ID).lessons[3]);
  await pressButton('Take the quiz');
  for (const { options, correctIndex } of questions.slice(0, questionCount)) {
    await selectRadio(options[correctIndex]);
    await pressButton('Next');
  }
}

async function takeQuiz(correctCount: number) {
  await answerCorrectly(correctCount);
  await submitTest();
  await pressButton('Back to lesson');
}

test('shows no Continue card before a course is started', async () => {
  await renderApp();

  expect(screen.queryByText(/^Continue/)).not.toBeOnTheScreen();
});

test('shows a Continue card on Home once a course is started', async () => {
  const { services } = await renderTool('Courses');
  await pressButton(/^Bookkeeping basics/);
  await pressButton('Start course');

  await restartApp(services);

  expect(screen.getByText('Continue · Bookkeeping basics')).toBeOnTheScreen();
});

test('loads no lesson text at start-up', async () => {
  const { services } = await renderLesson();
  const loadContent = jest.spyOn(contentLoaders, COURSE_ID);

  await restartApp(services);

  expect(screen.getByText('Profit is not cash')).toBeOnTheScreen();
  expect(loadContent).not.toHaveBeenCalled();
});

test('updates the open course when a lesson is marked done', async () => {
  await renderTool('Courses');
  await pressButton(/^Bookkeeping basics/);
  await pressButton('Start course');

  await pressButton('Mark done');
  await pressButton('Back');

  expect(screen.getByText('1 of 8 done')).toBeOnTheScreen();
});

test('keeps progress through a restart', async () => {
  const { services } = await renderLesson();
  await pressButton('Mark done');

  await restartApp(services);
  await pressButton('Courses');

  expect(
    screen.getByLabelText('Bookkeeping basics, 4 of 8 done'),
  ).toBeOnTheScreen();
});

test('leads from a done lesson to the next', async () => {
  await renderLesson();

  await pressButton('Mark done');
  await pressButton('Next lesson');

  expect(screen.getByText('Lesson 5 of 8')).toBeOnTheScreen();
});

test.each(['Undo', 'Mark not done'])('%s reverses Mark done', async name => {
  await renderLesson();
  await pressButton('Mark done');

  await pressButton(name);
  await pressButton('All lessons');

  expect(screen.getByText('3 of 8 done')).toBeOnTheScreen();
});

test('leaves the lesson not done when the write fails', async () => {
  const { services } = await renderLesson();
  services.storage.failNextWrite();

  await pressButton('Mark done');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test('opens a lesson when storing the opening fails', async () => {
  const { services } = await renderTool('Courses');
  await pressButton(/^Bookkeeping basics/);
  services.storage.failNextWrite();

  await pressButton(/Profit is not cash/);

  expect(screen.getByText('Two different questions')).toBeOnTheScreen();
});

test('finishes the course with whichever lesson is done last', async () => {
  await renderLesson([1, 3, 4, 5, 6, 7, 8]);

  await pressButton('Mark done');

  expect(screen.getByText('Course finished')).toBeOnTheScreen();
});

test('opens the suggested course from a finished one', async () => {
  await renderLesson([1, 2, 3, 4, 5, 6, 7]);
  await pressButton('Mark done');

  await pressButton('Try next, Managing people and operations');

  expect(screen.getByText('Hiring the right person')).toBeOnTheScreen();
});

test('hides the answer of the exercise until it is requested', async () => {
  await renderLesson();
  expect(screen.queryByText(/^Ten pairs were paid/)).not.toBeOnTheScreen();

  await pressButton('Show the answer');

  expect(screen.getByText(/^Ten pairs were paid/)).toBeOnTheScreen();
});

test('sets the lesson in the chosen text size', async () => {
  const { services } = await renderLesson();
  await pressButton('Text size');
  await pressButton('Larger text');

  await restartApp(services);
  await pressButton(/^Continue/);

  expect(screen.getByText('First, her profit:')).toHaveStyle({ fontSize: 20 });
});

test('copies code with its indentation and straight quotes', async () => {
  const { services, user } = await openFromSearch('loops', /^Repeating work/);

  await user.press(screen.getAllByLabelText('Copy code')[0]);

  expect(services.clipboard.text).toBe(
    'prices = [20, 35, 50]\nfor price in prices:\n    print(price + 5)\nprint("Done")',
  );
});

test('opens the lesson that defines a searched term', async () => {
  await openFromSearch('cash flow', /Cash flow: The movement of money/);

  expect(
    screen.getByRole('heading', { name: 'Profit is not cash' }),
  ).toBeOnTheScreen();
});

test('shows the best quiz score, not the latest', async () => {
  await renderLesson();

  await takeQuiz(2);
  await takeQuiz(1);

  expect(screen.getByText('Best score: 40%')).toBeOnTheScreen();
});

test('resumes a quiz after a restart', async () => {
  const { services } = await renderLesson();
  await answerCorrectly(2);

  await restartApp(services);
  await pressButton(/^Continue/);
  await pressButton('Take the quiz');

  expect(screen.getByText('Question 3 of 5')).toBeOnTheScreen();
});

test('keeps lesson quizzes out of the list of tests', async () => {
  await renderLesson();
  await takeQuiz(1);

  await pressButton('Back');
  await pressButton(CBT_TOOL);

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});
