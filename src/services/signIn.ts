export interface AppleCredential {
  identityToken: string;
  /** Single use. The server exchanges it for the refresh token that it revokes on deletion. */
  authorizationCode: string;
  /** The raw nonce. The token's `nonce` claim is its lowercase hexadecimal SHA-256. */
  nonce: string;
}

export interface AppleSignInService {
  /** False on an Android build that has no Apple Services ID. */
  isSupported: boolean;
  /** Resolves with null if the user cancels, and rejects on any other failure. */
  requestCredential: () => Promise<AppleCredential | null>;
}

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AuthBrowserService {
  /**
   * Opens `url` in the system's authentication session. Resolves with the first URL that starts
   * with `redirectPrefix`, or with null if the user closes the browser.
   */
  openSession: (url: string, redirectPrefix: string) => Promise<string | null>;
}

export interface AuthWebViewProps {
  url: string;
  /** A navigation to a URL with this prefix is cancelled and passed to `onRedirect`. */
  redirectPrefix: string;
  accessibilityLabel: string;
  onRedirect: (url: string) => void;
  onLoad: () => void;
  /** The page could not be loaded, or the server responded with a 5xx status. */
  onError: () => void;
}

/** Keeps the session token in the keychain. */
export interface SecureStore {
  getSessionToken: () => Promise<string | null>;
  setSessionToken: (token: string) => Promise<void>;
  deleteSessionToken: () => Promise<void>;
}
