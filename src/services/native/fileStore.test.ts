import { nativeModules } from '../../test/nativeModules';
import { Dirs } from 'react-native-file-access';
import { setDeviceConnected } from '../../api/connectivity';
import { createTestServices, TEST_PHOTO } from '../../test/createTestServices';
import { createPricePayload } from '../../test/factories/queue';
import { getRequests, mockApi } from '../../test/mockApi';
import { setUpQueueTests } from '../../test/queueHarness';
import { createFileStore } from './fileStore';

const fileUris = new Set<string>();

// Like the native modules, cp and unlink reject for a missing file.
const native = nativeModules.FileAccess;
native.exists.mockImplementation(async uri => fileUris.has(uri));
native.cp.mockImplementation(async (source, target) => {
  if (!fileUris.has(source)) {
    throw new Error(`Failed to copy '${source}' to '${target}'.`);
  }
  fileUris.add(target);
});
native.unlink.mockImplementation(async uri => {
  if (!fileUris.delete(uri)) {
    throw new Error(`Failed to unlink '${uri}'.`);
  }
});

const fileStore = createFileStore(createTestServices().random);

beforeEach(() => {
  Dirs.DocumentDir = '/container-1/Documents';
  fileUris.clear();
  fileUris.add(TEST_PHOTO.uri);
});

test('a persisted photo outlives the temporary file', async () => {
  const photo = await fileStore.persistPhoto(TEST_PHOTO);
  fileUris.delete(TEST_PHOTO.uri);

  expect(await fileStore.hasPhoto(photo)).toBe(true);
  expect(await fileStore.hasPhoto(TEST_PHOTO)).toBe(false);
});

test('deleting one copy of a photo keeps another', async () => {
  const firstCopy = await fileStore.persistPhoto(TEST_PHOTO);
  const secondCopy = await fileStore.persistPhoto(TEST_PHOTO);

  await fileStore.deletePhoto(firstCopy);

  expect(await fileStore.hasPhoto(firstCopy)).toBe(false);
  expect(await fileStore.hasPhoto(secondCopy)).toBe(true);
});

test('deleting a missing photo succeeds', async () => {
  fileUris.clear();

  await expect(fileStore.deletePhoto(TEST_PHOTO)).resolves.toBeUndefined();
});

test('uploads a persisted photo from the new container after an app update', async () => {
  const photo = await fileStore.persistPhoto(TEST_PHOTO);
  const movedUri = photo.uri.replace('container-1', 'container-2');
  Dirs.DocumentDir = '/container-2/Documents';
  fileUris.clear();
  fileUris.add(movedUri);
  const append = jest.spyOn(FormData.prototype, 'append');

  await fileStore.createPhotoForm(photo);

  expect(append).toHaveBeenCalledWith('photo', {
    uri: movedUri,
    name: photo.fileName,
    type: 'image/jpeg',
  });
});

test('createPhotoForm rejects for a missing file', async () => {
  fileUris.clear();

  await expect(fileStore.createPhotoForm(TEST_PHOTO)).rejects.toThrow(
    'photo.jpg does not exist',
  );
});

describe('after a restart with a queued photo', () => {
  const POST_PHOTO = 'POST /restaurants/restaurant-1/photos';
  const { openQueue } = setUpQueueTests();
  function openWithFileStore() {
    const services = createTestServices();
    Object.assign(services.fileStore, fileStore);
    return openQueue('user-1', services);
  }

  beforeEach(async () => {
    mockApi({ [POST_PHOTO]: { id: 'photo-1' } });
    const { queue } = await openWithFileStore();
    setDeviceConnected(false);
    await queue.enqueue(createPricePayload({ photo: TEST_PHOTO }));
    queue.close();
    // The system clears temporary files between launches.
    fileUris.delete(TEST_PHOTO.uri);
    setDeviceConnected(true);
  });

  test('the photo is uploaded', async () => {
    await openWithFileStore();

    expect(getRequests(POST_PHOTO)).toHaveLength(1);
  });

  test('no file remains after the upload', async () => {
    await openWithFileStore();

    expect([...fileUris]).toEqual([]);
  });
});
