import { setDeviceConnected } from '../api/connectivity';
import { TEST_PHOTO } from '../test/createTestServices';
import { createPricePayload } from '../test/factories/queue';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
} from '../test/mockApi';
import {
  advanceTime,
  getSentDishNames,
  setUpQueueTests,
} from '../test/queueHarness';
import { getPhoto } from './queueEntries';

const { openQueue } = setUpQueueTests();

const POST_PHOTO = 'POST /restaurants/restaurant-1/photos';

beforeEach(() => mockApi({ [POST_PHOTO]: { id: 'photo-1' } }));

async function queuePhotoOffline() {
  const opened = await openQueue();
  setDeviceConnected(false);
  const clientId = await opened.queue.enqueue(
    createPricePayload({ photo: TEST_PHOTO }),
  );
  const storedPhoto = getPhoto(opened.queue.getEntries()[0]!.payload)!;
  return { ...opened, ...opened.services, clientId, storedPhoto };
}

test('a queued photo outlives its temporary file', async () => {
  const { fileStore, reconnect } = await queuePhotoOffline();
  await fileStore.deletePhoto(TEST_PHOTO);

  await reconnect();

  expect(getRequests(POST_PHOTO)).toHaveLength(1);
});

test('the copy is deleted after the upload', async () => {
  const { fileStore, storedPhoto, reconnect } = await queuePhotoOffline();

  await reconnect();

  expect(await fileStore.hasPhoto(storedPhoto)).toBe(false);
});

test('the copy is deleted with a discarded entry', async () => {
  const { queue, clientId, fileStore, storedPhoto } = await queuePhotoOffline();

  await queue.discard(clientId);

  expect(await fileStore.hasPhoto(storedPhoto)).toBe(false);
});

describe.each(['photo_missing', 'photo_limit_reached'] as const)(
  'after %s',
  errorCode => {
    async function sendUnusablePhoto() {
      const opened = await queuePhotoOffline();
      if (errorCode === 'photo_missing') {
        await opened.fileStore.deletePhoto(opened.storedPhoto);
      } else {
        mockApi({ [POST_PHOTO]: createErrorResponse(422, errorCode) });
      }
      await opened.reconnect();
      return opened;
    }

    test('the price is saved', async () => {
      await sendUnusablePhoto();

      expect(getSentDishNames()).toEqual(['Falafel wrap']);
    });

    test('the rejection is reported', async () => {
      const { onBackgroundRejection } = await sendUnusablePhoto();

      expect(onBackgroundRejection.mock.calls).toMatchObject([
        [{ errorCode, payload: { kind: 'mealPhoto' } }, expect.anything()],
      ]);
    });
  },
);

test('a failed upload is retried without sending the price again', async () => {
  const { reconnect } = await queuePhotoOffline();
  mockApi({ [POST_PHOTO]: NETWORK_ERROR });

  await reconnect();
  await reconnect();

  expect(getRequests(POST_PHOTO)).toHaveLength(2);
  expect(getSentDishNames()).toEqual(['Falafel wrap']);
});

test('a price does not wait behind an earlier photo that keeps failing', async () => {
  const { queue, reconnect } = await queuePhotoOffline();
  await queue.enqueue(createPricePayload({ dishName: 'Second' }));
  mockApi({ [POST_PHOTO]: NETWORK_ERROR });

  await reconnect();

  expect(getSentDishNames()).toEqual(['Falafel wrap', 'Second']);
});

test('Undo deletes the uploaded photo too', async () => {
  const { queue, clientId, reconnect } = await queuePhotoOffline();
  await reconnect();

  await queue.undo(clientId);
  await advanceTime();

  expect(getRequests('DELETE /photos/photo-1')).toHaveLength(1);
});

test('Undo during the upload deletes the photo once it has arrived', async () => {
  const { queue, clientId, reconnect } = await queuePhotoOffline();
  mockApi({
    [POST_PHOTO]: () =>
      new Promise(resolve => setTimeout(resolve, 100, { id: 'photo-1' })),
  });
  await reconnect();

  await queue.undo(clientId);
  await advanceTime(100);

  expect(getRequests('DELETE /photos/photo-1')).toHaveLength(1);
});

describe('a photo that a form retains', () => {
  async function sendRetainedPhoto() {
    const opened = await queuePhotoOffline();
    const original = opened.queue.getEntries()[0]!;
    const release = opened.queue.retainPhoto(original)!;
    await opened.reconnect();
    return { ...opened, original, release };
  }

  test('outlives its sent entry', async () => {
    const { fileStore, storedPhoto } = await sendRetainedPhoto();

    expect(await fileStore.hasPhoto(storedPhoto)).toBe(true);
  });

  test('is deleted on release', async () => {
    const { fileStore, storedPhoto, release } = await sendRetainedPhoto();

    release();

    expect(await fileStore.hasPhoto(storedPhoto)).toBe(false);
  });

  test('is kept on release while its entry is queued', async () => {
    const { queue, fileStore, storedPhoto } = await queuePhotoOffline();

    queue.retainPhoto(queue.getEntries()[0]!)!();

    expect(await fileStore.hasPhoto(storedPhoto)).toBe(true);
  });
});
