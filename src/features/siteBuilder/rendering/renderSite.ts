import escapeHtml from 'escape-html';
import Mustache from 'mustache';
import templates from '../../../generated/siteBuilder/templates.json';
import chatbotScript from '../../../generated/webScripts/chatbotWidget.json';
import { i18n } from '../../../i18n/i18n';
import { listImageFileNames } from '../schemas';
import type { Block, Page, SiteProject } from '../schemas';
import { getPage } from '../siteEditor';
import { listCompleteBlocks } from './completeness';
import { assignPageFileNames } from './pageFileNames';
import { layOutPage, type SiteUrls } from './pageLayout';
import { formatPaletteRule, getPalette } from './palette';

const MAX_DESCRIPTION_LENGTH = 160;

/** Paths are relative to the site's root. */
export interface RenderedSite {
  pages: { path: string; html: string }[];
  images: { path: string; storedFileName: string }[];
}

export function renderSite(site: SiteProject): RenderedSite {
  const pageFileNames = assignPageFileNames(site.pages);
  const urls = {
    getPageUrl: (pageId: string) => pageFileNames.get(pageId),
    getImageUrl: (fileName: string) => `images/${fileName}`,
  };
  const blocks = site.pages.flatMap(page => page.blocks);
  return {
    pages: [...pageFileNames].map(([pageId, path]) => ({
      path,
      html: renderPage(site, getPage(site, pageId), urls),
    })),
    images: listImageFileNames(blocks).map(storedFileName => ({
      path: urls.getImageUrl(storedFileName),
      storedFileName,
    })),
  };
}

/** Returns a document with inline styles and script. Incomplete blocks are omitted. */
export function renderPage(
  site: SiteProject,
  page: Page,
  urls: SiteUrls,
): string {
  const blocks = listCompleteBlocks(site, page);
  const palette = getPalette(site);
  const monogram = site.name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const favicon = renderMarkup('favicon', { ...palette, monogram });
  const homePage = getPage(site);
  const isHomePage = page.id === homePage.id;
  return renderMarkup('page', {
    language: site.language,
    direction: i18n.dir(site.language),
    documentTitle: isHomePage ? site.name : `${page.title} · ${site.name}`,
    description: getDescription(blocks),
    themeColor: palette.background,
    faviconUrl: `data:image/svg+xml,${encodeURIComponent(favicon)}`,
    styleSheet: formatPaletteRule(palette) + templates.styleSheets[site.theme],
    siteName: site.name,
    monogram,
    homeUrl: urls.getPageUrl(homePage.id),
    isHomePage,
    hasNavigation: site.pages.length > 1,
    navigationLinks: site.pages.map(({ id, title }) => ({
      label: title,
      url: urls.getPageUrl(id),
      isCurrent: id === page.id,
    })),
    sections: layOutPage(isHomePage ? site.name : page.title, blocks, urls),
    botPairs: site.botPairs,
    widgetText: getWidgetText(site),
    script: blocks.some(block => block.type === 'chatbot') && chatbotScript,
  });
}

/** Returns the chatbot's own wording, in the language of `site`. */
export function getWidgetText(
  site: SiteProject,
): Record<
  'title' | 'greeting' | 'closing' | 'fallback' | 'input' | 'send',
  string
> {
  return i18n.getResource(site.language, 'siteBuilder', 'widget');
}

function renderMarkup(
  name: keyof typeof templates.markup,
  view: object,
): string {
  return Mustache.render(templates.markup[name], view, templates.markup, {
    escape: escapeHtml,
  });
}

function getDescription(blocks: Block[]): string {
  const text = blocks.find(block => block.type === 'text')?.content ?? '';
  return [...text.trim().replace(/\s+/g, ' ')]
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .join('');
}
