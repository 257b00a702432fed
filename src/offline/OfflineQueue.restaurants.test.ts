import { setDeviceConnected } from '../api/connectivity';
import {
  createPricePayload,
  EXISTING_RESTAURANT,
  NEW_RESTAURANT,
} from '../test/factories/queue';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  type MockRequest,
} from '../test/mockApi';
import {
  advanceTime,
  getSentDishNames,
  POST_PRICE,
  setUpQueueTests,
} from '../test/queueHarness';

const { openQueue } = setUpQueueTests();

const POST_RESTAURANT = 'POST /restaurants';
const CORRECTED_RESTAURANT = { ...NEW_RESTAURANT, name: 'Cellar Dumplings' };
const correction = createPricePayload({ restaurant: CORRECTED_RESTAURANT });

beforeEach(() => mockApi({ [POST_RESTAURANT]: EXISTING_RESTAURANT }));

function getName({ body }: MockRequest): string {
  return (body as { name: string }).name;
}

async function queueTwoDishes() {
  const opened = await openQueue();
  setDeviceConnected(false);
  for (const dishName of ['Falafel wrap', 'Second']) {
    await opened.queue.enqueue(
      createPricePayload({ restaurant: NEW_RESTAURANT, dishName }),
    );
  }
  return opened;
}

test('a corrected name applies to every entry of the restaurant', async () => {
  const { queue, reconnect } = await queueTwoDishes();

  await queue.replace(queue.getEntries()[0]!, correction);
  await reconnect();

  expect(getRequests(POST_RESTAURANT).map(getName)).toEqual([
    'Cellar Dumplings',
    'Cellar Dumplings',
  ]);
});

test('a corrected name resends the entries that were rejected for the old one', async () => {
  const { queue, reconnect } = await queueTwoDishes();
  mockApi({
    [POST_RESTAURANT]: request =>
      getName(request) === NEW_RESTAURANT.name
        ? createErrorResponse(422, 'offensive_text')
        : EXISTING_RESTAURANT,
  });
  await reconnect();

  await queue.replace(queue.getEntries()[0]!, correction);
  await advanceTime();

  expect(getSentDishNames()).toEqual(['Falafel wrap', 'Second']);
});

test('a rejected correction does not change the other entries', async () => {
  const { queue, reconnect } = await queueTwoDishes();
  mockApi({ [POST_RESTAURANT]: createErrorResponse(422, 'offensive_text') });
  await reconnect();

  await queue.replace(queue.getEntries()[0]!, correction);

  expect(queue.getEntries()[1]?.payload).toMatchObject({
    restaurant: NEW_RESTAURANT,
  });
});

test('a restaurant stays editable after its price is rejected', async () => {
  const { queue } = await openQueue();
  mockApi({ [POST_PRICE]: createErrorResponse(422, 'offensive_text') });

  await queue.enqueue(createPricePayload({ restaurant: NEW_RESTAURANT }));
  await advanceTime();

  expect(queue.getEntries()).toMatchObject([
    { status: 'rejected', payload: { restaurant: NEW_RESTAURANT } },
  ]);
});

test('a recommendation is sent with the id of its new restaurant', async () => {
  const { queue } = await openQueue();
  mockApi({ 'POST /recommendations': {} });

  await queue.submit({ kind: 'recommendation', restaurant: NEW_RESTAURANT });

  expect(getRequests('POST /recommendations')).toMatchObject([
    { body: { restaurantId: EXISTING_RESTAURANT.id } },
  ]);
});
