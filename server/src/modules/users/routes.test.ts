import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { createPhoto } from '../../test/photo-factories.js';
import { listBadges } from './badges.js';

const { request, dependencies } = useTestApp();

function listUsernames(page: { items: { username: string }[] }) {
  return page.items.map(user => user.username);
}

describe('PATCH /me', () => {
  it('changes the given fields and keeps the others', async () => {
    const city = await createCity();
    const user = await createUser({ username: 'maya', foodFriend: 'taco' });

    const { body } = await request(user)
      .patch('/me')
      .send({ cityId: city.id, mapsApp: 'google' });

    expect(body).toMatchObject({
      username: 'maya',
      foodFriend: 'taco',
      cityId: city.id,
      cityName: 'Austin',
      mapsApp: 'google',
    });
  });

  it('clears the food friend and the maps app with null', async () => {
    const user = await createUser({ foodFriend: 'taco', mapsApp: 'apple' });

    const { body } = await request(user)
      .patch('/me')
      .send({ foodFriend: null, mapsApp: null });

    expect(body).toMatchObject({ foodFriend: null, mapsApp: null });
  });

  it('does not change the role', async () => {
    const user = await createUser();

    await request(user).patch('/me').send({ role: 'team' }).expect(200);

    expect((await user.reload()).role).toBe('member');
  });

  it('rejects an unknown city', async () => {
    const { body } = await request(await createUser())
      .patch('/me')
      .send({ cityId: 'nowhere' })
      .expect(422);

    expect(body.code).toBe('city_not_found');
  });

  it('lets a user change the case of their own username', async () => {
    const user = await createUser({ username: 'maya' });

    expect(
      (await request(user).patch('/me').send({ username: 'Maya' })).body
        .username,
    ).toBe('Maya');
  });

  it('lets a user keep a username that no user could choose', async () => {
    const user = await createUser({ username: 'fairplate_team' });

    await request(user)
      .patch('/me')
      .send({ username: 'fairplate_team', foodFriend: 'taco' })
      .expect(200);
  });

  it.each([
    ['ab', 'invalid_input'],
    ['a'.repeat(21), 'invalid_input'],
    ['two words', 'invalid_input'],
    ['mаya', 'invalid_input'],
    ['THEO', 'username_taken'],
    ['Fair.Plate_1', 'username_not_allowed'],
    ['a_local', 'username_not_allowed'],
    ['___', 'username_not_allowed'],
    ['shit_eater', 'username_not_allowed'],
  ])('rejects the username %j with %s', async (username, code) => {
    await createUser({ username: 'theo' });

    const { body } = await request(await createUser())
      .patch('/me')
      .send({ username })
      .expect(422);

    expect(body).toMatchObject({
      code,
      fieldErrors: { username: expect.any(String) },
    });
  });
});

describe('GET /username-status', () => {
  it.each([
    ['shiitake_fan', 'available'],
    ['Theo', 'taken'],
    ['admin', 'not_allowed'],
    ['official_team', 'not_allowed'],
    ['The.Support.Team', 'not_allowed'],
    ['adm1n_2', 'not_allowed'],
    ['moderator_maya', 'not_allowed'],
    ['team_taco', 'available'],
    ['Dick_Jones', 'available'],
  ])('reports %s as %s', async (username, status) => {
    await createUser({ username: 'theo' });

    expect(
      (await request().get('/username-status').query({ username })).body,
    ).toEqual({ status });
  });
});

describe('GET /users/{id}', () => {
  it('shows a guest the public fields only', async () => {
    const user = await createUser({ username: 'maya', mapsApp: 'apple' });

    const { body } = await request().get(`/users/${user.id}`);

    expect(Object.keys(body).sort()).toEqual([
      'badges',
      'cityName',
      'contributions',
      'followerCount',
      'followingCount',
      'foodFriend',
      'heat',
      'id',
      'isFollowing',
      'photoUrl',
      'username',
    ]);
  });

  it('responds with 404 for an unknown user', async () => {
    await request().get(`/users/${randomUUID()}`).expect(404);
  });
});

describe('Heat and badges', () => {
  async function getProfile(user: { token: string }) {
    return (await request(user).get('/me')).body;
  }

  it('awards 4 for a new price that is then verified', async () => {
    const restaurant = await createRestaurant(await createCity());
    const [spotter, checker] = [await createUser(), await createUser()];
    await createPrice(restaurant, { userId: spotter.id });
    await createPrice(restaurant, { userId: checker.id });

    expect((await getProfile(spotter)).heat).toBe(4);
  });

  it('awards 2 for a confirmation', async () => {
    const restaurant = await createRestaurant(await createCity());
    const [spotter, checker] = [await createUser(), await createUser()];
    await createPrice(restaurant, { userId: spotter.id });
    await createPrice(restaurant, { userId: checker.id });

    expect((await getProfile(checker)).heat).toBe(2);
  });

  it('awards 2 for an approved photo', async () => {
    const restaurant = await createRestaurant(await createCity());
    const user = await createUser();
    await createPhoto(restaurant, user, dependencies.mediaStorage);

    expect((await getProfile(user)).heat).toBe(2);
  });

  it('awards nothing for a pending photo', async () => {
    const restaurant = await createRestaurant(await createCity());
    const user = await createUser();

    await createPhoto(restaurant, user, dependencies.mediaStorage, {
      status: 'pending',
    });

    expect((await getProfile(user)).heat).toBe(0);
  });

  it('awards 5 for an approved restaurant', async () => {
    const city = await createCity();
    const user = await createUser();
    await createRestaurant(city, { createdBy: user.id });

    expect((await getProfile(user)).heat).toBe(5);
  });

  it('awards nothing for a pending restaurant', async () => {
    const city = await createCity();
    const user = await createUser();

    await createRestaurant(city, { createdBy: user.id, status: 'pending' });

    expect((await getProfile(user)).heat).toBe(0);
  });

  it('counts a confirmation from a menu scan toward every badge', async () => {
    const restaurant = await createRestaurant(await createCity());
    const user = await createUser();
    await createPrice(restaurant, { userId: (await createUser()).id });
    await createPrice(restaurant, { userId: user.id, source: 'menu_scan' });

    expect((await getProfile(user)).badges).toEqual([
      { id: 'first_spot', progress: 1, goal: 1, isEarned: true },
      { id: 'price_checker', progress: 1, goal: 10, isEarned: false },
      { id: 'menu_reader', progress: 1, goal: 1, isEarned: true },
      { id: 'local_legend', progress: 2, goal: 250, isEarned: false },
    ]);
  });

  it.each([
    ['first_spot', 'priceCount', 1],
    ['price_checker', 'confirmationCount', 10],
    ['menu_reader', 'menuLineCount', 1],
    ['local_legend', 'heat', 250],
  ])('awards %s when %s reaches %i', (id, measure, goal) => {
    const listEarnedIds = (value: number) =>
      listBadges({
        heat: 0,
        priceCount: 0,
        confirmationCount: 0,
        menuLineCount: 0,
        photoCount: 0,
        recommendationCount: 0,
        [measure]: value,
      })
        .filter(badge => badge.isEarned)
        .map(badge => badge.id);

    expect([
      listEarnedIds(goal - 1),
      listEarnedIds(goal),
      listEarnedIds(goal + 1),
    ]).toEqual([[], [id], [id]]);
  });
});

describe('follows', () => {
  it('counts a repeated follow once, on both profiles', async () => {
    const [maya, theo] = [await createUser(), await createUser()];

    await request(maya).put(`/users/${theo.id}/follow`).expect(204);
    await request(maya).put(`/users/${theo.id}/follow`).expect(204);

    expect((await request(maya).get(`/users/${theo.id}`)).body).toMatchObject({
      followerCount: 1,
      isFollowing: true,
    });
    expect((await request(maya).get('/me')).body).toMatchObject({
      followerCount: 0,
      followingCount: 1,
    });
  });

  it('removes the follower on unfollow', async () => {
    const [maya, theo] = [await createUser(), await createUser()];
    await request(maya).put(`/users/${theo.id}/follow`);

    await request(maya).delete(`/users/${theo.id}/follow`).expect(204);

    expect(
      (await request().get(`/users/${theo.id}/followers`)).body.items,
    ).toEqual([]);
  });

  it('rejects to follow oneself', async () => {
    const user = await createUser();

    expect(
      (await request(user).put(`/users/${user.id}/follow`)).body.code,
    ).toBe('own_account');
  });

  it('pages through the followed users by username', async () => {
    const user = await createUser();
    const usernames = Array.from(
      { length: 22 },
      (_, index) => `${index % 2 ? 'L' : 'l'}ocal${10 + index}`,
    );
    for (const username of usernames.toReversed()) {
      await request(user).put(
        `/users/${(await createUser({ username })).id}/follow`,
      );
    }

    const first = (await request().get(`/users/${user.id}/following`)).body;
    const second = (
      await request()
        .get(`/users/${user.id}/following`)
        .query({ cursor: first.nextCursor })
    ).body;

    expect([...listUsernames(first), ...listUsernames(second)]).toEqual(
      usernames,
    );
    expect(second.nextCursor).toBeNull();
  });
});
