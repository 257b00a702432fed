import { beforeEach, expect, test } from 'vitest';
import { createUser } from '../../test/factories.js';
import { usePhotoApp } from '../../test/photo-app.js';
import { setPhotoStatus, SIDEWAYS_JPEG } from '../../test/photo-factories.js';

const { request, mediaStorage, listFiles } = usePhotoApp();

let user: Awaited<ReturnType<typeof createUser>>;

beforeEach(async () => {
  user = await createUser();
});

async function submitPhoto() {
  return (
    await request(user)
      .put('/me/photo')
      .attach('photo', SIDEWAYS_JPEG, 'me.jpg')
      .expect(200)
  ).body;
}

async function submitApprovedPhoto() {
  const photo = await submitPhoto();
  await setPhotoStatus(photo.id, 'approved', mediaStorage);
  return photo;
}

async function getPublicPhotoUrl() {
  return (await request().get(`/users/${user.id}`).expect(200)).body.photoUrl;
}

test('a submitted photo is shown to its owner only', async () => {
  const photo = await submitPhoto();

  await request(user).get('/me/photo').expect(200, { photo });
  expect(await getPublicPhotoUrl()).toBeNull();
  await request().get(photo.thumbnailUrl).expect(404);
});

test('the approved photo stays on the profile while the next is reviewed', async () => {
  const approved = await submitApprovedPhoto();

  await submitPhoto();

  expect(await getPublicPhotoUrl()).toBe(approved.thumbnailUrl);
});

test('approving a photo replaces the previous one', async () => {
  await submitApprovedPhoto();

  const photo = await submitApprovedPhoto();

  expect(await getPublicPhotoUrl()).toBe(photo.thumbnailUrl);
});

test("approving a photo deletes the previous one's files", async () => {
  await submitApprovedPhoto();

  const photo = await submitApprovedPhoto();

  expect(listFiles()).toEqual(Array(2).fill(expect.stringContaining(photo.id)));
});

test('concurrent submissions leave one pending photo', async () => {
  await Promise.all([submitPhoto(), submitPhoto(), submitPhoto()]);

  expect(listFiles()).toHaveLength(2);
});

test('rejecting the approved photo removes it from the profile', async () => {
  const photo = await submitApprovedPhoto();

  await setPhotoStatus(photo.id, 'rejected', mediaStorage);

  expect(await getPublicPhotoUrl()).toBeNull();
});

test('deleting a rejected replacement keeps the approved photo', async () => {
  const approved = await submitApprovedPhoto();
  const replacement = await submitPhoto();
  await setPhotoStatus(replacement.id, 'rejected', mediaStorage);

  await request(user).delete(`/photos/${replacement.id}`).expect(204);

  expect(await getPublicPhotoUrl()).toBe(approved.thumbnailUrl);
});

test('deleting removes the approved and the pending photo', async () => {
  await submitApprovedPhoto();
  await submitPhoto();

  await request(user).delete('/me/photo').expect(204);

  await request(user).get('/me/photo').expect(200, { photo: null });
  expect(await getPublicPhotoUrl()).toBeNull();
  expect(listFiles()).toEqual([]);
});
