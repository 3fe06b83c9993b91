import { normalizeSearchText } from '../../../utils/textSearch';
import type { Page } from '../schemas';

const MAX_STEM_LENGTH = 60;
/** Windows cannot create a file with one of these stems. */
const RESERVED_STEM_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/;

/** Returns a distinct ASCII file name for each page ID. The first page is index.html. */
export function assignPageFileNames(pages: Page[]): Map<string, string> {
  const fileNames = new Map<string, string>();
  const usedStems = new Set<string>();
  pages.forEach((page, index) => {
    const baseStem = index === 0 ? 'index' : createStem(page.title);
    let stem = baseStem;
    for (
      let suffix = 2;
      usedStems.has(stem) || RESERVED_STEM_PATTERN.test(stem);
      suffix++
    ) {
      stem = `${baseStem}-${suffix}`;
    }
    usedStems.add(stem);
    fileNames.set(page.id, `${stem}.html`);
  });
  return fileNames;
}

function createStem(title: string): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? ['page'];
  return words.join('-').slice(0, MAX_STEM_LENGTH);
}
