import { subDays } from 'date-fns/subDays';
import { pdfCollection } from '../../src/features/webToPdf/schemas';
import { buildPdf } from '../../test/webToPdfRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  seedRecords,
} from '../support/fixtures';
import { submitAddress, test, waitForDrawnPage } from '../support/webToPdf';

const SAVED_PDFS = [
  buildPdf({ createdAt: new Date().toISOString() }),
  buildPdf({
    title:
      'Double-entry bookkeeping for market traders: a complete guide with worked examples and answers',
    sourceUrl:
      'https://learning.small-business-development-centre.example/books',
    pages: 124,
    byteCount: 12_400_000,
    createdAt: subDays(new Date(), 1).toISOString(),
  }),
  buildPdf({
    title: 'Exam timetable',
    sourceUrl: 'https://exams.example/may',
    pages: 1,
    byteCount: 64_000,
  }),
  buildPdf({
    title: 'Quadratic equations',
    sourceUrl: 'https://maths.example/quadratics',
  }),
];

test('creating and reading a PDF', async ({ page, siteOrigin }) => {
  await getButton(page, /^Web to PDF/).click();
  await getVisibleText(page, 'No PDFs yet').waitFor();
  await captureScreenshot(page, 'pdf-first-use');

  await submitAddress(page, 'not an address');
  await captureScreenshot(page, 'pdf-invalid-address');

  await submitAddress(page, `${siteOrigin}/stalled`);
  await captureScreenshot(page, 'pdf-progress');
  await getButton(page, 'Cancel').click();

  await submitAddress(page, `${siteOrigin}/missing`);
  await getVisibleText(page, /doesn’t exist/).waitFor({ timeout: 30_000 });
  await captureScreenshot(page, 'pdf-failed');

  await submitAddress(page, `${siteOrigin}/article`);
  await waitForDrawnPage(page);
  await captureScreenshot(page, 'pdf-viewer');

  await getButton(page, /^Page 1 of/).click();
  await captureScreenshot(page, 'pdf-go-to-page');
});

test('the Reader layout', async ({ page, siteOrigin }) => {
  await getButton(page, /^Web to PDF/).click();
  await page.getByRole('radio', { name: 'Reader' }).click();
  await submitAddress(page, `${siteOrigin}/article`);
  await waitForDrawnPage(page);
  await captureScreenshot(page, 'pdf-reader');
});

test('saved PDFs', async ({ page, context }) => {
  await seedRecords(page, pdfCollection, SAVED_PDFS);
  await getButton(page, /^Web to PDF/).click();
  await getVisibleText(page, 'Exam timetable').waitFor();
  await captureScreenshot(page, 'pdf-saved');

  await context.setOffline(true);
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'pdf-offline');

  await getTextbox(page, 'Search saved PDFs').fill('chemistry');
  await captureScreenshot(page, 'pdf-no-results');

  await getTextbox(page, 'Search saved PDFs').fill('timetable');
  await captureScreenshot(page, 'pdf-search');

  await getButton(page, 'Options for Exam timetable').click();
  await captureScreenshot(page, 'pdf-menu');

  await getButton(page, 'Rename').click();
  await captureScreenshot(page, 'pdf-rename');
  await getButton(page, 'Save').click();

  await getButton(page, /^Exam timetable/).click();
  await getVisibleText(page, 'This PDF didn’t open').waitFor();
  await captureScreenshot(page, 'pdf-damaged');

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await captureScreenshot(page, 'pdf-delete');
});
