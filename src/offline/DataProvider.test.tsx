import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { apiClient } from '../api/client';
import { ServicesProvider } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { createTestServices } from '../test/createTestServices';
import {
  createPricePayload,
  createPriceReportResult,
} from '../test/factories/queue';
import { createCurrentUser } from '../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  MockResponse,
  NETWORK_ERROR,
} from '../test/mockApi';
import { DataProvider } from './DataProvider';
import { useOfflineQueue, useQueuedMutations } from './OfflineQueueContext';
import { CACHE_STORAGE_KEY } from './PersistedCacheGate';
import { PROBE_INTERVAL_MS } from './useConnectivityMonitor';
import { useIsOffline } from './useIsOffline';

const DAY_MS = 86_400_000;
const POST_PRICE = 'POST /price-reports';

function useAppState() {
  const { data, refetch } = useQuery({
    queryKey: ['restaurant'],
    queryFn: async () => (await apiClient.get<string>('/meals')).data,
  });
  return {
    ...useSession(),
    data,
    refetch,
    isOffline: useIsOffline(),
    queue: useOfflineQueue(),
    entries: useQueuedMutations(),
  };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services = createTestServices()) {
  const { result, unmount } = renderHook(useAppState, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <DataProvider>{children}</DataProvider>
      </ServicesProvider>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  // Longer than the persister's throttle, so that the cache is written.
  const flushTimers = async () => {
    await advanceTime(0);
    await advanceTime(2000);
  };
  await flushTimers();

  async function signIn(username: string) {
    await act(() => result.current.signIn(username));
    await flushTimers();
  }
  async function restartOffline(delayMs = 0) {
    unmount();
    jest.setSystemTime(Date.now() + delayMs);
    services.connectivity.setConnected(false);
    return (await launchApp(services)).result;
  }
  return { result, services, flushTimers, signIn, restartOffline };
}

// In these tests a user's token and id are their username.
beforeEach(() => {
  jest.useFakeTimers();
  mockApi({
    'GET /me': ({ authorization }) => {
      const username = String(authorization).replace('Bearer ', '');
      return createCurrentUser({ id: username, username });
    },
    'GET /meals': ({ authorization = 'guest' }) =>
      `meals for ${String(authorization)}`,
    [POST_PRICE]: createPriceReportResult(),
  });
});
afterEach(() => jest.useRealTimers());

describe('an offline cold start', () => {
  test('is still signed in', async () => {
    const app = await launchApp();
    await app.signIn('maya');

    const result = await app.restartOffline();

    expect(result.current.user?.username).toBe('maya');
  });

  test.each([
    [29, 'meals for guest'],
    [31, undefined],
  ])('after %i days shows %j', async (dayCount, expected) => {
    const app = await launchApp();

    const result = await app.restartOffline(dayCount * DAY_MS);

    expect(result.current.data).toBe(expected);
  });

  test('shows data whose last refetch failed', async () => {
    const app = await launchApp();
    mockApi({ 'GET /meals': NETWORK_ERROR });
    await act(() => app.result.current.refetch());
    await app.flushTimers();

    const result = await app.restartOffline();

    expect(result.current.data).toBe('meals for guest');
  });

  test('never shows the cache or profile of another token’s account', async () => {
    const app = await launchApp();
    await app.signIn('maya');
    await app.services.secureStore.setSessionToken('theo');

    const result = await app.restartOffline();

    expect(result.current).toMatchObject({ user: null, data: undefined });
  });
});

describe('an unreachable API on a connected network', () => {
  test.each([
    ['no response', NETWORK_ERROR],
    ['a proxy’s 502', new MockResponse(502, '<html>Bad gateway</html>')],
  ])(
    'with %s counts as offline and keeps cached data',
    async (_, mockResponse) => {
      const { result, flushTimers } = await launchApp();
      mockApi({ 'GET /meals': mockResponse });

      await act(() => result.current.refetch());
      await flushTimers();

      expect(result.current).toMatchObject({
        isOffline: true,
        data: 'meals for guest',
      });
    },
  );

  test('receives the queue once it responds to a probe', async () => {
    const { result, signIn } = await launchApp();
    await signIn('maya');
    mockApi({ [POST_PRICE]: NETWORK_ERROR });
    await act(() => result.current.queue.submit(createPricePayload()));
    mockApi({ 'GET /health': {}, [POST_PRICE]: createPriceReportResult() });

    await advanceTime(PROBE_INTERVAL_MS);

    expect(result.current).toMatchObject({ isOffline: false, entries: [] });
  });
});

describe('a 401', () => {
  async function queuePriceIntoExpiredSession() {
    const app = await launchApp();
    await app.signIn('maya');
    mockApi({ [POST_PRICE]: createErrorResponse(401, 'unauthorized') });
    await act(() => app.result.current.queue.submit(createPricePayload()));
    mockApi({ [POST_PRICE]: createPriceReportResult() });
    return app;
  }

  test('clears the session', async () => {
    const { result, services } = await queuePriceIntoExpiredSession();

    expect(result.current.user).toBeNull();
    expect(await services.secureStore.getSessionToken()).toBeNull();
  });

  test('withholds the queue until the same account signs in', async () => {
    const { signIn } = await queuePriceIntoExpiredSession();

    await signIn('theo');
    await signIn('maya');

    expect(getRequests(POST_PRICE).map(item => item.authorization)).toEqual([
      'Bearer maya',
      'Bearer maya',
    ]);
  });

  test('for an earlier token does not end the current session', async () => {
    const { result, signIn } = await launchApp();
    await signIn('maya');
    const response = createErrorResponse(401, 'unauthorized');
    mockApi({
      'GET /slow': new Promise(resolve =>
        setTimeout(resolve, 10_000, response),
      ),
    });
    const slowRequest = apiClient.get('/slow').catch(() => {});
    await advanceTime(0);
    await signIn('theo');

    await advanceTime(10_000);
    await slowRequest;

    expect(result.current.user?.username).toBe('theo');
  });
});

test('signing out, even offline, clears the account’s query cache', async () => {
  const { result, services, signIn, flushTimers } = await launchApp();
  await signIn('maya');
  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain(
    'for Bearer maya',
  );
  act(() => services.connectivity.setConnected(false));

  await act(() => result.current.signOut());
  await flushTimers();

  expect(result.current.data).toBeUndefined();
  expect((await AsyncStorage.getItem(CACHE_STORAGE_KEY)) ?? '').not.toContain(
    'maya',
  );
});

test('signing out also clears queries that were restored from an earlier launch', async () => {
  const app = await launchApp();
  await app.signIn('maya');
  const result = await app.restartOffline();
  expect(result.current.data).toBe('meals for Bearer maya');

  await act(() => result.current.signOut());
  await app.flushTimers();

  expect(result.current.data).toBeUndefined();
});

test('the token is stored only in the keychain', async () => {
  const { signIn } = await launchApp();
  mockApi({ 'GET /me': createCurrentUser(), 'GET /meals': NETWORK_ERROR });

  await signIn('secret-token');

  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('secret-token');
});
