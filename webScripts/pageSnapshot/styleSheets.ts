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
  return mediaText === '' || matchMedia(mediaText).matches;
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
  if (rule instanceof CSSPageRule || isStalledFont(rule)) {
    return '';
  }
  return rule.cssText.replace(
    URL_PATTERN,
    (_match, url) => `url("${resolveUrl(url, baseUrl)}")`,
  );
}

/** The print engine would wait for such a font, and print its text invisibly. */
function isStalledFont(rule: CSSRule): boolean {
  if (!(rule instanceof CSSFontFaceRule)) {
    return false;
  }
  const family = removeQuotes(rule.style.getPropertyValue('font-family'));
  return [...document.fonts].some(
    font => font.status === 'loading' && removeQuotes(font.family) === family,
  );
}

function removeQuotes(text: string): string {
  return text.replace(/["']/g, '');
}

function resolveUrl(url: string, baseUrl: string): string {
  try {
    return new URL(url, baseUrl).href;
  } catch {
    return url;
  }
}
