import { Platform } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { createAppleSignInService } from './appleSignIn';

function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

const native =
  Platform.OS === 'ios'
    ? {
        request: nativeModules.RNAppleAuthModule.performRequest,
        response: {
          user: '001234.abcd',
          email: null,
          identityToken: 'token',
          authorizationCode: 'code',
          nonce: 'nonce',
        },
        cancellation: createNativeError('1001', 'The operation was cancelled.'),
        failure: createNativeError('1000', 'The operation failed.'),
      }
    : {
        request: nativeModules.RNAppleAuthModuleAndroid.signIn,
        response: { id_token: 'token', code: 'code', nonce: 'nonce' },
        cancellation: createNativeError(
          'EUNSPECIFIED',
          'E_SIGNIN_CANCELLED_ERROR',
        ),
        failure: createNativeError('E_SIGNIN_FAILED_ERROR', 'state mismatch'),
      };

const redirectUri = 'https://api.example.test/sign-in/apple/callback';
const service = createAppleSignInService({
  servicesId: 'app.fairplate.web',
  redirectUri,
});

test('returns the token, the code and the raw nonce', async () => {
  native.request.mockResolvedValue(native.response);

  expect(await service.requestCredential()).toEqual({
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'nonce',
  });
});

test('resolves with null when the user cancels', async () => {
  native.request.mockRejectedValue(native.cancellation);

  expect(await service.requestCredential()).toBeNull();
});

test('rejects on any other failure', async () => {
  native.request.mockRejectedValue(native.failure);

  await expect(service.requestCredential()).rejects.toBe(native.failure);
});

test('rejects an incomplete response', async () => {
  native.request.mockResolvedValue({ ...native.response, nonce: null });

  await expect(service.requestCredential()).rejects.toThrow('lacks');
});

test('requires a Services ID on Android only', () => {
  const { isSupported } = createAppleSignInService({
    servicesId: undefined,
    redirectUri,
  });

  expect(isSupported).toBe(Platform.OS === 'ios');
});
