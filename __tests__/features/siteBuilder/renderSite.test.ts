import { DOMParser } from '@xmldom/xmldom';
import Color from 'color';
import fc from 'fast-check';
import { getPalette } from '../../../src/features/siteBuilder/rendering/palette';
import { renderSite } from '../../../src/features/siteBuilder/rendering/renderSite';
import { THEME_NAMES } from '../../../src/features/siteBuilder/schemas';
import {
  buildBakerySite,
  buildBlock,
  buildPage,
  buildSite,
} from '../../../test/siteBuilderRecords';

const IMAGE_NAME = '0b9a3c1e-5d1f-4b7a-9c55-2f6f0c1d7e42.jpg';

/** Returns a function that lists the elements of the rendered home page by tag name. */
function renderHomePage(blocks, overrides = {}) {
  const site = buildSite({ pages: [buildPage('Home', blocks)], ...overrides });
  const document = new DOMParser().parseFromString(
    renderSite(site).pages[0].html,
    'text/html',
  );
  return tagName => [...document.getElementsByTagName(tagName)];
}

function listTexts(elements) {
  return elements.map(element => element.textContent);
}

function getButtonUrl(kind, target) {
  const listElements = renderHomePage([
    buildBlock('button', 'Go', { link: { kind, target } }),
  ]);
  return listElements('a')
    .find(link => link.textContent === 'Go')
    ?.getAttribute('href');
}

test.each([
  [
    ['Our Café', 'Prices'],
    ['our-cafe.html', 'prices.html'],
  ],
  [
    ['Menu', 'menu', 'Menu 2'],
    ['menu.html', 'menu-2.html', 'menu-2-2.html'],
  ],
  [
    ['الأسعار', '联系'],
    ['page.html', 'page-2.html'],
  ],
  [
    ['Index', '../../x', 'CON'],
    ['index-2.html', 'x.html', 'con-2.html'],
  ],
])('gives the pages %j distinct file names', (titles, expectedPaths) => {
  const site = buildSite({
    pages: ['Home', ...titles].map(title => buildPage(title)),
  });

  expect(renderSite(site).pages.map(page => page.path)).toEqual([
    'index.html',
    ...expectedPaths,
  ]);
});

test.each([
  ['url', 'example.com/a?b=1&c=2', 'https://example.com/a?b=1&c=2'],
  ['email', ' orders@example.com ', 'mailto:orders@example.com'],
  ['phone', '(07700) 900-123', 'tel:07700900123'],
  ['phone', '٠٧٧٠٠ ٩٠٠١٢٣', 'tel:07700900123'],
  ['whatsApp', '\u202a+44 (0) 7700 900123\u202c', 'https://wa.me/447700900123'],
  ['whatsApp', '0044 7700 900123', 'https://wa.me/447700900123'],
])('links a %s button to %s', (kind, target, expectedUrl) => {
  expect(getButtonUrl(kind, target)).toBe(expectedUrl);
});

test.each([
  ['url', 'javascript:alert(1)'],
  ['url', 'data:text/html,hello'],
  ['email', 'javascript:alert(1)'],
  ['phone', 'call me'],
  ['whatsApp', '07700 900123'],
  ['page', 'deleted-page-id'],
])('omits a %s button whose target is %s', (kind, target) => {
  expect(getButtonUrl(kind, target)).toBeUndefined();
});

test('links a page button to the file of its page', () => {
  const [homePage] = renderSite(buildBakerySite()).pages;

  expect(homePage.html).toContain('href="menu.html" dir="auto">See the menu');
});

describe('text that contains markup', () => {
  const text = `"'></script></title><b>&amp; {{siteName}} $&`;
  const listElements = renderHomePage(
    [
      buildBlock('heading', text),
      buildBlock('text', text),
      buildBlock('button', text, { link: { kind: 'phone', target: '112' } }),
      buildBlock('image', text, { imageUri: IMAGE_NAME }),
      buildBlock('chatbot'),
    ],
    { name: text, botPairs: [{ q: text, a: text }] },
  );

  test.each(['title', 'h1', 'p', 'a', 'dt', 'dd'])(
    'stays text in <%s>',
    tagName => {
      expect(listTexts(listElements(tagName))).toContain(text);
    },
  );

  test('stays text in an attribute', () => {
    expect(listElements('img')[0].getAttribute('alt')).toBe(text);
  });

  test('creates no element', () => {
    expect(listElements('b')).toEqual([]);
  });
});

test('uses the site name as the main heading of a home page that opens with text', () => {
  const listElements = renderHomePage([
    buildBlock('text', 'Welcome'),
    buildBlock('heading', 'Bread'),
  ]);

  expect(listTexts(listElements('h1'))).toEqual(['Corner Bakery']);
});

test('starts a paragraph at an empty line and keeps single line breaks', () => {
  const listElements = renderHomePage([
    buildBlock('text', 'One\r\nTwo\n \nThree'),
  ]);

  expect(listTexts(listElements('p'))).toEqual(['One\nTwo', 'Three']);
});

test('emphasises the values of a price list', () => {
  const listElements = renderHomePage([
    buildBlock('text', '- Bread: 800\n• Open at 7:30\n* Pain : 300'),
  ]);

  expect(listTexts(listElements('strong'))).toEqual(['800', '300']);
});

test('includes no script in a page without a chatbot', () => {
  expect(renderHomePage([buildBlock('text', 'Welcome')])('script')).toEqual([]);
});

test('lays out an Arabic site from right to left', () => {
  const [root] = renderHomePage([], { language: 'ar' })('html');

  expect(root.getAttribute('dir')).toBe('rtl');
});

test('does not reveal the project ID, which can republish the site', () => {
  const site = buildBakerySite();

  expect(JSON.stringify(renderSite(site))).not.toContain(site.id);
});

test.each(THEME_NAMES)(
  'keeps text readable in the %s theme with any accent colour',
  theme => {
    fc.assert(
      fc.property(fc.nat(0xffffff), rgb => {
        const palette = getPalette({ theme, accentColor: Color(rgb).hex() });
        const contrasts = [
          [palette.onAccent, palette.accent],
          [palette.onAccent, palette.accentShade],
          [palette.accentText, palette.background],
          [palette.accentText, palette.surface],
        ].map(([text, background]) => Color(text).contrast(Color(background)));

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      }),
    );
  },
);
