import {
  getLessonContent,
  listCourses,
} from '../../src/features/courses/content/catalog';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  test,
} from '../support/fixtures';

test('opens a lesson and its quiz in every course offline, and keeps the progress through a restart', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await getButton(page, 'Courses').click();

  for (const course of listCourses()) {
    const [firstQuestion] = getLessonContent(course.lessons[0]).questions;
    await getVisibleText(page, course.title).click();
    await getButton(page, 'Start course').click();
    await getButton(page, 'Take the quiz').click();
    await expect(getVisibleText(page, firstQuestion.prompt)).toBeVisible();
    await getButton(page, 'Close').click();
    await getButton(page, 'Mark done').click();
    await getButton(page, 'Next lesson').waitFor();
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
  }
  await context.setOffline(false);
  await openApp(page);
  await getButton(page, 'Courses').click();

  await expect(getVisibleText(page, /^1 of \d+ done$/)).toHaveCount(
    listCourses().length,
  );
});
