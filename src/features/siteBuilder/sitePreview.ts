import type { Stores } from '../../storage/stores';
import { getImageMimeType } from '../../utils/pickImage';
import { renderPage } from './rendering/renderSite';
import { listImageFileNames, type Page, type SiteProject } from './schemas';

/** An inline document has no base URL, so its page links use a reserved host that never resolves. */
const PAGE_URL_PREFIX = 'https://preview.invalid/';

/** Renders `page` as one document, with its images embedded. */
export async function renderPreview(
  { services, storedFiles }: Stores,
  site: SiteProject,
  page: Page,
): Promise<string> {
  const imageUrls = new Map<string, string>();
  for (const fileName of listImageFileNames(page.blocks)) {
    const base64 = await services.files.readFile(
      storedFiles.getPath(fileName),
      'base64',
    );
    imageUrls.set(
      fileName,
      `data:${getImageMimeType(fileName)};base64,${base64}`,
    );
  }
  return renderPage(site, page, {
    getPageUrl: pageId => PAGE_URL_PREFIX + pageId,
    getImageUrl: fileName => imageUrls.get(fileName),
  });
}

/** Returns the ID of the page that a preview's link opens, or null when `url` leaves the site. */
export function parsePreviewPageId(url: string): string | null {
  return url.startsWith(PAGE_URL_PREFIX)
    ? url.slice(PAGE_URL_PREFIX.length)
    : null;
}
