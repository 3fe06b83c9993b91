import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { findForms } from '../../../src/features/forms/search';
import { createStores } from '../../../src/storage/stores';
import {
  buildFields,
  FORMS_TOOL,
  readAnswers,
  renderForm,
  reopenForm,
} from '../../../test/forms';
import {
  fillField,
  pressButton,
  renderTool,
  runAccessibilityAction,
  selectRadio,
} from '../../../test/renderApp';

const ROWS = [
  ['Ada', 0, '2027-03-04', 'Rice', true],
  ['Bola', 9, null, 'Rice', false],
  ['Chidi', null, null, 'Maize', false],
];

function renderAnsweredForm(rows = ROWS) {
  return renderForm(buildFields(), rows);
}

/** Returns the exported rows without their first column, which holds the time. */
async function exportRows(services) {
  await pressButton('Responses');
  await pressButton('Export CSV');
  const { data } = Papa.parse(services.sharing.sharedFiles[0].text);
  return data.map(row => row.slice(1));
}

async function deleteField(label: string) {
  await pressButton(label);
  await pressButton('Delete');
}

async function openResponse(name: string) {
  await pressButton('Responses');
  await pressButton(name);
}

function listFieldLabels() {
  return screen
    .getAllByText(/^(Name|Bags|Harvest)$/)
    .map(text => text.props.children);
}

describe('the editor', () => {
  test.each([
    ['Attendance', 'Status'],
    ['Order', 'Quantity'],
    ['Feedback', 'How did we do?'],
  ])('starts from the %s template', async (templateName, expectedLabel) => {
    await renderTool(FORMS_TOOL);
    await pressButton('New form');

    await pressButton(templateName);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('stores a new order of fields', async () => {
    const { services } = await renderForm();

    await runAccessibilityAction(
      screen.getByRole('button', { name: 'Bags' }),
      'Move up',
    );
    await reopenForm(services);

    expect(listFieldLabels()).toEqual(['Bags', 'Name', 'Harvest']);
  });

  test('restores a deleted field at its index on Undo', async () => {
    await renderForm();
    await deleteField('Bags');

    await pressButton('Undo');

    expect(listFieldLabels()).toEqual(['Name', 'Bags', 'Harvest']);
  });

  test('renames a form, which a search then finds', async () => {
    const { services } = await renderForm();
    await pressButton('More options');
    await pressButton('Rename');
    await fillField('Title', 'Récolte');

    await pressButton('Save');

    const [group] = await findForms('recolte', await createStores(services));
    expect(group.results).toMatchObject([{ title: 'Récolte' }]);
  });

  test('names the number of responses before deleting a form', async () => {
    await renderAnsweredForm();
    await pressButton('More options');

    await pressButton('Delete form');

    expect(
      screen.getByText('Its 3 responses will be deleted too.'),
    ).toBeOnTheScreen();
  });

  test('deletes the responses with their form', async () => {
    const { services } = await renderAnsweredForm();
    await pressButton('More options');
    await pressButton('Delete form');

    await pressButton('Delete form');

    expect(screen.getByText('No forms yet')).toBeOnTheScreen();
    expect(await readAnswers(services)).toEqual([]);
  });
});

describe('a response', () => {
  test('loses an answer that is edited to blank', async () => {
    const { services } = await renderAnsweredForm([['Ada', 4]]);
    await openResponse('Ada');
    await pressButton('Edit');
    await fillField('Bags', '');

    await pressButton('Save');

    expect(await readAnswers(services)).toEqual([['Ada', false]]);
  });

  test('keeps its answer to a deleted field when it is edited', async () => {
    await renderAnsweredForm();
    await deleteField('Bags');
    await openResponse('Bola');
    await pressButton('Edit');
    await fillField('Name', 'Bolanle');

    await pressButton('Save');

    expect(screen.getByText('Bolanle')).toBeOnTheScreen();
    expect(screen.getByText('9')).toBeOnTheScreen();
  });

  test('asks before Back discards an edit', async () => {
    await renderAnsweredForm();
    await openResponse('Bola');
    await pressButton('Edit');
    await fillField('Name', 'Bolanle');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const { services } = await renderAnsweredForm([['Ada']]);
    await openResponse('Ada');

    await pressButton('Delete');

    expect(await readAnswers(services)).toEqual([]);
  });

  test('is restored when its deletion is undone', async () => {
    const { services } = await renderAnsweredForm([['Ada']]);
    await openResponse('Ada');
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await readAnswers(services)).toEqual([['Ada']]);
  });
});

test.each([
  ['averages the numbers, counting 0 but not a blank', '4.5'],
  ['charts the choices', '2 · 67%'],
])('the summary %s', async (_name, expectedText) => {
  await renderAnsweredForm();
  await pressButton('Responses');

  await selectRadio('Summary');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('the CSV export', () => {
  test('has a row for each response, oldest first', async () => {
    const { services } = await renderAnsweredForm();

    expect(await exportRows(services)).toEqual([
      ['Name', 'Bags', 'Harvest', 'Crop', 'Consent'],
      ['Ada', '0', '2027-03-04', 'Rice', 'Yes'],
      ['Bola', '9', '', 'Rice', 'No'],
      ['Chidi', '', '', 'Maize', 'No'],
    ]);
  });

  test('preserves accents, Arabic, commas, quotes and line breaks', async () => {
    const text = 'café, "مرحبا"\nsecond line';
    const { services } = await renderAnsweredForm([[text]]);

    const [, [cell]] = await exportRows(services);

    expect(cell).toBe(text);
  });

  test('keeps the answers to a deleted field', async () => {
    const { services } = await renderAnsweredForm();
    await deleteField('Bags');

    const rows = await exportRows(services);

    expect(rows.map(row => row.at(-1))).toEqual([
      'Bags (deleted field)',
      '0',
      '9',
      '',
    ]);
  });
});
