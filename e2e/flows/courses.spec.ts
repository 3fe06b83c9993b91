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

test('opens every lesson and quiz offline, and keeps the progress through a restart', async ({
  page,
  context,
}) => {
  test.setTimeout(600_000);
  await context.setOffline(true);
  await getButton(page, 'Courses').click();

  for (const course of listCourses()) {
    await getVisibleText(page, course.title).click();
    for (const lesson of course.lessons) {
      const [firstQuestion] = getLessonContent(lesson).questions;
      await getButton(
        page,
        lesson.number === 1 ? 'Start course' : 'Next lesson',
      ).click();
      await expect(
        page.getByRole('heading', { name: lesson.title }).first(),
      ).toBeVisible();
      await getButton(page, 'Show the answer').click();
      await getButton(page, 'Take the quiz').click();
      await expect(getVisibleText(page, firstQuestion.prompt)).toBeVisible();
      await getButton(page, 'Close').click();
      await getButton(page, 'Mark done').click();
    }
    await getButton(page, 'All courses').click();
  }
  await context.setOffline(false);
  await openApp(page);
  await getButton(page, 'Courses').click();

  await expect(getVisibleText(page, 'Finished')).toHaveCount(
    listCourses().length,
  );
});
