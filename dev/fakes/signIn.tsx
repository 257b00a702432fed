import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import type {
  AppleSignInService,
  AuthBrowserService,
  AuthWebViewProps,
  SecureStore,
} from '../../src/services';
import { getDeviceState, updateDeviceState } from '../deviceState';
import { callDevRoute } from '../devServer';

/** A browser cannot open fairplate:// URLs, so the dev server's pages post this instead. */
interface RedirectMessage {
  type: 'fairplate-redirect';
  url: string;
}

type FakeWebViewProps = Omit<AuthWebViewProps, 'onLoad' | 'onError'> &
  Partial<AuthWebViewProps>;

export function FakeWebView({
  url,
  redirectPrefix,
  accessibilityLabel,
  onRedirect,
  onLoad,
  onError,
}: FakeWebViewProps) {
  useEffect(() => {
    function handleMessage({ data }: MessageEvent<RedirectMessage | null>) {
      if (
        data?.type === 'fairplate-redirect' &&
        data.url.startsWith(redirectPrefix)
      ) {
        onRedirect(data.url);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [redirectPrefix, onRedirect]);

  return (
    <iframe
      className="web-view"
      src={url}
      title={accessibilityLabel}
      onLoad={getDeviceState().network === 'online' ? onLoad : onError}
    />
  );
}

/** Draws a browser sheet over the app, as the phone's in-app browser does. */
export const fakeAuthBrowser: AuthBrowserService = {
  openSession: (url, redirectPrefix) =>
    new Promise(resolve => {
      const dialog = document.createElement('dialog');
      dialog.className = 'auth-browser';
      dialog.ariaLabel = 'Browser';
      const root = createRoot(dialog);
      dialog.onclose = () => {
        root.unmount();
        dialog.remove();
        resolve(dialog.returnValue || null);
      };
      root.render(
        <>
          <header>
            <button onClick={() => dialog.close()}>Cancel</button>
            {new URL(url).host}
          </header>
          <FakeWebView
            url={url}
            redirectPrefix={redirectPrefix}
            accessibilityLabel="Browser page"
            onRedirect={redirectUrl => dialog.close(redirectUrl)}
          />
        </>,
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};

export const fakeAppleSignIn: AppleSignInService = {
  isSupported: true,
  requestCredential: () =>
    callDevRoute('/apple/authorizations', {
      email: getDeviceState().appleEmail,
    }),
};

export const fakeSecureStore: SecureStore = {
  getSessionToken: () => Promise.resolve(getDeviceState().sessionToken),
  setSessionToken: sessionToken =>
    Promise.resolve(updateDeviceState({ sessionToken })),
  deleteSessionToken: () =>
    Promise.resolve(updateDeviceState({ sessionToken: null })),
};
