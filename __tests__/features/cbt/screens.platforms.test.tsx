import { screen } from '@testing-library/react-native';
import { CBT_TOOL, startTest, submitTest } from '../../../test/cbt';
import {
  fillField,
  pressButton,
  renderTool,
  selectRadio,
} from '../../../test/renderApp';

test('goes from no test to its results through every screen', async () => {
  await renderTool(CBT_TOOL);
  await pressButton('New test');
  await fillField('Title', 'Capitals');
  await pressButton('Create test');
  await pressButton('Add question');
  await fillField('Question', 'Capital of Ghana?');
  await fillField('Option A', 'Lagos');
  await fillField('Option B', 'Accra');
  await selectRadio('B is the correct answer');
  await pressButton('Done');
  await pressButton('Import');
  await fillField(
    'Paste your questions',
    'Capital of Togo?\nA. Lomé\nB. Kara\nANSWER: A',
  );
  await pressButton('Preview');
  await pressButton('Import 1 question');

  await startTest('Ada');
  await selectRadio('Accra');
  await submitTest();
  await pressButton('Done');
  await pressButton(/^Results/);

  expect(screen.getByRole('button', { name: 'Ada' })).toHaveTextContent(/50%/);
});
