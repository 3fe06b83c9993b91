import type { Page } from '@playwright/test';
import { getButton } from './fixtures';

export async function chooseCsvFile(page: Page, content: string | Buffer) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose file').click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
