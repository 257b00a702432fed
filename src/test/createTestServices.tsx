import { Pressable, View } from 'react-native';
import type {
  AuthWebViewProps,
  LocalPhoto,
  MapProps,
  Services,
} from '../services';
import type { PushEvent, PushListener } from '../services/push';
import { createRandomService } from '../services/random';

export const TEST_API_URL = 'https://api.example.test';
export const TEST_POSITION = { lat: 30.2672, lng: -97.7431 };
export const TEST_PHOTO: LocalPhoto = {
  uri: 'file:///tmp/photo.jpg',
  fileName: 'photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 250_000,
};

/** Drive it with `fireEvent(screen.getByTestId('web-view'), 'redirect', url)`. */
function TestWebView(props: AuthWebViewProps) {
  return <View testID="web-view" {...props} />;
}

function TestMap({ pins, renderPin, selectedPinId, onPinPress }: MapProps) {
  return (
    <View testID="map">
      {pins.map((pin, index) => (
        <Pressable
          key={pin.id}
          accessibilityRole="button"
          accessibilityLabel={pin.accessibilityLabel}
          accessibilityState={{ selected: pin.id === selectedPinId }}
          onPress={() => onPinPress?.(pin.id)}
        >
          {renderPin(pin, index, pin.id === selectedPinId)}
        </Pressable>
      ))}
    </View>
  );
}

function createTestFileStore() {
  const storedUris = new Set([TEST_PHOTO.uri]);
  let copyCount = 0;
  return {
    persistPhoto: jest.fn(async (photo: LocalPhoto) => {
      if (!storedUris.has(photo.uri)) {
        throw new Error(`The photo ${photo.uri} does not exist.`);
      }
      copyCount += 1;
      const uri = `file:///documents/${copyCount}-${photo.fileName}`;
      storedUris.add(uri);
      return { ...photo, uri };
    }),
    hasPhoto: jest.fn(async ({ uri }: LocalPhoto) => storedUris.has(uri)),
    deletePhoto: jest.fn(async ({ uri }: LocalPhoto) => {
      storedUris.delete(uri);
    }),
    createPhotoForm: jest.fn(async ({ uri }: LocalPhoto) => {
      const form = new FormData();
      form.append('photo', uri);
      return form;
    }),
  };
}

function createTestSecureStore() {
  let storedToken: string | null = null;
  return {
    getSessionToken: jest.fn(async () => storedToken),
    setSessionToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    deleteSessionToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

function createTestConnectivity() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentValue = true;
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected: boolean) {
      currentValue = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

function createTestPush() {
  const listeners = new Set<PushListener>();
  return {
    register: jest.fn((_sessionToken: string) => () => {}),
    onReceive(listener: PushListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (event: PushEvent) =>
      listeners.forEach(listener => listener(event)),
  };
}

function mockResult<Method extends (...parameters: never[]) => unknown>(
  result: Awaited<ReturnType<Method>>,
) {
  return jest.fn<Promise<typeof result>, Parameters<Method>>(() =>
    Promise.resolve(result),
  );
}

function createTestAppleSignIn() {
  return {
    isSupported: true,
    requestCredential: mockResult<Services['appleSignIn']['requestCredential']>(
      {
        identityToken: 'identity-token',
        authorizationCode: 'authorization-code',
        nonce: 'nonce',
      },
    ),
  };
}

/** Fake services whose methods all succeed. Override a method with `mockResolvedValue`. */
export function createTestServices() {
  return {
    apiUrl: TEST_API_URL,
    location: {
      hasPermission: mockResult<Services['location']['hasPermission']>(true),
      getCurrentPosition: mockResult<
        Services['location']['getCurrentPosition']
      >({ status: 'granted', position: TEST_POSITION, accuracyMeters: 20 }),
    },
    photoPicker: {
      pickPhoto: mockResult<Services['photoPicker']['pickPhoto']>({
        status: 'picked',
        photo: TEST_PHOTO,
      }),
    },
    fileStore: createTestFileStore(),
    secureStore: createTestSecureStore(),
    random: createRandomService(byteCount =>
      Uint8Array.from({ length: byteCount }, () => Math.random() * 256),
    ),
    connectivity: createTestConnectivity(),
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      shareUrl: jest.fn(async (_url: string, _text: string) => {}),
      openSettings: jest.fn(async () => {}),
    },
    appleSignIn: createTestAppleSignIn(),
    authBrowser: {
      openSession: mockResult<Services['authBrowser']['openSession']>(null),
    },
    push: createTestPush(),
    WebView: TestWebView,
    Map: TestMap,
    getGradientStyle: () => ({}),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
