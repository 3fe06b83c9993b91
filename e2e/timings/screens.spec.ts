import { getPercentile, printFigure } from '../../benchmarks/support/timing';
import { openAppWithData } from '../support/everyTool';
import { getButton, getTextbox, openApp, test } from '../support/fixtures';
import {
  installTextObserver,
  measureMedian,
  measurePress,
  measureStartUp,
} from '../support/timings';

/** The text that shows that each tool has its content on screen. */
const EXPECTED_TEXT_BY_TOOL = {
  'Chat with Mynah': 'Rice reply',
  Courses: 'Programming with Python',
  Library: 'Genesis',
  'CBT Builder': 'Rice farming quiz',
  Translate: '5,000',
  'To-Do': 'Rice delivery',
  Inventory: 'Rice, 1',
  'Form Builder': 'Rice orders',
  'Site Builder': 'Rice and Beans Shop',
  'App Builder': 'Market News',
  'Web to PDF': 'How rice is milled',
  'URL Shortener': 'rice/',
  'IP Lookup': 'IP address',
  Forum: 'Nickname',
  Connect: 'Nickname',
};
const LAUNCH_COUNT = 3;
const START_UP_RUN_COUNT = 9;

test.beforeEach(({ page }) => installTextObserver(page));

test('start-up', async ({ page, browser }) => {
  const recordCount = await openAppWithData(page, 7200);
  const emptyPage = await (await browser.newContext()).newPage();
  await installTextObserver(emptyPage);
  await openApp(emptyPage);
  const emptySamples = [];
  const fullSamples = [];
  // Alternating exposes both to the same machine load.
  for (let runIndex = 0; runIndex < START_UP_RUN_COUNT; runIndex++) {
    emptySamples.push(await measureStartUp(emptyPage));
    fullSamples.push(await measureStartUp(page));
  }
  await emptyPage.context().close();
  const emptyMs = getPercentile(emptySamples, 0.5);
  const fullMs = getPercentile(fullSamples, 0.5);
  printFigure('Start-up, no records', emptyMs, 'ms');
  printFigure(`Start-up, ${recordCount} records`, fullMs, 'ms');
  printFigure('Start-up, ratio', fullMs / emptyMs, 'x');
});

for (const recordCount of [200, 2000]) {
  test(`opening each tool with ${recordCount} records a list`, async ({
    page,
  }) => {
    await openAppWithData(page, recordCount);
    const samplesByTool = {};
    for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex++) {
      await openApp(page);
      for (const [tool, expectedText] of Object.entries(
        EXPECTED_TEXT_BY_TOOL,
      )) {
        (samplesByTool[tool] ??= []).push(
          await measurePress(getButton(page, tool), expectedText),
        );
        await getButton(page, 'Back').click();
      }
    }
    for (const [tool, samples] of Object.entries(samplesByTool)) {
      printFigure(
        `Open ${tool}, ${recordCount} records a list`,
        getPercentile(samples, 0.5),
        'ms',
      );
    }
  });
}

test('opening short and long chapters', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Search').click();
  for (const [query, resultName, expectedText] of [
    ['Psalm 23', /^Psalms? 23/, 'my shepherd'],
    ['Psalm 119', /^Psalms? 119/, 'keep his statutes'],
    ['surah 1', /^Al-Fa+tiha/, 'Lord of the Worlds'],
    ['surah 2', /^Al-Baqara/, 'there is no doubt'],
  ]) {
    await getTextbox(page, 'Search Mynah').fill(query);
    const medianMs = await measureMedian(async () => {
      const durationMs = await measurePress(
        getButton(page, resultName),
        expectedText,
      );
      await getButton(page, 'Back').click();
      return durationMs;
    });
    printFigure(`Open ${query}`, medianMs, 'ms');
  }
});
