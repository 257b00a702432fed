import { expect, test } from 'vitest';
import { mergeRestaurants } from '../../commands/merge-restaurants.js';
import { runInTransaction } from '../../database/connection.js';
import { waitForBlockedQueries } from '../../test/database.js';
import {
  createCity,
  createUser,
  createRestaurant,
} from '../../test/factories.js';
import { usePhotoApp } from '../../test/photo-app.js';
import { createPhoto, setPhotoStatus } from '../../test/photo-factories.js';

const { request, mediaStorage } = usePhotoApp();

type User = Awaited<ReturnType<typeof createUser>>;

test.each([
  [
    'deleted',
    (id: string, author: User) =>
      request(author).delete(`/photos/${id}`).expect(204),
  ],
  ['rejected', (id: string) => setPhotoStatus(id, 'rejected', mediaStorage)],
])(
  'a photo that is %s during a merge is not the cover of the surviving restaurant',
  async (_outcome, removePhoto) => {
    const city = await createCity();
    const [duplicate, survivor] = [
      await createRestaurant(city),
      await createRestaurant(city),
    ];
    const author = await createUser();
    const photo = await createPhoto(duplicate, author, mediaStorage);

    const { removal } = await runInTransaction(async transaction => {
      await mergeRestaurants(duplicate.id, survivor.id, transaction);
      const removal = Promise.resolve(removePhoto(photo.id, author));
      await waitForBlockedQueries(1);
      return { removal };
    });
    await removal;

    const { body } = await request().get(`/restaurants/${survivor.id}`);
    expect(body.thumbnailUrl).toBeNull();
  },
);
