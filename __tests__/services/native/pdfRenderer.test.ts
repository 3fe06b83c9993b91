import { generatePDF } from 'react-native-html-to-pdf';
import { createPdfRenderer } from '../../../src/services/native/pdfRenderer';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({
    filePath: '/cache/a.pdf',
    numberOfPages: '6',
  })),
}));

function renderPdf(files = createFakeFileSystem()) {
  return createPdfRenderer(files).renderPdf({
    html: '<p>Rain</p>',
    baseUrl: 'https://example.com/',
    paper: { width: 595, height: 842, margin: 28 },
  });
}

test('prints on white paper of the requested size', async () => {
  await renderPdf();

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: '<p>Rain</p>',
      baseURL: 'https://example.com/',
      width: 595,
      height: 842,
      padding: 28,
      bgColor: '#ffffff',
    }),
  );
});

test('converts the page count to a number', async () => {
  expect(await renderPdf()).toEqual({ path: '/cache/a.pdf', pageCount: 6 });
});

test('deletes only the partial file of a failed render', async () => {
  const files = createFakeFileSystem();
  await files.writeFile('/cache/other.pdf', '%PDF', 'utf8');
  jest.mocked(generatePDF).mockImplementationOnce(async ({ fileName }) => {
    await files.writeFile(`/cache/${fileName}123.pdf`, '%PDF', 'utf8');
    throw new Error('PDF_WRITE_FAILED');
  });

  await expect(renderPdf(files)).rejects.toThrow('PDF_WRITE_FAILED');

  expect(files.listPaths()).toEqual(['/cache/other.pdf']);
});
