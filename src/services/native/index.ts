import { Platform } from 'react-native';
import Config from 'react-native-config';
import 'react-native-get-random-values';
import type { Services } from '..';
import { createSocketPushService } from '../pushSocket';
import { createRandomService } from '../random';
import { AppleButton } from './AppleButton';
import { createAppleSignInService } from './appleSignIn';
import { authBrowser } from './authBrowser';
import { AuthWebView } from './AuthWebView';
import { parseBuildConfig } from './buildConfig';
import { createConnectivityService } from './connectivity';
import { createFileStore } from './fileStore';
import { links } from './links';
import { createLocationService } from './location';
import { NativeMap } from './NativeMap';
import { photoPicker } from './photoPicker';
import { secureStore } from './secureStore';

/** The global that react-native-get-random-values installs. */
declare const crypto: { getRandomValues: (array: Uint8Array) => Uint8Array };

export function createNativeServices(): Services {
  const { apiUrl, appleServicesId } = parseBuildConfig(Config);
  const random = createRandomService(byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  );

  return {
    apiUrl,
    location: createLocationService(),
    photoPicker,
    fileStore: createFileStore(random),
    secureStore,
    random,
    connectivity: createConnectivityService(),
    links,
    appleSignIn: createAppleSignInService({
      servicesId: appleServicesId,
      redirectUri: `${apiUrl}/sign-in/apple/callback`,
    }),
    AppleButton: Platform.OS === 'ios' ? AppleButton : undefined,
    authBrowser,
    push: createSocketPushService(apiUrl),
    WebView: AuthWebView,
    Map: NativeMap,
    getGradientStyle: gradient => ({ experimental_backgroundImage: gradient }),
  };
}
