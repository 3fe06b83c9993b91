import { act, fireEvent, screen } from '@testing-library/react-native';
import { webToPdfFeature } from '../../../src/features/webToPdf/feature';
import { createStores } from '../../../src/storage/stores';
import {
  advanceTime,
  fillField,
  pressButton,
  restartApp,
} from '../../../test/renderApp';
import { expectNothingSaved, renderSavedPdfs } from '../../../test/webToPdf';
import { buildPdf } from '../../../test/webToPdfRecords';

const PDFS = [
  buildPdf({ title: 'Notes on cells' }),
  buildPdf({
    title: 'Notes on algèbre',
    sourceUrl: 'https://maths.example/',
    createdAt: '2025-04-01T12:00:00.000Z',
  }),
];

async function renderViewer() {
  const app = await renderSavedPdfs([buildPdf()]);
  await pressButton(/^Photosynthesis explained/);
  return app;
}

async function renderMenu() {
  const app = await renderSavedPdfs([buildPdf()]);
  await pressButton('Options for Photosynthesis explained');
  return app;
}

async function fireViewEvent(eventName: string, value?) {
  fireEvent(screen.getByTestId('pdf-view'), eventName, value);
  await advanceTime(300);
}

describe('Saved', () => {
  test('shows the site, page count, size and date', async () => {
    await renderSavedPdfs([buildPdf()]);

    expect(screen.getByText('biology.example')).toBeOnTheScreen();
    expect(screen.getByText(/^12 pages · 480 KB · .*2025$/)).toBeOnTheScreen();
  });

  test.each([
    ['', ['Notes on algèbre', 'Notes on cells']],
    ['ALGEBRE', ['Notes on algèbre']],
    ['biology', ['Notes on cells']],
    ['history', []],
  ])('a search for %j lists %j', async (query, expectedTitles) => {
    await renderSavedPdfs(PDFS);

    await fillField('Search saved PDFs', query);

    const titles = screen
      .queryAllByText(/^Notes on/)
      .map(text => text.props.children);
    expect(titles).toEqual(expectedTitles);
  });

  test('supplies results to the search on Home', async () => {
    const { services } = await renderSavedPdfs(PDFS);

    const groups = await webToPdfFeature.findSearchResults(
      'cells',
      await createStores(services),
    );

    expect(groups).toMatchObject([
      { title: 'PDFs', results: [{ title: 'Notes on cells' }] },
    ]);
  });

  test('keeps a new title after a restart', async () => {
    const { services } = await renderMenu();
    await pressButton('Rename');
    await fillField('Title', ' Biology week 3 ');
    await pressButton('Save');

    await restartApp(services);
    await pressButton('Web to PDF');

    expect(screen.getByText('Biology week 3')).toBeOnTheScreen();
  });

  test('keeps the typed title when the write fails', async () => {
    const { services } = await renderMenu();
    await pressButton('Rename');
    await fillField('Title', 'Biology week 3');
    services.storage.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Biology week 3');
  });

  test('copies the address of the page', async () => {
    const { services } = await renderMenu();
    const copyText = jest.spyOn(services.clipboard, 'copyText');

    await pressButton('Copy web address');

    expect(copyText).toHaveBeenCalledWith(
      'https://www.biology.example/photosynthesis',
    );
  });

  test('deletes the record and the file', async () => {
    const { services } = await renderMenu();

    await pressButton('Delete');
    await pressButton('Delete PDF');

    await expectNothingSaved(services);
  });

  test('keeps the file when deletion is not confirmed', async () => {
    const { services } = await renderMenu();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(services.files.listPaths()).toHaveLength(1);
  });
});

describe('the viewer', () => {
  test('reopens offline at the last page read after a restart', async () => {
    const { services } = await renderViewer();
    await fireViewEvent('pageChange', 7);
    act(() => services.connectivity.setOnline(false));

    await restartApp(services);
    await pressButton('Web to PDF');
    await pressButton(/^Photosynthesis explained/);

    expect(screen.getByText('Page 7 of 12')).toBeOnTheScreen();
    expect(screen.getByTestId('pdf-view')).toHaveProp('initialPageNumber', 7);
  });

  test.each([
    ['12', 12],
    ['٧', 7],
    ['13', 1],
    ['0', 1],
    ['2.5', 1],
  ])('a request for page %s of 12 shows page %i', async (text, expected) => {
    await renderViewer();

    await pressButton('Page 1 of 12');
    await fillField('Page number', text);
    await pressButton('Go');

    expect(
      screen.getByTestId('pdf-view', { includeHiddenElements: true }),
    ).toHaveProp('initialPageNumber', expected);
  });

  test('zooms in', async () => {
    await renderViewer();

    await pressButton('Zoom in');

    expect(screen.getByTestId('pdf-view')).toHaveProp('zoom', 1.5);
  });

  test('shares the file under its title', async () => {
    const { services } = await renderViewer();

    await pressButton('Share');

    expect(services.sharing.sharedFiles).toMatchObject([
      {
        fileName: 'Photosynthesis explained.pdf',
        mimeType: 'application/pdf',
        text: '%PDF-1.4',
      },
    ]);
  });

  test('opens a web link after confirmation', async () => {
    const { services } = await renderViewer();
    const openUrl = jest.spyOn(services.links, 'openUrl');

    await fireViewEvent('linkPress', 'https://example.com/next');
    await pressButton('Open link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/next');
  });

  test('ignores a link to another app', async () => {
    await renderViewer();

    await fireViewEvent('linkPress', 'tel:123');

    expect(screen.queryByText('Open this link?')).toBeNull();
  });

  test('explains a file that does not open', async () => {
    await renderViewer();

    await fireViewEvent('error');

    expect(screen.getByText('This PDF didn’t open')).toBeOnTheScreen();
  });

  test('returns to Saved when its PDF is deleted', async () => {
    await renderViewer();

    await pressButton('More options');
    await pressButton('Delete');
    await pressButton('Delete PDF');

    expect(screen.getByText('No PDFs yet')).toBeOnTheScreen();
  });
});
