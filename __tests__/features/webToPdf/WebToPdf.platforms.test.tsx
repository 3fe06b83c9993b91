import { screen } from '@testing-library/react-native';
import { pressButton, renderTool } from '../../../test/renderApp';
import { postSnapshot, submitAddress } from '../../../test/webToPdf';

test('a valid address gives a PDF that opens in the viewer and is listed under Saved', async () => {
  const { services } = await renderTool('Web to PDF');

  await submitAddress('https://example.com/water');
  await postSnapshot({ title: 'The water cycle' });

  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  expect(services.files.listPaths()).toEqual([
    screen.getByTestId('pdf-view').props.path,
  ]);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
  expect(screen.getByText('The water cycle')).toBeOnTheScreen();
});
