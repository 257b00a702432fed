import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { AuthWebView } from './AuthWebView';

const { shouldStartLoadWithLockIdentifier } = nativeModules.RNCWebViewModule;
const LOCK_IDENTIFIER = 7;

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
  return handlers;
}

/** Sends an event of the native view, which the library translates into a callback. */
function emitEvent(eventName: string, nativeEvent: object) {
  fireEvent(screen.getByLabelText('Sign in'), eventName, {
    nativeEvent,
    persist: jest.fn(),
    isDefaultPrevented: () => false,
  });
}

function requestNavigation(url: string) {
  emitEvent('shouldStartLoadWithRequest', {
    url,
    lockIdentifier: LOCK_IDENTIFIER,
  });
}

test('cancels the redirect and reports its URL', () => {
  const { onRedirect } = renderWebView();

  requestNavigation('fairplate://auth/callback?code=abc');

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    false,
    LOCK_IDENTIFIER,
  );
  expect(onRedirect).toHaveBeenCalledWith('fairplate://auth/callback?code=abc');
});

test('loads a page that only mentions the redirect prefix', () => {
  const { onRedirect } = renderWebView();

  requestNavigation('https://api.example.test/?next=fairplate://auth/callback');

  expect(shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(
    true,
    LOCK_IDENTIFIER,
  );
  expect(onRedirect).not.toHaveBeenCalled();
});

test('reports a loaded page', () => {
  const { onLoad } = renderWebView();

  emitEvent('loadingFinish', { url: 'https://api.example.test/sign-in/email' });

  expect(onLoad).toHaveBeenCalledWith();
});

test.each([
  ['loadingError', { code: -1001, description: 'The request timed out.' }],
  ['httpError', { statusCode: 503, description: 'Service Unavailable' }],
  [
    Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone',
    {},
  ],
])('reports the event %s as an error', (eventName, nativeEvent) => {
  const { onError } = renderWebView();

  emitEvent(eventName, nativeEvent);

  expect(onError).toHaveBeenCalledWith();
});

test('keeps showing a form after a 422 response', () => {
  const { onError } = renderWebView();

  emitEvent('httpError', { statusCode: 422 });

  expect(onError).not.toHaveBeenCalled();
});
