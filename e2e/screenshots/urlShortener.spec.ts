import { subDays } from 'date-fns/subDays';
import { shortLinkCollection } from '../../src/features/urlShortener/schemas';
import { buildShortLink } from '../../test/urlShortenerRecords';
import { captureScreenshot } from '../support/captureScreenshot';
import {
  getButton,
  getTextbox,
  getVisibleText,
  seedRecords,
  test,
} from '../support/fixtures';
import { readShortUrl, shortenUrl } from '../support/urlShortener';

const LINKS = [
  buildShortLink(),
  buildShortLink({
    longUrl:
      'https://market.example/wholesale/grains/long-grain-rice-50kg?region=south-west&sort=price&campaign=harvest',
    shortUrl: 'https://mynah.example/s/R4tn8ZbV',
    createdAt: subDays(new Date(), 1).toISOString(),
  }),
];

test('shortening a link', async ({ page }) => {
  await getButton(page, /^URL Shortener/).click();
  await getVisibleText(page, 'No short links yet').waitFor();
  await captureScreenshot(page, 'shortener-first-use');

  await shortenUrl(page, 'school.example/classes/economics/notes?term=2');
  const shortUrl = await readShortUrl(page);
  await captureScreenshot(page, 'shortener-result');

  await shortenUrl(page, shortUrl);
  await page.getByRole('alert').waitFor();
  await captureScreenshot(page, 'shortener-refused');
});

test('the link history', async ({ page }) => {
  await seedRecords(page, shortLinkCollection, LINKS);
  await page.context().setOffline(true);
  await getButton(page, /^URL Shortener/).click();
  await getButton(page, 'Retry').waitFor();
  await captureScreenshot(page, 'shortener-offline');

  await getTextbox(page, 'Search links').fill('rice');
  await getButton(page, /^market\.example/).click();
  await getButton(page, 'Open in browser').waitFor();
  await captureScreenshot(page, 'shortener-menu');
});
