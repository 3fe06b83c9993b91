import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/renderApp';
import {
  addBlock,
  addImageBlock,
  chooseMenuOption,
  readSite,
  renderSiteEditor,
} from '../../../test/siteBuilder';

test('leaves the block empty with a hint when photo access is denied', async () => {
  const services = await renderSiteEditor();
  await addBlock('Image');
  services.imagePicker.queueDenial();

  await pressButton('Choose picture');

  expect(screen.getByText(/Allow photo access/)).toBeOnTheScreen();
  expect((await readSite(services)).pages[0].blocks[1].imageUri).toBeNull();
});

test('deletes the image files with their site', async () => {
  const services = await renderSiteEditor();
  await addImageBlock(services);
  await pressButton('Done');
  expect(services.files.listPaths()).toHaveLength(1);

  await chooseMenuOption('Delete site');
  await pressButton('Delete site');

  expect(services.files.listPaths()).toEqual([]);
});

test('deletes the file of a replaced image', async () => {
  const services = await renderSiteEditor();
  await addImageBlock(services);
  const [replacedPath] = services.files.listPaths();
  services.imagePicker.queueImage();

  await pressButton('Change picture');

  expect(services.files.listPaths()).toEqual([
    expect.not.stringContaining(replacedPath),
  ]);
});

test('keeps only the previous image when saving its replacement fails', async () => {
  const services = await renderSiteEditor();
  await addImageBlock(services);
  const expectedPaths = services.files.listPaths();
  services.imagePicker.queueImage();
  services.storage.failNextWrite();

  await pressButton('Change picture');

  expect(services.files.listPaths()).toEqual(expectedPaths);
});
