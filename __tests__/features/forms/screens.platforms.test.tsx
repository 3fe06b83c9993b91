import { screen } from '@testing-library/react-native';
import { FORMS_TOOL } from '../../../test/forms';
import {
  fillField,
  pressButton,
  pressControl,
  renderTool,
  selectRadio,
} from '../../../test/renderApp';

test('goes from no form to an edited response through every screen', async () => {
  await renderTool(FORMS_TOOL);
  await pressButton('New form');
  await pressButton('Blank form');
  await fillField('Title', 'Harvest');
  await pressButton('Create form');
  await pressButton('Add field');
  await pressButton('Choice');
  await fillField('Label', 'Crop');
  await fillField('Choices', 'Maize\nRice');
  await pressControl('switch', 'Required');
  await pressButton('Save');
  await pressButton('Preview');
  await pressButton('Back');

  await pressButton('Fill');
  await selectRadio('Maize');
  await pressButton('Save');
  await pressButton('Responses');
  await pressButton('Maize');
  await pressButton('Edit');
  await selectRadio('Rice');
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Rice' })).toBeOnTheScreen();
});
