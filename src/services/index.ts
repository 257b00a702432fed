import type { ComponentType } from 'react';
import type { ViewStyle } from 'react-native';
import type { LocationService } from './location';
import type { MapProps } from './map';
import type { FileStore, PhotoPickerService } from './photos';
import type { PushService } from './push';
import type { RandomService } from './random';
import type {
  AppleButtonProps,
  AppleSignInService,
  AuthBrowserService,
  AuthWebViewProps,
  SecureStore,
} from './signIn';

export type * from './location';
export type * from './map';
export type * from './photos';
export type * from './signIn';
export type { PushService, RandomService };

export interface ConnectivityService {
  /**
   * Reports whether the device has a network, soon after subscribing and on each change.
   * The API can be unreachable even so. Returns the unsubscribe function.
   */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface LinkService {
  /** Opens an https: or tel: URL in another app. Rejects if no app handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens the system's share sheet. Resolves also if the user dismisses it. */
  shareUrl: (url: string, text: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Services {
  /** The API's origin, with no trailing slash. */
  apiUrl: string;
  location: LocationService;
  photoPicker: PhotoPickerService;
  fileStore: FileStore;
  secureStore: SecureStore;
  random: RandomService;
  connectivity: ConnectivityService;
  links: LinkService;
  appleSignIn: AppleSignInService;
  /** The system's Sign in with Apple button, on a platform that has one. */
  AppleButton?: ComponentType<AppleButtonProps>;
  authBrowser: AuthBrowserService;
  push: PushService;
  /** Fills its parent. */
  WebView: ComponentType<AuthWebViewProps>;
  Map: ComponentType<MapProps>;
  /** Returns the style that paints a CSS `linear-gradient(...)` as a view's background. */
  getGradientStyle: (gradient: string) => ViewStyle;
}
