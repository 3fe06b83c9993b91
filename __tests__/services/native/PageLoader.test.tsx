import { render, screen } from '@testing-library/react-native';
import { PageLoader } from '../../../src/services/native/PageLoader';

jest.mock('react-native-webview', () => ({ WebView: 'RNCWebView' }));

function renderWebViewProps(props = {}) {
  render(
    <PageLoader
      url="https://example.com/"
      viewport={{ width: 718, height: 1048 }}
      script="true;"
      {...props}
    />,
  );
  return screen.UNSAFE_getByType('RNCWebView').props;
}

test('injects the script both early and late into an isolated page', () => {
  expect(renderWebViewProps()).toMatchObject({
    source: { uri: 'https://example.com/' },
    injectedJavaScriptBeforeContentLoaded: 'true;',
    injectedJavaScript: 'true;',
    incognito: true,
  });
});

test.each([
  ['http://example.org/', true],
  ['about:blank', true],
  ['intent://open', false],
  ['file:///notes.txt', false],
])('permission to load %s is %s', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(
    expected,
  );
});

test("delivers the page's messages", () => {
  const onMessage = jest.fn();

  renderWebViewProps({ onMessage }).onMessage({
    nativeEvent: { data: 'ready' },
  });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each([
  ['onError', { type: 'network' }],
  ['onHttpError', { type: 'http', statusCode: 404 }],
  ['onRenderProcessGone', { type: 'crash' }],
  ['onContentProcessDidTerminate', { type: 'crash' }],
])('reports %s as %j', (handlerName, expected) => {
  const onFailure = jest.fn();

  renderWebViewProps({ onFailure })[handlerName]({
    nativeEvent: { statusCode: 404 },
  });

  expect(onFailure).toHaveBeenCalledWith(expected);
});
