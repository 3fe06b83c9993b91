import { URL as PhoneUrl } from 'react-native-url-polyfill';
import { webAddressSchema } from '../../src/utils/webAddress';

function getErrorMessage(text: string) {
  return webAddressSchema.safeParse(text).error?.issues[0].message;
}

describe.each([
  ['the standard URL class', URL],
  ["the phone's URL class", PhoneUrl],
])('with %s', (_name, UrlClass) => {
  beforeAll(() => {
    global.URL = UrlClass;
  });

  test.each([
    'https://example.com',
    'https://example.com/?x#y',
    'http://127.0.0.1:8080/a/../b',
    'http://localhost/page',
    'http://[::1]/',
    'https://example.com/@ann/post',
    'https://example.com/a%20b?q=é',
    'https://مثال.example/صفحة',
  ])('keeps %s unchanged', address => {
    expect(webAddressSchema.parse(address)).toBe(address);
  });

  test.each([
    ['  https://example.com/a \n', 'https://example.com/a'],
    ['Https://example.com/Page', 'https://example.com/Page'],
    ['example.com/page', 'https://example.com/page'],
    ['example.com:8443', 'https://example.com:8443'],
    ['192.0.2.1/page', 'https://192.0.2.1/page'],
    ['example.com?to=http://a.test', 'https://example.com?to=http://a.test'],
  ])('normalises %j to %s', (text, expected) => {
    expect(webAddressSchema.parse(text)).toBe(expected);
  });

  test.each([
    'not a url',
    'hello',
    '3.14',
    'ann@example.com',
    'mailto:ann@example.com',
    'ftp://example.com',
    'javascript:alert(1)',
    'file:///notes.txt',
    'https://',
    'https:example.com',
    'https:///example.com',
    'https://example..com',
    'https://exa mple.com',
    'https://example.com/a\nb',
    'https://example.com:99999',
  ])('rejects %j', text => {
    expect(getErrorMessage(text)).toBe(
      'Enter a valid web address, like example.com/page',
    );
  });
});

test('asks for an address when the text is blank', () => {
  expect(getErrorMessage('  ')).toBe('Enter a web address');
});

test.each([
  ['https://example.com/', 8000, undefined],
  ['https://example.com/', 8001, 'Use at most 8,000 characters'],
  ['example.com/', 8000, 'Use at most 8,000 characters'],
])('%s padded to %i characters has the error %j', (start, length, expected) => {
  expect(getErrorMessage(start.padEnd(length, 'a'))).toBe(expected);
});
