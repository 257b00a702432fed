import { AppState, Linking, Platform } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { authBrowser } from './authBrowser';

const native = nativeModules.RNInAppBrowser;
const START_URL = 'https://api.example.test/sign-in/google';
const REDIRECT_PREFIX = 'fairplate://auth/callback';
const REDIRECT_URL = `${REDIRECT_PREFIX}?code=abc`;

const openSession = () => authBrowser.openSession(START_URL, REDIRECT_PREFIX);

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  beforeAll(() =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue('27.0'),
  );

  test('resolves with the callback URL of the authentication session', async () => {
    native.openAuth.mockResolvedValue({ type: 'success', url: REDIRECT_URL });

    expect(await openSession()).toBe(REDIRECT_URL);
  });

  test('resolves with null when the user cancels', async () => {
    native.openAuth.mockResolvedValue({ type: 'cancel' });

    expect(await openSession()).toBeNull();
  });

  test('ignores another URL of the same scheme', async () => {
    native.openAuth.mockResolvedValue({
      type: 'success',
      url: 'fairplate://lists/1',
    });

    expect(await openSession()).toBeNull();
  });
} else {
  const emitLink = (url: string) =>
    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url });

  test('resolves with the redirect that reaches the app, not with another link', async () => {
    native.open.mockReturnValue(new Promise(() => {}));
    const result = openSession();

    emitLink('fairplate://lists/1');
    emitLink(REDIRECT_URL);

    expect(await result).toBe(REDIRECT_URL);
  });

  test('resolves with null when the user closes the tab', async () => {
    native.open.mockResolvedValue({ type: 'cancel' });

    expect(await openSession()).toBeNull();
  });

  test('resolves with null when the app returns to the foreground without a redirect', async () => {
    native.open.mockResolvedValue({ type: 'dismiss' });
    jest
      .mocked(AppState.addEventListener)
      .mockImplementationOnce((_type, listener) => {
        setTimeout(() => listener('active'));
        return { remove: jest.fn() };
      });

    expect(await openSession()).toBeNull();
  });

  test('keeps the tab open while the user is in another app', async () => {
    native.open.mockResolvedValue({ type: 'cancel' });

    await openSession();

    expect(native.open).toHaveBeenCalledWith(
      expect.objectContaining({ url: START_URL, showInRecents: true }),
    );
  });

  test('can be retried after the browser failed to open', async () => {
    native.open.mockRejectedValueOnce(new Error('No activity'));
    native.open.mockResolvedValueOnce({ type: 'cancel' });

    await expect(openSession()).rejects.toThrow('No activity');
    expect(await openSession()).toBeNull();
  });
}
