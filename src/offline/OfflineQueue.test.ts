import AsyncStorage from '@react-native-async-storage/async-storage';
import { setDeviceConnected } from '../api/connectivity';
import {
  createPricePayload,
  createPriceReportResult,
  createVotePayload,
  EXISTING_RESTAURANT,
  NEW_RESTAURANT,
} from '../test/factories/queue';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
} from '../test/mockApi';
import {
  advanceTime,
  getDishName,
  getSentDishNames,
  POST_PRICE,
  setUpQueueTests,
} from '../test/queueHarness';
import { SUBMIT_TIMEOUT_MS, type OfflineQueue } from './OfflineQueue';
import { getQueueStorageKey } from './queueStorage';

const { openQueue } = setUpQueueTests();

async function enqueueOffline(queue: OfflineQueue, dishNames: string[]) {
  setDeviceConnected(false);
  for (const dishName of dishNames) {
    await queue.enqueue(createPricePayload({ dishName }));
  }
}

function failDish(dishName: string, response: unknown) {
  mockApi({
    [POST_PRICE]: request =>
      getDishName(request) === dishName ? response : createPriceReportResult(),
  });
}

describe('submit', () => {
  test('resolves with the server’s result', async () => {
    const { queue } = await openQueue();

    const outcome = await queue.submit(createPricePayload());

    expect(outcome).toMatchObject({
      status: 'sent',
      result: { heatEarned: 1 },
    });
  });

  test('leaves nothing queued after a success', async () => {
    const { queue } = await openQueue();

    await queue.submit(createPricePayload());

    expect(queue.getEntries()).toEqual([]);
  });

  test('persists the entry before its request is sent', async () => {
    const { queue } = await openQueue();
    let storedAtRequest;
    mockApi({
      [POST_PRICE]: async () => {
        storedAtRequest = await AsyncStorage.getItem(
          getQueueStorageKey('user-1'),
        );
        return createPriceReportResult();
      },
    });

    await queue.submit(createPricePayload({ dishName: 'Shakshuka' }));

    expect(storedAtRequest).toContain('Shakshuka');
  });

  test('stops waiting for a slow server', async () => {
    const { queue } = await openQueue();
    mockApi({ [POST_PRICE]: new Promise(() => {}) });

    const outcome = queue.submit(createPricePayload());
    await advanceTime(SUBMIT_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ status: 'waiting' });
  });

  test('keeps the entry after it stops waiting', async () => {
    const { queue } = await openQueue();
    mockApi({ [POST_PRICE]: new Promise(() => {}) });

    void queue.submit(createPricePayload());
    await advanceTime(SUBMIT_TIMEOUT_MS);

    expect(queue.getEntries()).toHaveLength(1);
  });

  test('returns a rejection to the caller only', async () => {
    const { queue, onBackgroundRejection } = await openQueue();
    mockApi({ [POST_PRICE]: createErrorResponse(422, 'offensive_text') });

    const outcome = await queue.submit(createPricePayload());

    expect(outcome).toMatchObject({ error: { code: 'offensive_text' } });
    expect(onBackgroundRejection).not.toHaveBeenCalled();
  });

  test('does not keep a rejected entry', async () => {
    const { queue } = await openQueue();
    mockApi({ [POST_PRICE]: createErrorResponse(422, 'offensive_text') });

    await queue.submit(createPricePayload());

    expect(queue.getEntries()).toEqual([]);
  });

  test('is rejected without a request if storage is full', async () => {
    const { queue } = await openQueue();
    const setItem = jest
      .spyOn(AsyncStorage, 'setItem')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    const outcome = await queue.submit(createPricePayload());
    setItem.mockRestore();

    expect(outcome.status).toBe('rejected');
    expect(getSentDishNames()).toEqual([]);
  });
});

describe('delivery', () => {
  test('after a force-quit, an offline mutation is sent with the time it was saved', async () => {
    const observedAt = new Date().toISOString();
    const firstLaunch = await openQueue();
    await enqueueOffline(firstLaunch.queue, ['Falafel wrap']);
    firstLaunch.queue.close();
    await advanceTime(3_600_000);

    const { reconnect } = await openQueue();
    await reconnect();

    expect(getRequests(POST_PRICE)).toMatchObject([
      { body: { dishName: 'Falafel wrap', price: '6', observedAt } },
    ]);
  });

  test('each attempt carries the phone’s current time, for the clock offset', async () => {
    const { queue, reconnect } = await openQueue();
    await enqueueOffline(queue, ['Falafel wrap']);
    await advanceTime(3_600_000);

    await reconnect();

    expect(getRequests(POST_PRICE)).toMatchObject([
      { body: { sentAt: new Date().toISOString() } },
    ]);
  });

  test('the retry after a lost response repeats the same request', async () => {
    const { queue, reconnect } = await openQueue();
    mockApi({ [POST_PRICE]: NETWORK_ERROR });
    await queue.submit(createPricePayload());

    mockApi({ [POST_PRICE]: createPriceReportResult() });
    await reconnect();

    const [first, second] = getRequests(POST_PRICE);
    expect(second?.body).toEqual(first?.body);
    expect(queue.getEntries()).toEqual([]);
  });

  describe('a rejected entry', () => {
    async function rejectSecondEntry() {
      const { queue, reconnect } = await openQueue();
      await enqueueOffline(queue, ['First', 'Rejected', 'Third']);
      failDish('Rejected', createErrorResponse(422, 'offensive_text'));
      await reconnect();
      return queue;
    }

    test('does not block the others', async () => {
      await rejectSecondEntry();

      expect(getSentDishNames()).toEqual(['First', 'Rejected', 'Third']);
    });

    test('keeps its error code', async () => {
      const queue = await rejectSecondEntry();

      expect(queue.getEntries()).toMatchObject([
        { status: 'rejected', errorCode: 'offensive_text' },
      ]);
    });
  });

  test.each([
    ['503', createErrorResponse(503, 'service_unavailable')],
    ['429', createErrorResponse(429, 'rate_limited')],
    ['a timeout', NETWORK_ERROR],
  ])('after %s, entries are still sent in order', async (_, response) => {
    const { queue, reconnect } = await openQueue();
    await enqueueOffline(queue, ['First', 'Second']);
    failDish('First', response);
    await reconnect();

    mockApi({ [POST_PRICE]: createPriceReportResult() });
    await reconnect();

    expect(getSentDishNames()).toEqual(['First', 'First', 'Second']);
  });

  test('during an outage the retry delay doubles up to a minute', async () => {
    const { queue } = await openQueue();
    const startTime = Date.now();
    const attemptSeconds: number[] = [];
    mockApi({
      [POST_PRICE]: () => {
        attemptSeconds.push((Date.now() - startTime) / 1000);
        return createErrorResponse(503, 'service_unavailable');
      },
    });

    await queue.enqueue(createPricePayload());
    await advanceTime(200_000);

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  describe('after five 500s', () => {
    async function failFirstEntry() {
      const { queue, reconnect } = await openQueue();
      await enqueueOffline(queue, ['Faulty', 'Second']);
      failDish('Faulty', createErrorResponse(500, 'internal_error'));
      await reconnect();
      await advanceTime(600_000);
      return queue;
    }

    test('the entry is marked as failed', async () => {
      const queue = await failFirstEntry();

      expect(queue.getEntries()).toMatchObject([{ status: 'failed' }]);
    });

    test('later entries are sent', async () => {
      await failFirstEntry();

      expect(getSentDishNames()).toEqual([
        ...Array(5).fill('Faulty'),
        'Second',
      ]);
    });
  });

  test('an exception fails its entry without a retry', async () => {
    const { queue } = await openQueue();
    mockApi({ [POST_PRICE]: null });

    await queue.enqueue(createPricePayload());
    await advanceTime(600_000);

    expect(getRequests(POST_PRICE)).toHaveLength(1);
    expect(queue.getEntries()).toMatchObject([{ status: 'failed' }]);
  });

  test('an exception is reported', async () => {
    const { queue, onException } = await openQueue();
    mockApi({ [POST_PRICE]: null });

    await queue.submit(createPricePayload());

    expect(onException.mock.calls).toEqual([[expect.any(TypeError)]]);
  });

  test('sending resumes after a storage error', async () => {
    const { queue, reconnect } = await openQueue();
    await enqueueOffline(queue, ['First']);
    const setItem = jest
      .spyOn(AsyncStorage, 'setItem')
      .mockRejectedValueOnce(new Error('disk is full'));
    await reconnect();
    setItem.mockRestore();

    await advanceTime(1_000);

    expect(getSentDishNames()).toEqual(['First']);
  });

  test('Retry sends a failed entry', async () => {
    const { queue } = await openQueue();
    mockApi({ [POST_PRICE]: createErrorResponse(500, 'internal_error') });
    const clientId = await queue.enqueue(createPricePayload());
    await advanceTime(600_000);
    mockApi({ [POST_PRICE]: createPriceReportResult() });

    await queue.retry(clientId);
    await advanceTime();

    expect(queue.getEntries()).toEqual([]);
  });

  test('closing stops sending after the request in flight', async () => {
    const { queue, reconnect } = await openQueue();
    await enqueueOffline(queue, ['First', 'Second']);
    mockApi({
      [POST_PRICE]: () => {
        queue.close();
        return createPriceReportResult();
      },
    });

    await reconnect();

    expect(getSentDishNames()).toEqual(['First']);
  });
});

describe('kinds', () => {
  const VOTE_ROUTE = 'PUT /foodlists/list-1/items/restaurant-1/vote';

  test('a new restaurant is created once, despite a retry', async () => {
    const { queue, reconnect } = await openQueue();
    mockApi({
      'POST /restaurants': { ...EXISTING_RESTAURANT, id: 'created-id' },
      [POST_PRICE]: NETWORK_ERROR,
    });

    await queue.submit(createPricePayload({ restaurant: NEW_RESTAURANT }));
    await reconnect();

    expect(getRequests('POST /restaurants')).toMatchObject([
      { body: { clientId: NEW_RESTAURANT.clientId, isIndependent: true } },
    ]);
  });

  test('a price is sent with the id of its new restaurant', async () => {
    const { queue, reconnect } = await openQueue();
    mockApi({
      'POST /restaurants': { ...EXISTING_RESTAURANT, id: 'created-id' },
      [POST_PRICE]: NETWORK_ERROR,
    });

    await queue.submit(createPricePayload({ restaurant: NEW_RESTAURANT }));
    await reconnect();

    expect(getRequests(POST_PRICE)).toMatchObject([
      { body: { restaurantId: 'created-id' } },
      { body: { restaurantId: 'created-id' } },
    ]);
  });

  test('menu lines are sent as one batch', async () => {
    const { queue } = await openQueue();
    const lines = [
      { dishName: 'Hummus', price: '5', isSideOrDrink: false },
      { dishName: 'Mint tea', price: '2', isSideOrDrink: true },
    ];
    mockApi({
      'POST /price-reports/batch': {
        items: [{ id: 'a' }, { id: 'b' }],
        heatEarned: 2,
      },
    });

    const outcome = await queue.submit({
      kind: 'menuLines',
      restaurant: EXISTING_RESTAURANT,
      lines,
    });

    expect(getRequests('POST /price-reports/batch')).toMatchObject([
      { body: { lines } },
    ]);
    expect(outcome).toMatchObject({ result: { heatEarned: 2 } });
  });

  test('of several offline taps on one list item, only the last is sent', async () => {
    const { queue, reconnect } = await openQueue();
    mockApi({ [VOTE_ROUTE]: {} });
    setDeviceConnected(false);
    for (const value of [1, 0, -1] as const) {
      await queue.enqueue(createVotePayload({ value }));
    }

    await reconnect();

    expect(getRequests(VOTE_ROUTE)).toMatchObject([{ body: { value: -1 } }]);
  });

  test('a tap during a vote’s request is sent after it', async () => {
    const { queue } = await openQueue();
    mockApi({
      [VOTE_ROUTE]: () => new Promise(resolve => setTimeout(resolve, 100, {})),
    });

    await queue.enqueue(createVotePayload({ value: 1 }));
    await queue.enqueue(createVotePayload({ value: -1 }));
    await advanceTime(200);

    expect(getRequests(VOTE_ROUTE)).toMatchObject([
      { body: { value: 1 } },
      { body: { value: -1 } },
    ]);
  });
});
