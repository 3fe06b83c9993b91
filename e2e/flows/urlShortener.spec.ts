import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { readShortUrl, shortenUrl } from '../support/urlShortener';

const LONG_URL = 'https://example.com/?x#y';

test.beforeEach(async ({ page }) => {
  await getButton(page, /^URL Shortener/).click();
  await shortenUrl(page, LONG_URL);
});

test('a short link redirects to exactly the typed address', async ({
  page,
  request,
}) => {
  const response = await request.get(await readShortUrl(page), {
    maxRedirects: 0,
  });

  expect(response.status()).toBe(302);
  expect(response.headers().location).toBe(LONG_URL);
});

test('a short link cannot be shortened again', async ({ page }) => {
  await shortenUrl(page, await readShortUrl(page));

  await expect(
    getVisibleText(page, 'That is already a Mynah short link.'),
  ).toBeVisible();
});
