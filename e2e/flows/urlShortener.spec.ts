import { expect, getButton, test } from '../support/fixtures';
import { readShortUrl, shortenUrl } from '../support/urlShortener';

const LONG_URL = 'https://example.com/?x#y';

test('a short link redirects to exactly the typed address', async ({
  page,
  request,
}) => {
  await getButton(page, /^URL Shortener/).click();
  await shortenUrl(page, LONG_URL);

  const response = await request.get(await readShortUrl(page), {
    maxRedirects: 0,
  });

  expect(response.status()).toBe(302);
  expect(response.headers().location).toBe(LONG_URL);
});
