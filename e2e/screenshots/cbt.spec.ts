import type { Page } from '@playwright/test';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  test,
} from '../support/fixtures';

const QUESTIONS_TEXT = `
1. The price of bread rises and nothing else changes. What happens to the quantity demanded?
A. It rises
B. It falls
C. It stays the same
D. It doubles
Answer: B
Explanation: People buy less of a good when it costs more.
2. Which of these is a fixed cost for a bakery?
A. Rent
B. Flour
C. Paper bags
Answer: A
3. What is a general rise in prices called?
A. Recession
B. Inflation
C. Surplus
Answer: B
`;

async function previewQuestions(page: Page, text: string) {
  await getTextbox(page, 'Paste your questions').fill(text);
  await getButton(page, 'Preview').click();
}

async function importTest(page: Page, questionCount: number) {
  await getButton(page, 'CBT Builder').click();
  await getButton(page, 'Import').click();
  await previewQuestions(page, QUESTIONS_TEXT.repeat(questionCount / 3));
  await getButton(page, `Import ${questionCount} questions`).click();
  await getButton(page, /^Test settings/).click();
  await getTextbox(page, 'Title').fill('Economics mock');
  await getButton(page, 'Save').click();
}

async function chooseOptions(page: Page, optionIndexes: number[]) {
  for (const optionIndex of optionIndexes) {
    await page.getByRole('radio').nth(optionIndex).click();
    await page.getByRole('radio', { checked: true }).waitFor();
    await getButton(page, /^(Next|Finish)$/).click();
    await page
      .getByRole('radio', { checked: true })
      .waitFor({ state: 'hidden' });
  }
}

async function takeTest(page: Page, name: string, optionIndexes: number[]) {
  await getButton(page, /^(Take test|Next candidate)$/).click();
  await page.getByRole('textbox').fill(name);
  await getButton(page, 'Start').click();
  await page.getByRole('timer').waitFor();
  await chooseOptions(page, optionIndexes);
  await getButton(page, 'Submit').click();
  await getButton(page, 'Share result').waitFor();
}

test('CBT editor', async ({ page }) => {
  await getButton(page, 'CBT Builder').click();
  await getButton(page, 'New test').waitFor();
  await captureScreenshot(page, 'cbt-empty');

  await getButton(page, 'New test').click();
  await getTextbox(page, 'Title').fill('Economics mock');
  await captureScreenshot(page, 'cbt-settings');

  await getButton(page, 'Create test').click();
  await getButton(page, 'Add question').waitFor();
  await captureScreenshot(page, 'cbt-editor-empty');

  await getButton(page, 'Add question').click();
  await getTextbox(page, 'Question').fill('Who issues a country’s currency?');
  await getTextbox(page, 'Option A').fill('The stock exchange');
  await getTextbox(page, 'Option B').fill('The central bank');
  await page.getByRole('radio').nth(1).click();
  await getButton(page, 'Add option').click();
  await captureScreenshot(page, 'cbt-question');

  await getButton(page, 'More options').click();
  await captureScreenshot(page, 'cbt-question-menu');

  await getButton(page, 'Close').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Import').click();
  await captureScreenshot(page, 'cbt-import');

  await previewQuestions(
    page,
    `Section A\n${QUESTIONS_TEXT.repeat(20)}4. What is a tariff?\nA. A tax\nB. A loan`,
  );
  await captureScreenshot(page, 'cbt-import-preview');

  await getButton(page, 'Import 60 questions').click();
  await getVisibleText(page, '61 questions').waitFor();
  await captureScreenshot(page, 'cbt-editor');
});

test('CBT session', async ({ page }) => {
  await importTest(page, 30);
  await getButton(page, 'Take test').click();
  await page.getByRole('textbox').fill('Amina Bello');
  await captureScreenshot(page, 'cbt-start');

  await getButton(page, 'Start').click();
  await getButton(page, 'Flag question').click();
  await chooseOptions(page, [1, 0, 1]);
  await page.getByRole('radio').nth(1).click();
  await captureScreenshot(page, 'cbt-session');

  await getButton(page, 'All questions').click();
  await captureScreenshot(page, 'cbt-grid');

  await getButton(page, 'Finish').click();
  await captureScreenshot(page, 'cbt-submit');

  await getButton(page, 'Keep working').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Leave').click();
  await captureScreenshot(page, 'cbt-in-progress');
});

test('CBT results', async ({ page }) => {
  await importTest(page, 3);
  await takeTest(page, 'Amina Bello', [1, 0, 1]);
  await takeTest(page, 'Kofi Mensah', [0, 1, 1]);
  await takeTest(page, 'Grace Wanjiru', [1, 0, 0]);
  await takeTest(page, 'Chidi Okafor', [0, 0, 1]);
  await captureScreenshot(page, 'cbt-score');

  await getButton(page, 'Done').click();
  await getButton(page, /^Results/).click();
  await captureScreenshot(page, 'cbt-results');

  await page.getByRole('radio', { name: 'Most missed' }).click();
  await captureScreenshot(page, 'cbt-most-missed');
});

test('CBT exam', async ({ page }) => {
  await importTest(page, 3);
  await getButton(page, /^Test settings/).click();
  await page.getByRole('switch', { name: 'Exam mode' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Results/).click();
  await captureScreenshot(page, 'cbt-results-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'More options').click();
  await captureScreenshot(page, 'cbt-menu');

  const download = page.waitForEvent('download');
  await getButton(page, /^Share test/).click();
  const testFilePath = await (await download).path();

  await getButton(page, 'Take test').click();
  await getTextbox(page, 'Choose a PIN').fill('2580');
  await captureScreenshot(page, 'cbt-lock');
  await getButton(page, 'Lock').click();
  await getButton(page, /^For the teacher/).waitFor();
  await captureScreenshot(page, 'cbt-locked');
  await getButton(page, /^For the teacher/).click();
  await captureScreenshot(page, 'cbt-unlock');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Import').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  await (await fileChooser).setFiles(testFilePath);
  await getButton(page, 'Import 3 questions').click();
  await takeTest(page, 'Amina Bello', [1, 0, 1]);
  await captureScreenshot(page, 'cbt-exam-score');

  await getButton(page, 'Done').click();
  await captureScreenshot(page, 'cbt-exam');

  await getButton(page, 'Back').click();
  await captureScreenshot(page, 'cbt-list');
});
