import { createRenderRequest } from '../../../src/features/webToPdf/conversion/printDocument';
import { buildSnapshot } from '../../../test/webToPdfRecords';

function createHtml(overrides) {
  return createRenderRequest(buildSnapshot(overrides)).html;
}

test("forbids scripts before the page's markup starts", () => {
  expect(createHtml({ html: '<script></script>' })).toMatch(
    /Content-Security-Policy" content="default-src 'none'.*<script>/s,
  );
});

test('disables a meta refresh', () => {
  const html = createHtml({ html: '<META http-equiv="refresh" content="0">' });

  expect(html).not.toMatch(/<meta http-equiv="refresh"/i);
});

test('escapes the base URL', () => {
  expect(createHtml({ url: 'https://example.com/?a=1&b="2"' })).toContain(
    '<base href="https://example.com/?a=1&amp;b=&quot;2&quot;">',
  );
});

test.each([
  [false, true],
  [true, false],
])(
  'when isQuirksMode is %s, the presence of a doctype is %s',
  (isQuirksMode, expected) => {
    expect(createHtml({ isQuirksMode }).startsWith('<!doctype html>')).toBe(
      expected,
    );
  },
);
