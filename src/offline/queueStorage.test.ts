import AsyncStorage from '@react-native-async-storage/async-storage';
import { setDeviceConnected } from '../api/connectivity';
import {
  createPricePayload,
  EXISTING_RESTAURANT,
} from '../test/factories/queue';
import { getRequests, mockApi, type MockRequest } from '../test/mockApi';
import { POST_PRICE, setUpQueueTests } from '../test/queueHarness';
import queueVersion1 from './fixtures/queue-v1.json';
import type { PriceLine } from './queueTypes';

const { openQueue } = setUpQueueTests();

// The key is part of the stored format, so it is spelled out here.
const STORAGE_KEY = 'offlineQueue:user-1';

// Phones hold queues that earlier releases wrote. Never edit this fixture; add another.
describe('a queue in format version 1', () => {
  const VOTE_ROUTE = 'PUT /foodlists/list-1/items/restaurant-1/vote';
  const PHOTO_ROUTE = 'POST /restaurants/restaurant-1/photos';
  const observedAt = '2027-01-10T12:00:00.000Z';

  beforeEach(async () => {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(queueVersion1));
    mockApi({
      'POST /restaurants': EXISTING_RESTAURANT,
      'POST /price-reports/batch': { items: [], heatEarned: 0 },
      'DELETE /price-reports/report-9': null,
      [VOTE_ROUTE]: {},
      [PHOTO_ROUTE]: { id: 'photo-1' },
    });
  });

  test.each([
    [
      'POST /restaurants',
      { body: { clientId: 'new-restaurant', cityId: '4671654', lat: 30.27 } },
    ],
    [POST_PRICE, { body: { clientId: 'price', price: '7.25', observedAt } }],
    [
      'POST /price-reports/batch',
      { body: { clientId: 'menu', lines: [{ dishName: 'Mint tea' }] } },
    ],
    [
      VOTE_ROUTE,
      { body: { clientId: 'vote', value: -1, votedAt: observedAt } },
    ],
    [PHOTO_ROUTE, {}],
    ['DELETE /price-reports/report-9', {}],
  ])('sends %s once', async (route, request) => {
    await openQueue();

    expect(getRequests(route)).toMatchObject([request]);
  });

  test('does not send the guess for a menu line as a choice', async () => {
    await openQueue();

    expect(getRequests('POST /price-reports/batch')[0]?.body).toHaveProperty(
      'lines',
      [{ dishName: 'Mint tea', price: '2' }],
    );
  });

  test('keeps its rejected entry', async () => {
    const { queue } = await openQueue();

    expect(queue.getEntries()).toMatchObject([{ clientId: 'rejected' }]);
  });
});

test.each([
  [{ status: 'setAside', serverErrorCount: 5 }, 'failed'],
  [{ status: 'setAside', serverErrorCount: 0 }, 'replacing'],
  [{ isDiscarded: true, isPossiblySaved: true }, 'cancelled'],
])('the version 1 state %j becomes %s', async (state, status) => {
  const entries = [{ ...queueVersion1.entries[0], ...state }];
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ version: 1, entries }),
  );
  setDeviceConnected(false);

  const { queue } = await openQueue();

  expect(queue.getEntries()).toMatchObject([{ status }]);
});

test.each([
  [1, 'Pork dumplings', false, undefined],
  [1, 'Mango lassi 300 ml', true, undefined],
  [1, 'Burger and fries', false, undefined],
  [1, 'Pork dumplings', true, true],
  [1, 'Loaded fries', false, false],
  [2, 'Pork dumplings', false, false],
])(
  'in version %i, %j with isSideOrDrink %s is sent with %s',
  async (version, dishName, isSideOrDrink, expected) => {
    const payload = createPricePayload({ dishName, isSideOrDrink });
    const entries = [{ ...queueVersion1.entries[0], payload }];
    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ version, entries }),
    );

    await openQueue();

    const [{ body }] = getRequests(POST_PRICE) as [MockRequest];
    expect((body as PriceLine).isSideOrDrink).toBe(expected);
  },
);

test('an invalid entry does not affect the valid ones', async () => {
  const entry = queueVersion1.entries.find(
    ({ clientId }) => clientId === 'vote',
  );
  const entries = [{ ...entry, payload: { kind: 'priceReport' } }, entry];
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ version: 1, entries }),
  );
  setDeviceConnected(false);

  const { queue } = await openQueue();

  expect(queue.getEntries()).toMatchObject([{ payload: entry!.payload }]);
});

test.each([
  ['truncated', '{"version":1,"entr'],
  ['from a later format', '{"version":3,"entries":[{}]}'],
])(
  'a queue that is %s is backed up and does not block new entries',
  async (_, json) => {
    await AsyncStorage.setItem(STORAGE_KEY, json);
    const { queue } = await openQueue();

    const outcome = await queue.submit(createPricePayload());

    expect(outcome.status).toBe('sent');
    expect(await AsyncStorage.getItem(`${STORAGE_KEY}:unreadable`)).toBe(json);
  },
);

test('concurrent entries are all stored, in call order', async () => {
  const dishNames = Array.from({ length: 20 }, (_, index) => `Dish ${index}`);
  setDeviceConnected(false);
  const { queue } = await openQueue();

  await Promise.all(
    dishNames.map(dishName => queue.enqueue(createPricePayload({ dishName }))),
  );

  expect((await openQueue()).queue.getEntries()).toMatchObject(
    dishNames.map(dishName => ({ payload: { dishName } })),
  );
});
