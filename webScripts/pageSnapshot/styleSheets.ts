import { isResourceLoaded } from './loadedResources';

const EMPTY_URL = 'data:,';
/** CSSOM serialises every URL in double quotes, except in the value of a custom property. */
const URL_PATTERN = /url\("(?!data:|#)([^"]+)"\)/g;

/**
 * Returns the rules of `sheet` as they apply on screen now, including those that scripts inserted.
 * Media queries are resolved, so the site's print styles cannot hide what the user sees.
 */
export function serializeStyleSheet(sheet: CSSStyleSheet | null): string {
  if (!sheet || sheet.disabled || !matchesMedia(sheet.media)) {
    return '';
  }
  try {
    return serializeRules(sheet.cssRules, sheet.href ?? document.baseURI);
  } catch {
    // The rules of a sheet from another origin are unreadable, so the print engine loads it again.
    return `@import url(${JSON.stringify(sheet.href)});`;
  }
}

function matchesMedia({ mediaText }: MediaList): boolean {
  // Paper is white, whichever theme the phone uses.
  const lightQuery = mediaText
    .replace(/prefers-color-scheme: dark/g, 'max-width: 0')
    .replace(/prefers-color-scheme: light/g, 'min-width: 0');
  return lightQuery === '' || matchMedia(lightQuery).matches;
}

function serializeRules(rules: CSSRuleList, baseUrl: string): string {
  return [...rules].map(rule => serializeRule(rule, baseUrl)).join('\n');
}

function serializeRule(rule: CSSRule, baseUrl: string): string {
  if (rule instanceof CSSImportRule) {
    // The import stays an import, because one that follows an ordinary rule is ignored.
    const css = encodeURIComponent(serializeStyleSheet(rule.styleSheet));
    const layer = rule.layerName ? ` layer(${rule.layerName})` : '';
    return `@import url("data:text/css;charset=utf-8,${css}")${layer};`;
  }
  if (rule instanceof CSSMediaRule) {
    return matchesMedia(rule.media)
      ? serializeRules(rule.cssRules, baseUrl)
      : '';
  }
  if (rule instanceof CSSPageRule) {
    return '';
  }
  if (rule instanceof CSSNamespaceRule) {
    return rule.cssText;
  }
  return rule.cssText.replace(
    URL_PATTERN,
    (_match, url) => `url("${resolveLoadedUrl(url, baseUrl)}")`,
  );
}

/** Returns the absolute form of `url`, or an empty resource when `url` is invalid or has not loaded. */
function resolveLoadedUrl(url: string, baseUrl: string): string {
  try {
    const { href } = new URL(url, baseUrl);
    return isResourceLoaded(href) ? href : EMPTY_URL;
  } catch {
    return EMPTY_URL;
  }
}
