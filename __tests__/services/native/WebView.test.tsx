import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from '../../../src/services/native/WebView';

jest.mock('react-native-webview', () => ({ WebView: 'RNCWebView' }));

function renderWebView(props = {}) {
  render(<WebView source={{ html: '<p>Hello</p>' }} {...props} />);
  return screen.root;
}

test('isolates the document from stored data, the camera and other apps', () => {
  expect(renderWebView().props).toMatchObject({
    source: { html: '<p>Hello</p>' },
    incognito: true,
    mediaCapturePermissionGrantType: 'deny',
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
  });
});

test("delivers the page's messages", () => {
  const onMessage = jest.fn();
  const webView = renderWebView({ onMessage });

  fireEvent(webView, 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each([
  ['about:blank', true],
  ['about:blank#contact', true],
  ['https://example.com/', false],
  ['tel:123', false],
])('without a handler, permission to load %s is %s', (url, expected) => {
  const { onShouldStartLoadWithRequest } = renderWebView().props;

  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each([
  ['https://example.com/', true],
  ['tel:123', false],
])('the handler decides that permission to load %s is %s', (url, expected) => {
  const { onShouldStartLoadWithRequest } = renderWebView({
    onNavigationRequest: requestedUrl => requestedUrl.startsWith('https:'),
  }).props;

  expect(onShouldStartLoadWithRequest({ url })).toBe(expected);
});
