import { fireEvent, screen } from '@testing-library/react-native';
import { createField } from '../../../src/features/forms/fields';
import { lightColors } from '../../../src/theme/colors';
import {
  buildFields,
  readAnswers,
  renderForm,
  reopenForm,
} from '../../../test/forms';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  selectRadio,
} from '../../../test/renderApp';

async function startResponse() {
  const app = await renderForm();
  await pressButton('Fill');
  await fillField('Name', 'Ada');
  return app;
}

test('blocks Save and highlights a required text field that is blank', async () => {
  const { services } = await renderForm(buildFields(true).slice(0, 1));
  await pressButton('Fill');

  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveStyle({
    borderColor: lightColors.danger,
  });
  expect(await readAnswers(services)).toEqual([]);
});

test('highlights every missing field', async () => {
  await renderForm(buildFields(true));
  await pressButton('Fill');

  await pressButton('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(5);
});

test('stores an answer of each type', async () => {
  const { services } = await startResponse();
  await fillField('Bags', '0');
  await pressButton('Harvest, Choose a date');
  fireEvent.changeText(screen.getByTestId('date-picker-input'), '2027-03-04');
  await pressButton('Done');
  await selectRadio('Rice');
  await pressControl('checkbox', 'Consent');

  await pressButton('Save');

  expect(await readAnswers(services)).toEqual([
    ['Ada', 0, '2027-03-04', 'Rice', true],
  ]);
});

test('offers a long list of choices in a sheet', async () => {
  const choices = Array.from({ length: 8 }, (_, index) => `Ward ${index + 1}`);
  const { services } = await renderForm([
    createField('choice', { label: 'Ward', choices }),
  ]);
  await pressButton('Fill');

  await pressButton('Ward, Choose');
  await selectRadio('Ward 3');
  await pressButton('Save');

  expect(await readAnswers(services)).toEqual([['Ward 3']]);
});

test('starts the next response blank', async () => {
  await startResponse();
  await pressButton('Save');

  await pressButton('Fill another');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('restores an unfinished response after a restart', async () => {
  const { services } = await startResponse();

  await reopenForm(services);
  await pressButton('Fill');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});

test('restores nothing of a saved response after a restart', async () => {
  const { services } = await startResponse();
  await pressButton('Save');

  await reopenForm(services);
  await pressButton('Fill');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('clears an unfinished response on request', async () => {
  const { services } = await startResponse();
  await reopenForm(services);
  await pressButton('Fill');

  await pressButton('Clear');
  await pressButton('Discard');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('keeps the answers on screen when the response cannot be stored', async () => {
  const { services } = await startResponse();
  await advanceTime(300);
  services.storage.failNextWrite();

  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
  expect(await readAnswers(services)).toEqual([]);
});

test('stores nothing from the preview', async () => {
  const { services } = await renderForm();
  const writeCount = services.storage.getWriteCount();
  await pressButton('Preview');
  await fillField('Name', 'Ada');

  await pressButton('Check answers');
  await advanceTime(300);

  expect(services.storage.getWriteCount()).toBe(writeCount);
});
