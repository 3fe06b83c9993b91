import { todoCollection } from '../../src/features/todos/schemas';
import { buildTodo } from '../../test/todos';
import {
  expect,
  getButton,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('shows a due date of 10 July as 10 July', async ({ page }) => {
      await seedRecords(page, todoCollection, [
        buildTodo({ due: '2099-07-10' }),
      ]);

      await getButton(page, 'To-Do').click();

      await expect(getVisibleText(page, '10 Jul 2099')).toBeVisible();
    });
  });
}
