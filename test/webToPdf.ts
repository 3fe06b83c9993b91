import { fireEvent, screen } from '@testing-library/react-native';
import { pdfCollection } from '../src/features/webToPdf/schemas';
import { createStores } from '../src/storage/stores';
import { createFakeServices } from './fakes/fakeServices';
import { readRecords, seedRecords } from './records';
import { advanceTime, fillField, pressButton, renderTool } from './renderApp';
import { buildSnapshot } from './webToPdfRecords';

/** Opens Web to PDF with `pdfs` and their files already saved. */
export async function renderSavedPdfs(pdfs, services = createFakeServices()) {
  await seedRecords(services, pdfCollection, pdfs);
  const { storedFiles } = await createStores(services);
  for (const { fileUri } of pdfs) {
    await services.files.writeFile(
      storedFiles.getPath(fileUri),
      '%PDF-1.4',
      'utf8',
    );
  }
  return renderTool('Web to PDF', services);
}

export async function submitAddress(address = 'example.com/water') {
  await fillField('Web address', address);
  await pressButton('Create PDF');
}

/** Acts as the snapshot script in the page that is loading. */
export async function postPageMessage(message) {
  const pageLoader = screen.getByTestId('page-loader');
  const [, token] = pageLoader.props.script.match(/"token":"(.+?)"/);
  fireEvent(pageLoader, 'message', token + JSON.stringify(message));
  await advanceTime(0);
}

export async function postSnapshot(overrides = {}) {
  const { html, ...details } = buildSnapshot(overrides);
  await postPageMessage({ type: 'loaded' });
  await postPageMessage({ type: 'chunk', index: 0, text: html });
  await postPageMessage({ type: 'complete', chunkCount: 1, details });
}

export async function failPageLoad(failure) {
  fireEvent(screen.getByTestId('page-loader'), 'failure', failure);
  await advanceTime(0);
}

export async function expectNothingSaved(services) {
  expect(await readRecords(services, pdfCollection)).toEqual([]);
  expect(services.files.listPaths()).toEqual([]);
}
