import { Platform } from 'react-native';
import { nativeModules } from '../../test/nativeModules';
import { createLocationService } from './location';

const { RNCGeolocation, RNPermissions } = nativeModules;
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const IOS_PERMISSION = 'ios.permission.LOCATION_WHEN_IN_USE';

interface Fix {
  delayMs: number;
  accuracy: number;
}

/** Grants `permissions` at once, or only after a prompt. */
function mockPermissions(
  permissions: string[],
  { needsPrompt = false, refusal = 'denied' } = {},
) {
  const request = async (name: string) =>
    permissions.includes(name) ? 'granted' : refusal;
  const check = async (name: string) =>
    needsPrompt ? 'denied' : request(name);
  const mapNames = (getStatus: typeof check) => async (names: string[]) =>
    Object.fromEntries(
      await Promise.all(names.map(async name => [name, await getStatus(name)])),
    );
  RNPermissions.check.mockImplementation(check);
  RNPermissions.request.mockImplementation(request);
  RNPermissions.checkMultiple.mockImplementation(mapNames(check));
  RNPermissions.requestMultiple.mockImplementation(mapNames(request));
}

/** A provider without a fix fails at the request's timeout, as the native modules do. */
function mockProviders({ network, gps }: { network?: Fix; gps?: Fix }) {
  RNCGeolocation.getCurrentPosition.mockImplementation(
    (options, onSuccess, onError) => {
      const fix = options.enableHighAccuracy ? gps : network;
      if (fix) {
        const coords = {
          latitude: 30.26,
          longitude: -97.74,
          accuracy: fix.accuracy,
        };
        setTimeout(() => onSuccess({ coords }), fix.delayMs);
      } else {
        setTimeout(() => onError({ code: 3 }), options.timeout);
      }
    },
  );
}

/** Returns the result with the simulated time that it took. */
async function locate() {
  const startedAt = Date.now();
  const result = createLocationService()
    .getCurrentPosition()
    .then(value => ({ ...value, elapsedMs: Date.now() - startedAt }));
  await jest.runAllTimersAsync();
  return result;
}

function countPrompts(): number {
  return (
    RNPermissions.request.mock.calls.length +
    RNPermissions.requestMultiple.mock.calls.length
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockPermissions([IOS_PERMISSION, COARSE_PERMISSION, FINE_PERMISSION]);
  mockProviders({ network: { delayMs: 500, accuracy: 35 } });
});
afterEach(() => jest.useRealTimers());

test('returns a precise fix from one request', async () => {
  expect(await locate()).toEqual({
    status: 'granted',
    position: { lat: 30.26, lng: -97.74 },
    accuracyMeters: 35,
    elapsedMs: 500,
  });
  expect(RNCGeolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('accepts a cached fix for a minute at most', async () => {
  await locate();

  expect(RNCGeolocation.getCurrentPosition.mock.lastCall[0].maximumAge).toBe(
    60_000,
  );
});

test('times out after 10 seconds without a fix', async () => {
  mockProviders({});

  expect(await locate()).toEqual({ status: 'timeout', elapsedMs: 10_000 });
});

test('does not prompt again when approximate location is granted', async () => {
  mockPermissions([IOS_PERMISSION, COARSE_PERMISSION]);

  await locate();

  expect(countPrompts()).toBe(0);
  expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test('prompts once on first use', async () => {
  mockPermissions([IOS_PERMISSION, COARSE_PERMISSION], { needsPrompt: true });

  expect((await locate()).status).toBe('granted');
  expect(countPrompts()).toBe(1);
});

test.each(['denied', 'blocked'])(
  'reports denied when the prompt ends as %s',
  async refusal => {
    mockPermissions([], { refusal });

    expect((await locate()).status).toBe('denied');
  },
);

test('hasPermission never prompts', async () => {
  mockPermissions([]);

  expect(await createLocationService().hasPermission()).toBe(false);
  expect(countPrompts()).toBe(0);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [4, 'unavailable'],
])('maps error code %i to %s', async (code, status) => {
  RNCGeolocation.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) => onError({ code }),
  );

  expect(await locate()).toEqual({ status, elapsedMs: 0 });
});

test('reports unavailable when the permission module rejects', async () => {
  RNPermissions.check.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  RNPermissions.checkMultiple.mockRejectedValue(
    new Error('E_INVALID_ACTIVITY'),
  );

  expect((await locate()).status).toBe('unavailable');
});

if (Platform.OS === 'android') {
  const CELL_FIX = { delayMs: 500, accuracy: 2000 };
  const GPS_FIX = { delayMs: 2000, accuracy: 8 };

  test('uses GPS when the network gives no fix', async () => {
    mockProviders({ gps: GPS_FIX });

    expect(await locate()).toMatchObject({
      accuracyMeters: 8,
      elapsedMs: 5000,
    });
  });

  test('replaces a coarse fix with one from GPS', async () => {
    mockProviders({ network: CELL_FIX, gps: GPS_FIX });

    expect(await locate()).toMatchObject({
      accuracyMeters: 8,
      elapsedMs: 2500,
    });
  });

  test('keeps a coarse fix when GPS gives none', async () => {
    mockProviders({ network: CELL_FIX });

    expect(await locate()).toMatchObject({ accuracyMeters: 2000 });
  });

  test('takes a late network fix without waiting for GPS', async () => {
    mockProviders({ network: { delayMs: 6000, accuracy: 35 } });

    expect(await locate()).toMatchObject({
      accuracyMeters: 35,
      elapsedMs: 6000,
    });
  });

  test('does not ask GPS with approximate permission', async () => {
    mockPermissions([COARSE_PERMISSION]);
    mockProviders({ network: CELL_FIX, gps: GPS_FIX });

    expect(await locate()).toMatchObject({
      accuracyMeters: 2000,
      elapsedMs: 500,
    });
  });
}
