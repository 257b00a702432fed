import InAppBrowser from 'react-native-inappbrowser-reborn';
import type { AuthBrowserService } from '../signIn';

const SESSION_OPTIONS = {
  // iOS: shares Safari's cookies, so an account that is signed in there needs no password.
  ephemeralWebSession: false,
  // Android: without this, the tab closes when the user leaves it to approve the sign-in.
  showInRecents: true,
};

/** Uses ASWebAuthenticationSession on iOS and a Custom Tab on Android. */
export const authBrowser: AuthBrowserService = {
  async openSession(url, redirectPrefix) {
    const result = await InAppBrowser.openAuth(
      url,
      redirectPrefix,
      SESSION_OPTIONS,
    );
    // iOS ends the session at any URL of the redirect's scheme.
    return result.type === 'success' && result.url.startsWith(redirectPrefix)
      ? result.url
      : null;
  },
};
