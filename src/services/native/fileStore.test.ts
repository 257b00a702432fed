import { Dirs } from 'react-native-file-access';
import { createTestServices, TEST_PHOTO } from '../../test/createTestServices';
import { createFileStore } from './fileStore';

const mockFileUris = new Set<string>();

// Like the native modules, cp and unlink reject for a missing file.
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '' },
  FileSystem: {
    exists: async (uri: string) => mockFileUris.has(uri),
    async cp(source: string, target: string) {
      if (!mockFileUris.has(source)) {
        throw new Error(`Failed to copy '${source}' to '${target}'.`);
      }
      mockFileUris.add(target);
    },
    async unlink(uri: string) {
      if (!mockFileUris.delete(uri)) {
        throw new Error(`Failed to unlink '${uri}'.`);
      }
    },
  },
}));

const fileStore = createFileStore(createTestServices().random);

beforeEach(() => {
  Dirs.DocumentDir = '/container-1/Documents';
  mockFileUris.clear();
  mockFileUris.add(TEST_PHOTO.uri);
});

test('a persisted photo outlives the temporary file', async () => {
  const photo = await fileStore.persistPhoto(TEST_PHOTO);
  mockFileUris.delete(TEST_PHOTO.uri);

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
  mockFileUris.clear();

  await expect(fileStore.deletePhoto(TEST_PHOTO)).resolves.toBeUndefined();
});

test('uploads a persisted photo from the new container after an app update', async () => {
  const photo = await fileStore.persistPhoto(TEST_PHOTO);
  const movedUri = photo.uri.replace('container-1', 'container-2');
  Dirs.DocumentDir = '/container-2/Documents';
  mockFileUris.clear();
  mockFileUris.add(movedUri);
  const append = jest.spyOn(FormData.prototype, 'append');

  await fileStore.createPhotoForm(photo);

  expect(append).toHaveBeenCalledWith('photo', {
    uri: movedUri,
    name: photo.fileName,
    type: 'image/jpeg',
  });
});

test('rejects to build a form for a missing file', async () => {
  mockFileUris.clear();

  await expect(fileStore.createPhotoForm(TEST_PHOTO)).rejects.toThrow(
    'photo.jpg does not exist',
  );
});
