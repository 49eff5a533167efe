import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import nativeWebView from 'react-native-webview/lib/NativeRNCWebViewModule';
import { api, renderApp } from '../../../test/renderApp';

async function openNewestArticle() {
  const { items } = await api.sendRequest('GET', '/news?limit=1');
  renderApp({ path: 'news' });
  fireEvent.press(await screen.findByText(items[0].title));
  return { item: items[0], webView: await screen.findByLabelText(items[0].title) };
}

test('opens a sample article at the address of the API', async () => {
  const { item, webView } = await openNewestArticle();

  expect(webView.props.source.uri).toBe(`${api.url}/news/samples/${item.id}`);
});

test.each([
  ['https://news.example/next', true],
  ['intent://article', false],
])('answers a request to load %s with %s', async (url, expectedAnswer) => {
  const { webView } = await openNewestArticle();

  fireEvent(webView, 'shouldStartLoadWithRequest', { nativeEvent: { url, lockIdentifier: 1 } });

  expect(nativeWebView.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    expectedAnswer,
    1,
  );
});

test('passes no link to another app', async () => {
  const { webView } = await openNewestArticle();
  const nativeEvent = { url: 'intent://article', lockIdentifier: 1 };

  fireEvent(webView, 'shouldStartLoadWithRequest', { nativeEvent });

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('offers Retry when a page does not load', async () => {
  const { webView } = await openNewestArticle();

  fireEvent(webView, 'error');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
