import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { Block } from '../../models/block.js';
import { Photo } from '../../models/photo.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { usePhotoApp } from '../../test/photo-app.js';
import {
  createPhoto,
  setPhotoStatus,
  SIDEWAYS_HEIC,
} from '../../test/photo-factories.js';

const { request, mediaStorage, uploadPhoto, listFiles } = usePhotoApp();

type User = Awaited<ReturnType<typeof createUser>>;
let city: Awaited<ReturnType<typeof createCity>>;
let restaurant: Awaited<ReturnType<typeof createRestaurant>>;
let author: User;
let otherUser: User;

beforeEach(async () => {
  city = await createCity();
  restaurant = await createRestaurant(city);
  author = await createUser();
  otherUser = await createUser();
});

async function getRestaurant(viewer?: User) {
  return (
    await request(viewer).get(`/restaurants/${restaurant.id}`).expect(200)
  ).body;
}

async function createPhotos(
  count: number,
  status: 'pending' | 'approved' | 'rejected',
) {
  for (let index = 0; index < count; index++) {
    await createPhoto(restaurant, author, mediaStorage, { status });
  }
}

describe("a photo's time", () => {
  const createdAt = new Date('2027-01-05T21:14:07.123-06:00');

  beforeEach(async () => {
    const { id } = await createPhoto(restaurant, author, mediaStorage);
    await Photo.update({ createdAt }, { where: { id } });
  });

  test("is only the city's day to a guest and to another user", async () => {
    for (const viewer of [undefined, otherUser]) {
      const { photos } = await getRestaurant(viewer);

      expect(photos[0].createdAt).toBe('2027-01-05T00:00:00.000Z');
    }
  });

  test('is exact to its author', async () => {
    const { photos } = await getRestaurant(author);

    expect(photos[0].createdAt).toBe(createdAt.toISOString());
  });
});

describe('uploading', () => {
  test('a new photo is pending', async () => {
    const { body } = await uploadPhoto(author, restaurant, {
      category: 'front',
    }).expect(201);

    expect(body).toMatchObject({
      status: 'pending',
      category: 'front',
      url: `/media/${body.id}/full.jpg`,
    });
  });

  test('a photo is stored in two sizes', async () => {
    await uploadPhoto(author, restaurant, {
      category: 'front',
    }).expect(201);

    expect(listFiles()).toHaveLength(2);
  });

  test('a HEIC file named as a JPEG is identified by its content', async () => {
    const { body } = await uploadPhoto(
      author,
      restaurant,
      {},
      SIDEWAYS_HEIC,
    ).expect(201);

    const response = await request(author).get(body.url).expect(200);
    expect(response.body.subarray(0, 2).toString('hex')).toBe('ffd8');
  });

  test.each([
    ['a PDF', Buffer.from('%PDF-1.7 menu'), 'unsupported_image'],
    ['an empty file', Buffer.alloc(0), 'unsupported_image'],
    [
      'a file over 10 MB',
      Buffer.alloc(10 * 1024 * 1024 + 1),
      'photo_too_large',
    ],
  ])('%s is rejected and leaves nothing on disk', async (_, file, code) => {
    const { body } = await uploadPhoto(author, restaurant, {}, file).expect(
      422,
    );

    expect(body.code).toBe(code);
    expect(listFiles()).toEqual([]);
  });

  test('a retry returns the first photo', async () => {
    const first = await uploadPhoto(author, restaurant, {
      clientId: 'retry',
    }).expect(201);
    const retry = await uploadPhoto(author, restaurant, {
      clientId: 'retry',
    }).expect(201);

    expect(retry.body).toEqual(first.body);
  });

  test('a retry stores no further files', async () => {
    await uploadPhoto(author, restaurant, {
      clientId: 'retry',
    }).expect(201);
    await uploadPhoto(author, restaurant, {
      clientId: 'retry',
    }).expect(201);

    expect(listFiles()).toHaveLength(2);
  });

  test("a photo of another restaurant's meal is rejected", async () => {
    const { meal } = await createPrice(await createRestaurant(city));

    const { body } = await uploadPhoto(author, restaurant, {
      mealId: meal.id,
    }).expect(404);

    expect(body.code).toBe('meal_not_found');
  });

  test('a photo of an unknown restaurant leaves nothing on disk', async () => {
    await uploadPhoto(author, { id: randomUUID() }).expect(404);

    expect(listFiles()).toEqual([]);
  });
});

describe('the photo limit', () => {
  test('Acceptance check 5: a sixth photo is rejected with "Limit of 5 photos reached"', async () => {
    await createPhotos(3, 'approved');
    await createPhotos(2, 'pending');

    const { body } = await uploadPhoto(author, restaurant).expect(422);

    expect(body).toEqual({
      code: 'photo_limit_reached',
      message: 'Limit of 5 photos reached',
    });
  });

  test('Acceptance check 5: of ten concurrent uploads, five are stored', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => uploadPhoto(author, restaurant)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      ...Array(5).fill(201),
      ...Array(5).fill(422),
    ]);
    expect(await Photo.count()).toBe(5);
    expect(listFiles()).toHaveLength(10);
  });

  test('meal photos count', async () => {
    const { meal } = await createPrice(restaurant);
    await createPhotos(4, 'pending');
    await uploadPhoto(author, restaurant, { mealId: meal.id }).expect(201);

    await uploadPhoto(author, restaurant).expect(422);
  });

  test('rejected photos do not count', async () => {
    await createPhotos(5, 'rejected');

    expect((await getRestaurant(author)).isPhotoLimitReached).toBe(false);
    await uploadPhoto(author, restaurant).expect(201);
  });

  test('is reported once reached', async () => {
    await createPhotos(5, 'pending');

    expect((await getRestaurant(author)).isPhotoLimitReached).toBe(true);
  });

  test('applies per user', async () => {
    await createPhotos(5, 'pending');

    await uploadPhoto(otherUser, restaurant).expect(201);
  });

  test('applies per restaurant', async () => {
    await createPhotos(5, 'pending');

    await uploadPhoto(author, await createRestaurant(city)).expect(201);
  });
});

describe('visibility', () => {
  test.each(['pending', 'rejected'] as const)(
    'Acceptance check 6: a %s photo is listed for its owner only',
    async status => {
      const { id } = await createPhoto(restaurant, author, mediaStorage, {
        status,
      });

      expect(await getRestaurant()).toMatchObject({
        photos: [],
        thumbnailUrl: null,
      });
      expect(await getRestaurant(otherUser)).toMatchObject({
        photos: [],
        thumbnailUrl: null,
      });
      expect((await getRestaurant(author)).photos).toMatchObject([
        { id, status },
      ]);
    },
  );

  test.each(['pending', 'rejected'] as const)(
    "Acceptance check 6: a %s photo's URLs are readable by its owner only",
    async status => {
      const photo = await createPhoto(restaurant, author, mediaStorage, {
        status,
      });

      for (const url of [photo.url, photo.thumbnailUrl]) {
        await request()
          .get(url)
          .expect(404)
          .expect('Cache-Control', 'no-store');
        await request(otherUser).get(url).expect(404);
        await request(author)
          .get(url)
          .expect(200)
          .expect('Cache-Control', 'no-store');
      }
    },
  );

  test('an approved photo is listed for guests', async () => {
    const { id, thumbnailUrl } = await createPhoto(
      restaurant,
      author,
      mediaStorage,
    );

    expect(await getRestaurant()).toMatchObject({
      thumbnailUrl,
      photos: [{ id, author: { username: author.username } }],
    });
  });

  test('an approved photo is publicly cacheable', async () => {
    const { thumbnailUrl } = await createPhoto(
      restaurant,
      author,
      mediaStorage,
    );

    const { headers } = await request()
      .get(thumbnailUrl)
      .expect(200)
      .expect('Content-Type', 'image/jpeg');
    expect(headers['cache-control']).toContain('public, max-age=86400');
  });

  test('an approved photo supports conditional requests', async () => {
    const { thumbnailUrl } = await createPhoto(
      restaurant,
      author,
      mediaStorage,
    );

    const { headers } = await request()
      .get(thumbnailUrl)
      .expect(200)
      .expect('Content-Type', 'image/jpeg');

    await request()
      .get(thumbnailUrl)
      .set('If-None-Match', headers.etag!)
      .expect(304);
  });

  test('rejecting an approved photo hides it again', async () => {
    const photo = await createPhoto(restaurant, author, mediaStorage);

    await setPhotoStatus(photo.id, 'rejected', mediaStorage);

    expect(await getRestaurant()).toMatchObject({
      photos: [],
      thumbnailUrl: null,
    });
    await request().get(photo.url).expect(404);
  });

  test('an author is unnamed to a user whom they blocked', async () => {
    await createPhotos(1, 'approved');
    await Block.create({ blockerId: author.id, blockedId: otherUser.id });

    const { photos } = await getRestaurant(otherUser);

    expect(photos).toMatchObject([{ author: { username: 'a local' } }]);
  });

  test("a blocked user's photos are hidden from the blocker", async () => {
    await createPhoto(restaurant, author, mediaStorage);
    await Block.create({ blockerId: otherUser.id, blockedId: author.id });

    expect(await getRestaurant(otherUser)).toMatchObject({
      photos: [],
      thumbnailUrl: null,
    });
  });

  test('the order is own pending, the cover, other photos, menus, own rejected', async () => {
    const cover = await createPhoto(restaurant, otherUser, mediaStorage);
    const pending = await createPhoto(restaurant, author, mediaStorage, {
      status: 'pending',
    });
    const front = await createPhoto(restaurant, otherUser, mediaStorage, {
      category: 'front',
    });
    const menu = await createPhoto(restaurant, otherUser, mediaStorage, {
      category: 'menu',
    });
    const rejected = await createPhoto(restaurant, author, mediaStorage, {
      status: 'rejected',
    });

    const { photos } = await getRestaurant(author);

    expect(photos).toMatchObject(
      [pending, cover, front, menu, rejected].map(({ id }) => ({ id })),
    );
  });

  test('a media path that names no photo size is rejected', async () => {
    const { id } = await createPhoto(restaurant, author, mediaStorage);

    await request().get(`/media/${id}/..%2Foriginal.jpg`).expect(422);
  });
});

describe('deleting', () => {
  test('removes the photo from the restaurant', async () => {
    const photo = await createPhoto(restaurant, author, mediaStorage);

    await request(author).delete(`/photos/${photo.id}`).expect(204);

    expect(await getRestaurant(author)).toMatchObject({
      photos: [],
      thumbnailUrl: null,
    });
  });

  test('removes the files', async () => {
    const photo = await createPhoto(restaurant, author, mediaStorage);

    await request(author).delete(`/photos/${photo.id}`).expect(204);

    expect(listFiles()).toEqual([]);
  });

  test("another user's photo is rejected", async () => {
    const photo = await createPhoto(restaurant, author, mediaStorage);

    await request(otherUser).delete(`/photos/${photo.id}`).expect(404);

    expect(listFiles()).toHaveLength(2);
  });

  test("an account removes its user's files and no others", async () => {
    await createPhotos(2, 'approved');
    const otherPhoto = await createPhoto(restaurant, otherUser, mediaStorage);

    await request(author).delete('/me').expect(204);

    expect(listFiles()).toEqual(
      Array(2).fill(expect.stringContaining(otherPhoto.id)),
    );
    expect((await getRestaurant()).thumbnailUrl).toBe(otherPhoto.thumbnailUrl);
  });
});
