import { createRoot } from 'react-dom/client';
import type { ViewStyle } from 'react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/services';
import { createSocketPushService } from '../../src/services/pushSocket';
import { createRandomService } from '../../src/services/random';
import { API_URL } from '../devServer';
import { FakeMap } from '../FakeMap';
import { FakePushService } from '../FakePushService';
import {
  fakeConnectivityService,
  fakeLinkService,
  fakeLocationService,
} from '../fakes/device';
import { fakeFileStore, fakePhotoPicker } from '../fakes/photos';
import {
  fakeAppleSignIn,
  fakeAuthBrowser,
  fakeSecureStore,
  FakeWebView,
} from '../fakes/signIn';
import { getRootElement } from '../rootElement';
import { simulateNetwork } from './network';
import './phone.css';
import { simulateTextSize } from './textSize';
import { simulateTouch } from './touch';

declare global {
  interface Window {
    /** Replays or emits push events from the browser console. */
    push: FakePushService;
  }
}

window.push = new FakePushService(createSocketPushService(API_URL));

const services: Services = {
  apiUrl: API_URL,
  location: fakeLocationService,
  photoPicker: fakePhotoPicker,
  fileStore: fakeFileStore,
  secureStore: fakeSecureStore,
  random: createRandomService(byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  ),
  connectivity: fakeConnectivityService,
  links: fakeLinkService,
  appleSignIn: fakeAppleSignIn,
  authBrowser: fakeAuthBrowser,
  push: window.push,
  WebView: FakeWebView,
  Map: FakeMap,
  getGradientStyle: (gradient): ViewStyle & { backgroundImage: string } => ({
    backgroundImage: gradient,
  }),
};

simulateNetwork();
simulateTextSize();
simulateTouch();
// A phone has its fonts before the first frame, so text is never measured without them.
await Promise.all([...document.fonts].map(font => font.load()));
createRoot(getRootElement()).render(<App services={services} />);
