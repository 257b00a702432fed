import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking } from 'react-native';
import type { AuthBrowserService } from '../signIn';

/** Uses SFSafariViewController on iOS and a Custom Tab on Android. */
export const authBrowser: AuthBrowserService = {
  async openSession(url, redirectPrefix) {
    let redirectUrl: string | null = null;
    const subscription = Linking.addEventListener('url', event => {
      if (event.url.startsWith(redirectPrefix)) {
        redirectUrl = event.url;
        closeBrowser();
      }
    });
    try {
      // Both platforms deliver the link before they report that the browser closed. Waiting
      // for the close lets iOS present the next screen.
      await new Promise<void>((resolve, reject) => {
        openBrowser(url, {
          dismissButtonStyle: 'cancel',
          onClose: resolve,
        }).catch(reject);
      });
      return redirectUrl;
    } finally {
      subscription.remove();
    }
  },
};
