import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import { authBrowser } from './authBrowser';

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(async () => {}),
  closeBrowser: jest.fn(),
}));

function openSession() {
  const result = authBrowser.openSession(
    'https://api.example.test/sign-in/google',
    'fairplate://auth/callback',
  );
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  return {
    result,
    openLink: (url: string) => calls[0]![1]({ url }),
    finishClosing: jest.mocked(openBrowser).mock.lastCall![1]!.onClose!,
    subscription: results[0]!.value,
  };
}

beforeEach(() => jest.clearAllMocks());

test('closes the browser on the redirect and resolves with its URL', async () => {
  const { result, openLink, finishClosing } = openSession();

  openLink('fairplate://auth/callback?code=abc');
  finishClosing();

  expect(closeBrowser).toHaveBeenCalled();
  expect(await result).toBe('fairplate://auth/callback?code=abc');
});

test('resolves with null when the user closes the browser', async () => {
  const { result, finishClosing } = openSession();

  finishClosing();

  expect(await result).toBeNull();
});

test('ignores other links', async () => {
  const { result, openLink, finishClosing } = openSession();

  openLink('fairplate://lists/1');
  finishClosing();

  expect(closeBrowser).not.toHaveBeenCalled();
  expect(await result).toBeNull();
});

test('rejects and stops listening when the browser cannot open', async () => {
  jest.mocked(openBrowser).mockRejectedValueOnce(new Error('No activity'));
  const { result, subscription } = openSession();

  await expect(result).rejects.toThrow('No activity');
  expect(subscription.remove).toHaveBeenCalled();
});
