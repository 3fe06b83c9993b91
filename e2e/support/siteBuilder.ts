import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FrameLocator, Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { getButton, getTextbox, test } from './fixtures';

/** Returns a JPEG of loaves on a counter, 2400 pixels wide. */
function drawPicture(wallColor: string) {
  const loaves = [
    [250, 385, -8, '#c9803a'],
    [555, 390, 7, '#b56a2b'],
    [400, 440, 0, '#dc9a4e'],
  ].map(
    ([
      x,
      y,
      angle,
      color,
    ]) => `<g transform="translate(${x} ${y}) rotate(${angle})">
      <ellipse cy="58" rx="160" ry="18" opacity=".2"/>
      <path d="M-150 25C-150-110 150-110 150 25Q150 62 0 62T-150 25" fill="${color}"/>
      <path d="M-80-30l26 44M-15-48l28 56M52-40l24 46" stroke="#fbe6bf" stroke-width="15" stroke-linecap="round"/>
    </g>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 600" width="2400" height="1800">
    <rect width="800" height="600" fill="${wallColor}"/>
    <circle cx="400" cy="330" r="240" fill="#fff" opacity=".45"/>
    <rect y="420" width="800" height="180" fill="#6b4226"/>${loaves.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function choosePicture(
  page: Page,
  buttonName: string,
  wallColor = '#f4d9ad',
) {
  const buffer = await drawPicture(wallColor);
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await chooser
  ).setFiles({ name: 'bread.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, /^Change (picture|icon)$/).waitFor();
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

/** Presses Export zip, extracts the download and returns the file URL of its home page. */
export async function exportAndExtractSite(page: Page) {
  const download = page.waitForEvent('download');
  await getButton(page, 'Export zip').click();
  const entries = unzipSync(readFileSync(await (await download).path()));
  const outputDirectory = test.info().outputPath(randomUUID());
  for (const [entryPath, bytes] of Object.entries(entries)) {
    const outputPath = path.join(outputDirectory, entryPath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, bytes);
  }
  return pathToFileURL(path.join(outputDirectory, 'index.html')).href;
}

/** Sends `question` to a rendered site's chatbot and returns the locator of its last answer. */
export async function askChatbot(site: Page | FrameLocator, question: string) {
  await getTextbox(site, 'Type your question').fill(question);
  await getTextbox(site, 'Type your question').press('Enter');
  return site.locator('.chatbot-answer').last();
}
