import { fireEvent, render, screen } from '@testing-library/react-native';
import { AuthWebView } from './AuthWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const handlers = {
    onRedirect: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <AuthWebView
      url="https://api.example.test/sign-in/email"
      redirectPrefix="fairplate://auth/callback"
      accessibilityLabel="Sign in"
      {...handlers}
    />,
  );
  return { webView: screen.getByLabelText('Sign in'), ...handlers };
}

test('cancels the redirect and reports its URL', () => {
  const { webView, onRedirect } = renderWebView();
  const url = 'fairplate://auth/callback?code=abc';

  expect(webView.props.originWhitelist).toContain('fairplate://*');
  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(false);
  expect(onRedirect).toHaveBeenCalledWith(url);
});

test('loads a page that only mentions the redirect prefix', () => {
  const { webView, onRedirect } = renderWebView();
  const url = 'https://api.example.test/?next=fairplate://auth/callback';

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(true);
  expect(onRedirect).not.toHaveBeenCalled();
});

test.each([
  ['error', { code: -1009, description: 'The connection is offline.' }],
  ['httpError', { statusCode: 503, description: 'Service Unavailable' }],
  ['contentProcessDidTerminate', {}],
  ['renderProcessGone', { didCrash: true }],
])('reports the event %s as an error', (eventName, nativeEvent) => {
  const { webView, onError } = renderWebView();

  fireEvent(webView, eventName, { nativeEvent });

  expect(onError).toHaveBeenCalledWith();
});

test('keeps showing a form that the server responded with 422', () => {
  const { webView, onError } = renderWebView();

  fireEvent(webView, 'httpError', { nativeEvent: { statusCode: 422 } });

  expect(onError).not.toHaveBeenCalled();
});
