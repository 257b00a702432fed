import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { AppleCredential, AppleSignInService } from '../signIn';

type CredentialFields = Record<
  keyof AppleCredential,
  string | null | undefined
>;

interface AppleSignInOptions {
  /** Android only. */
  servicesId: string | undefined;
  /** Android only. It must be registered with Apple for `servicesId`. */
  redirectUri: string;
}

async function requestOnIos(): Promise<CredentialFields> {
  return appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
  });
}

async function requestOnAndroid({
  servicesId = '',
  redirectUri,
}: AppleSignInOptions): Promise<CredentialFields> {
  // Each call generates a new nonce and state.
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  const { id_token, code, nonce } = await appleAuthAndroid.signIn();
  return { identityToken: id_token, authorizationCode: code, nonce };
}

function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  // iOS identifies it by the error's code, and Android by its message.
  return Platform.OS === 'ios'
    ? 'code' in error && error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export function createAppleSignInService(
  options: AppleSignInOptions,
): AppleSignInService {
  return {
    isSupported: Platform.OS === 'ios' || Boolean(options.servicesId),

    async requestCredential() {
      try {
        const { identityToken, authorizationCode, nonce } =
          Platform.OS === 'ios'
            ? await requestOnIos()
            : await requestOnAndroid(options);
        if (!identityToken || !authorizationCode || !nonce) {
          throw new Error(
            "Apple's response lacks identityToken, authorizationCode or nonce.",
          );
        }
        return { identityToken, authorizationCode, nonce };
      } catch (error) {
        if (isCancellation(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
