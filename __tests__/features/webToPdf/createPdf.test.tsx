import { act, screen } from '@testing-library/react-native';
import { pdfCollection } from '../../../src/features/webToPdf/schemas';
import { readRecords } from '../../../test/records';
import {
  advanceTime,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';
import {
  expectNothingSaved,
  failPageLoad,
  postPageMessage,
  postSnapshot,
  submitAddress,
} from '../../../test/webToPdf';

let services;
let user;

beforeEach(async () => {
  ({ services, user } = await renderTool('Web to PDF'));
});

async function expectFailure(message: RegExp) {
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  await expectNothingSaved(services);
}

test('loads a bare address over https', async () => {
  await submitAddress(' example.com/page ');

  expect(screen.getByTestId('page-loader')).toHaveProp(
    'url',
    'https://example.com/page',
  );
});

test('refuses text that is not an address', async () => {
  await submitAddress('not a url');

  await expectFailure(/Enter a valid web address/);
});

test('records the final address, page count and size', async () => {
  await submitAddress();
  await postSnapshot({ url: 'https://example.org/moved' });

  expect(await readRecords(services, pdfCollection)).toMatchObject([
    { sourceUrl: 'https://example.org/moved', pages: 3, byteCount: 8 },
  ]);
});

test.each([
  ['a missing title', ' ', 'example.com'],
  ['a long title', `${'a'.repeat(199)}😀`, 'a'.repeat(199)],
])('replaces %s', async (_name, title, expected) => {
  await submitAddress();
  await postSnapshot({ title });

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('advances the progress when the page has loaded', async () => {
  await submitAddress();
  await postPageMessage({ type: 'loaded' });

  expect(screen.getByRole('progressbar')).toHaveAccessibleName(
    'Collecting pictures',
  );
});

test('says how many pictures were left out', async () => {
  await submitAddress();
  await postSnapshot({ missingImageCount: 2 });

  expect(
    screen.getByText('Saved without 2 pictures that didn’t load'),
  ).toBeOnTheScreen();
});

test('says when Reader found no article', async () => {
  await user.press(screen.getByRole('radio', { name: 'Reader' }));
  await submitAddress();
  await postSnapshot({ layout: 'page' });

  expect(screen.getByText(/No article found/)).toBeOnTheScreen();
});

test('shows the no-connection message and Retry when offline', async () => {
  act(() => services.connectivity.setOnline(false));

  expect(
    screen.getByText('No connection — this tool needs internet'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

describe('the load timeout', () => {
  test('has not expired after 19 seconds', async () => {
    await submitAddress();
    await advanceTime(19_000);

    expect(screen.getByTestId('page-loader')).toBeOnTheScreen();
  });

  test('shows an error and saves nothing after 20 seconds', async () => {
    await submitAddress();
    await advanceTime(20_000);

    await expectFailure(/didn’t load within 20 seconds/);
  });

  test('does not apply to the images of a page that has loaded', async () => {
    await submitAddress();
    await postPageMessage({ type: 'loaded' });
    await advanceTime(30_000);
    await postSnapshot();

    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });

  test('does not affect the next attempt', async () => {
    await submitAddress();
    await advanceTime(20_000);

    await pressButton('Create PDF');
    await postSnapshot();

    expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  });
});

describe('a failure has its own message and saves nothing', () => {
  test.each([
    [{ type: 'network' }, /Couldn’t reach this site/],
    [{ type: 'http', statusCode: 404 }, /doesn’t exist \(404\)/],
    [{ type: 'http', statusCode: 403 }, /refused to show this page \(403\)/],
    [{ type: 'http', statusCode: 503 }, /answered with an error \(503\)/],
    [{ type: 'crash' }, /too large/],
  ])('%j', async (failure, message) => {
    await submitAddress();
    await failPageLoad(failure);

    await expectFailure(message);
  });

  test('a page without content', async () => {
    await submitAddress();
    await postPageMessage({ type: 'failed', reason: 'emptyPage' });

    await expectFailure(/This page is blank/);
  });

  test('an address of a file', async () => {
    services.webResources.setContentType('application/zip');

    await submitAddress();

    await expectFailure(/a file, not a web page/);
  });

  test('a disk that is already full', async () => {
    services.files.setFreeByteCount(1000);

    await submitAddress();

    await expectFailure(/enough space/);
  });

  test.each([
    ['a failed render', () => services.files.failNextWrite(), /Couldn’t turn/],
    [
      'a disk that fills',
      () => services.files.setFreeByteCount(0),
      /enough space/,
    ],
    ['a failed move', () => services.files.failNthWrite(2), /enough space/],
    [
      'a failed record write',
      () => services.storage.failNextWrite(),
      /enough space/,
    ],
  ])('%s', async (_name, arrangeFailure, message) => {
    await submitAddress();
    arrangeFailure();

    await postSnapshot();

    await expectFailure(message);
  });

  test('a render that finishes after 30 seconds', async () => {
    const resumeRendering = services.pdfRenderer.pauseRendering();
    await submitAddress();
    await postSnapshot();

    await advanceTime(30_000);
    resumeRendering();
    await advanceTime(0);

    await expectFailure(/Couldn’t turn this page into a PDF/);
  });
});

describe('cancelling', () => {
  async function cancelDuringRender() {
    const resumeRendering = services.pdfRenderer.pauseRendering();
    await submitAddress();
    await postSnapshot();
    await pressButton('Cancel');
    return resumeRendering;
  }

  test('returns to the form with the address and no error', async () => {
    await submitAddress('example.com/water');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Web address')).toHaveDisplayValue(
      'example.com/water',
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('deletes the file of a render that was running', async () => {
    const resumeRendering = await cancelDuringRender();

    resumeRendering();
    await advanceTime(0);

    await expectNothingSaved(services);
  });

  test('queues the next render behind the one still running', async () => {
    const resumeRendering = await cancelDuringRender();

    await pressButton('Create PDF');
    await postSnapshot();
    resumeRendering();

    expect(await screen.findByText('Page 1 of 3')).toBeOnTheScreen();
  });
});

test('a restart during the render saves nothing', async () => {
  const resumeRendering = services.pdfRenderer.pauseRendering();
  await submitAddress();
  await postSnapshot();

  await restartApp(services);
  resumeRendering();
  await advanceTime(0);

  await expectNothingSaved(services);
});
