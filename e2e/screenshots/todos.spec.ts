import { addDays } from 'date-fns/addDays';
import { todoCollection } from '../../src/features/todos/schemas';
import { getCalendarDate } from '../../src/utils/calendarDate';
import { buildTodo } from '../../test/todos';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';
import { swipeRow } from '../support/swipeRow';

function getDueDate(dayOffset: number) {
  return getCalendarDate(addDays(new Date(), dayOffset));
}

const TODOS = [
  { title: 'Pay rent', due: getDueDate(-1), priority: 1 },
  { title: 'Call the rice supplier', due: getDueDate(0) },
  { title: 'Finish lesson 4', due: getDueDate(0), priority: 3 },
  { title: 'Revise demand and supply', due: getDueDate(1) },
  { title: 'Print the class register', due: getDueDate(4), priority: 3 },
  {
    title:
      'Ask the carpenter for a quote for two more shelves and a lockable drawer behind the counter',
  },
  { title: 'Buy airtime', done: true },
  { title: 'Mark the mock exam', due: getDueDate(-3), done: true },
].map(buildTodo);

test('first task', async ({ page }) => {
  await getButton(page, 'To-Do').click();
  await getVisibleText(page, 'No tasks yet').waitFor();
  await captureScreenshot(page, 'todos-empty');

  await getButton(page, 'Add task').click();
  await getButton(page, 'Save').click();
  await getVisibleText(page, 'This can’t be empty').waitFor();
  await captureScreenshot(page, 'todos-new-refused');
});

test('task list', async ({ page }) => {
  await seedRecords(page, todoCollection, TODOS);
  await getButton(page, 'To-Do').click();
  await getVisibleText(page, 'Overdue').waitFor();
  await captureScreenshot(page, 'todos-open');

  await getButton(page, /^Revise/).click();
  await getButton(page, 'Save').waitFor();
  await captureScreenshot(page, 'todos-edit');

  await getButton(page, 'Close').click();
  await swipeRow(getButton(page, /^Finish lesson/));
  await getButton(page, 'Delete').click();
  await getButton(page, 'Undo').waitFor();
  await captureScreenshot(page, 'todos-deleted');

  await page.getByRole('radio', { name: /^Done/ }).click();
  await getVisibleText(page, 'Buy airtime').waitFor();
  await captureScreenshot(page, 'todos-done');
});
