import { WebView } from 'react-native-webview';
import { useTheme } from '../../theme';
import type { AuthWebViewProps } from '../signIn';

/** The library opens any other scheme with `Linking`, without calling `onShouldStartLoadWithRequest`. */
const ORIGIN_ALLOWLIST = ['https://*', 'http://*', 'fairplate://*'];

export function AuthWebView({
  url,
  redirectPrefix,
  accessibilityLabel,
  onRedirect,
  onLoad,
  onError,
}: AuthWebViewProps) {
  const { colors } = useTheme();
  return (
    <WebView
      style={{ backgroundColor: colors.card }}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ORIGIN_ALLOWLIST}
      keyboardDisplayRequiresUserAction={false}
      onShouldStartLoadWithRequest={request => {
        const isRedirect = request.url.startsWith(redirectPrefix);
        if (isRedirect) {
          onRedirect(request.url);
        }
        return !isRedirect;
      }}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={({ nativeEvent }) => {
        // A 4xx page is the form again, with its error message.
        if (nativeEvent.statusCode >= 500) {
          onError();
        }
      }}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
