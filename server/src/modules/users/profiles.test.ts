import { describe, expect, it } from 'vitest';
import { banUser, unbanUser } from '../../commands/ban-user.js';
import { runInTransaction, sequelize } from '../../database/connection.js';
import { Follow } from '../../models/follow.js';
import { User } from '../../models/user.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { createPhoto } from '../../test/photo-factories.js';
import { countRowsRead } from '../../test/rows-read.js';
import { getProfileRow } from './queries.js';

const { request, dependencies } = useTestApp();

type SignedInUser = Awaited<ReturnType<typeof createUser>>;

async function createFollowedUser() {
  const [user, follower] = [await createUser(), await createUser()];
  await request(follower).put(`/users/${user.id}/follow`).expect(204);
  return { user, follower };
}

async function getProfile(user: SignedInUser, viewer?: SignedInUser) {
  return (await request(viewer).get(`/users/${user.id}`).expect(200)).body;
}

function recommendRestaurant(user: SignedInUser, restaurant: { id: string }) {
  return request(user)
    .post('/recommendations')
    .send({ restaurantId: restaurant.id })
    .expect(201);
}

/** Follower `index` follows one second after follower `index - 1`. */
async function addFollowers(user: SignedInUser, count: number) {
  const followers = await User.bulkCreate(
    Array.from({ length: count }, (_, index) => ({
      username: `follower${index}`,
    })),
  );
  await Follow.bulkCreate(
    followers.map((follower, index) => ({
      followerId: follower.id,
      targetType: 'user',
      targetId: user.id,
      createdAt: new Date(index * 1000),
    })),
  );
}

describe('followerCount', () => {
  const ban = (user: SignedInUser) =>
    runInTransaction(transaction => banUser(user.id, transaction));

  it.each<
    [
      string,
      (follower: SignedInUser, user: SignedInUser) => PromiseLike<unknown>,
    ]
  >([
    [
      'an unfollow',
      (follower, user) => request(follower).delete(`/users/${user.id}/follow`),
    ],
    [
      'a block',
      (follower, user) => request(user).put(`/users/${follower.id}/block`),
    ],
    ['a deletion', follower => request(follower).delete('/me')],
    ['a ban', ban],
    ['a repeated ban', follower => ban(follower).then(() => ban(follower))],
  ])('drops by one after %s', async (_name, removeFollower) => {
    const { user, follower } = await createFollowedUser();

    await removeFollower(follower, user);

    expect((await getProfile(user)).followerCount).toBe(0);
  });

  it('includes a follower again when their ban is lifted', async () => {
    const { user, follower } = await createFollowedUser();
    await ban(follower);

    await runInTransaction(transaction => unbanUser(follower.id, transaction));

    expect((await getProfile(user)).followerCount).toBe(1);
  });

  it('omits a follower whom the viewer blocked', async () => {
    const { user, follower } = await createFollowedUser();
    const viewer = await createUser();

    await request(viewer).put(`/users/${follower.id}/block`);

    expect((await getProfile(user, viewer)).followerCount).toBe(0);
  });

  it("is read without the user's followers", async () => {
    const { user, follower } = await createFollowedUser();
    await request(user).put(`/users/${follower.id}/follow`);
    await addFollowers(user, 2000);
    await sequelize.query('ANALYZE follows, users');

    const rowCount = await countRowsRead(
      dependencies.config.databaseUrl,
      'follows',
      () => getProfileRow(user.id, null),
    );

    expect(rowCount).toBeLessThan(10);
  });
});

it('pages through followers, newest first', async () => {
  const user = await createUser();
  await addFollowers(user, 22);
  const path = `/users/${user.id}/followers`;
  const { nextCursor } = (await request().get(path)).body;

  const { body } = await request().get(path).query({ cursor: nextCursor });

  expect(body).toMatchObject({
    items: [{ username: 'follower1' }, { username: 'follower0' }],
    nextCursor: null,
  });
});

it("counts a user's contributions", async () => {
  const user = await createUser();
  const restaurant = await createRestaurant(await createCity());
  await createPrice(restaurant, { userId: (await createUser()).id });
  await createPrice(restaurant, { userId: user.id });
  await createPrice(restaurant, { userId: user.id, dishName: 'Pozole' });
  await createPhoto(restaurant, user, dependencies.mediaStorage);
  await recommendRestaurant(user, restaurant);

  expect((await getProfile(user)).contributions).toEqual({
    priceCount: 2,
    confirmationCount: 1,
    photoCount: 1,
    recommendationCount: 1,
  });
});

describe('GET /users/{id}/recommendations', () => {
  it('lists restaurants by name, not by time', async () => {
    const [user, city] = [await createUser(), await createCity()];
    for (const name of ['Mimi', 'Zaza', 'Abba']) {
      await recommendRestaurant(user, await createRestaurant(city, { name }));
    }

    const { body } = await request().get(`/users/${user.id}/recommendations`);

    expect(body.items).toMatchObject(
      ['Abba', 'Mimi', 'Zaza'].map(name => ({ name, cityName: 'Austin' })),
    );
  });

  it('omits a pending restaurant', async () => {
    const user = await createUser();
    await recommendRestaurant(
      user,
      await createRestaurant(await createCity(), {
        status: 'pending',
        createdBy: user.id,
      }),
    );

    const { body } = await request().get(`/users/${user.id}/recommendations`);

    expect(body.items).toEqual([]);
  });

  it('responds with 404 to a user whom they blocked', async () => {
    const [user, blocked] = [await createUser(), await createUser()];
    await request(user).put(`/users/${blocked.id}/block`);

    await request(blocked).get(`/users/${user.id}/recommendations`).expect(404);
  });
});
