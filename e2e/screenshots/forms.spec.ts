import {
  formCollection,
  responseCollection,
} from '../../src/features/forms/schemas';
import { createFormFromTemplate } from '../../src/features/forms/templates';
import { buildResponses, getResponseKey } from '../../test/formsRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';

const ORDER_ROWS = [
  [
    'Corner Bakery',
    '0803 555 0142',
    'Flour, 50 kg',
    6,
    '2027-01-12',
    'Bank transfer',
    true,
  ],
  [
    'Hilltop School',
    null,
    'Rice, 50 kg',
    12,
    '2027-01-18',
    'Bank transfer',
    false,
  ],
  ['Café du Marché', null, 'Sugar, 10 kg', 3, null, 'Cash', true],
  [
    'Riverside Canteen',
    '0803 555 0177',
    'Palm oil, 5 L',
    8,
    '2027-01-15',
    'Mobile money',
    true,
  ],
  ['Station Kiosk', null, 'Tomato paste', 24, null, 'Bank transfer', false],
];

test('form editor', async ({ page }) => {
  await getButton(page, 'Form Builder').click();
  await getButton(page, 'New form').waitFor();
  await captureScreenshot(page, 'forms-empty');

  await getButton(page, 'New form').click();
  await captureScreenshot(page, 'forms-templates');

  await getButton(page, 'Blank form').click();
  await getTextbox(page, 'Title').fill('Farm survey');
  await getButton(page, 'Create form').click();
  await getButton(page, 'Add field').waitFor();
  await captureScreenshot(page, 'forms-editor-empty');

  await getButton(page, 'Add field').click();
  await captureScreenshot(page, 'forms-field-types');

  await getButton(page, /^Choice/).click();
  await getTextbox(page, 'Label').fill('Main crop');
  await getTextbox(page, 'Choices').fill('Maize\nCassava\nRice');
  await page.getByRole('switch', { name: 'Required' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /Main crop/).click();
  await captureScreenshot(page, 'forms-field');

  await getButton(page, 'Close').click();
  await getButton(page, 'Preview').click();
  await captureScreenshot(page, 'forms-preview');

  await getButton(page, 'Back').click();
  await getButton(page, /^Responses/).click();
  await captureScreenshot(page, 'forms-responses-empty');
});

test('form responses', async ({ page }) => {
  const form = createFormFromTemplate('order');
  await seedRecords(page, formCollection, [
    form,
    createFormFromTemplate('attendance'),
  ]);
  await seedRecords(
    page,
    responseCollection,
    buildResponses(form, ORDER_ROWS),
    getResponseKey,
  );
  await getButton(page, 'Form Builder').click();
  await getButton(page, /^Order/).waitFor();
  await captureScreenshot(page, 'forms-list');

  await getButton(page, /^Order/).click();
  await captureScreenshot(page, 'forms-editor');

  await getButton(page, 'Fill').click();
  await getTextbox(page, 'Customer').fill('Unity Guest House');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await getButton(page, 'Save').click();
  await captureScreenshot(page, 'forms-fill-missing');

  await getButton(page, 'Back').click();
  await getButton(page, 'Fill').click();
  await captureScreenshot(page, 'forms-fill-restored');

  await getTextbox(page, 'Item').fill('Bar soap');
  await getTextbox(page, 'Quantity').fill('40');
  await getButton(page, 'Save').click();
  await getButton(page, 'Fill another').waitFor();
  await captureScreenshot(page, 'forms-fill-saved');

  await getButton(page, 'Responses').click();
  await captureScreenshot(page, 'forms-responses');

  await getButton(page, /^Hilltop School/).click();
  await captureScreenshot(page, 'forms-response');

  await getButton(page, 'Edit').click();
  await page.getByRole('checkbox').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'forms-response-editor');

  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Summary' }).click();
  await captureScreenshot(page, 'forms-summary');

  await page.mouse.wheel(0, 1000);
  await getVisibleText(page, 'Paid in full').waitFor();
  await captureScreenshot(page, 'forms-summary-charts');

  await getButton(page, 'Back').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete form').click();
  await captureScreenshot(page, 'forms-delete');
});
