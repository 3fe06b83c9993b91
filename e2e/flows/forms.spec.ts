import { createField } from '../../src/features/forms/fields';
import { formCollection } from '../../src/features/forms/schemas';
import { createForm } from '../../src/features/forms/templates';
import { HEADER_HEIGHT } from '../../src/theme/layout';
import {
  expect,
  getButton,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';

test('scrolls the first missing field to just below the header', async ({
  page,
}) => {
  const fields = Array.from({ length: 30 }, (_, index) =>
    createField('text', { label: `Field ${index}`, required: index >= 15 }),
  );
  await seedRecords(page, formCollection, [createForm('Survey', fields)]);
  await getButton(page, 'Form Builder').click();
  await getButton(page, /^Survey/).click();
  await getButton(page, 'Fill').click();

  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await getVisibleText(page, 'Field 15').boundingBox()).y)
    .toBe(HEADER_HEIGHT);
});
