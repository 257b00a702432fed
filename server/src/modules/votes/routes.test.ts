import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Vote } from '../../models/vote.js';
import { useTestApp } from '../../test/app.js';
import { expectDerivedDataToMatchSources } from '../../test/consistency.js';
import { createUser, createRestaurant } from '../../test/factories.js';
import { unpublishFoodlist } from '../../test/foodlist-edits.js';
import {
  createListedRestaurant,
  createPublishedList,
  createVote,
} from '../../test/foodlist-factories.js';
import { getDateDaysAgo } from '../../time.js';

const { request } = useTestApp();

async function setUpVoting() {
  const listed = await createListedRestaurant();
  const user = await createUser();
  const path = `/foodlists/${listed.list.id}/items/${listed.restaurant.id}/vote`;
  return {
    ...listed,
    user,
    path,
    sendVote: (body: object, voter = user) =>
      request(voter)
        .put(path)
        .send({ clientId: randomUUID(), ...body }),
    getItem: async () =>
      (await request(user).get(`/foodlists/${listed.list.id}`)).body.items[0],
  };
}

describe('PUT /foodlists/{id}/items/{restaurantId}/vote', () => {
  it('returns the new count', async () => {
    const { sendVote, item } = await setUpVoting();

    const response = await sendVote({ value: 1 }).expect(200);

    expect(response.body).toEqual({
      ...item,
      netVotes: 1,
      myVote: 1,
      isRemoved: false,
    });
  });

  it('stores the vote', async () => {
    const { sendVote, getItem } = await setUpVoting();

    await sendVote({ value: 1 }).expect(200);

    expect(await getItem()).toMatchObject({ netVotes: 1, myVote: 1 });
  });

  it.each([
    [[1, 1], 1],
    [[1, -1], -1],
    [[-1, 0], 0],
    [[1, 0, 1], 1],
  ])(
    'keeps one vote per user after the values %j',
    async (values, expected) => {
      const { sendVote, getItem } = await setUpVoting();

      for (const value of values) {
        await sendVote({ value }).expect(200);
      }

      expect(await getItem()).toMatchObject({
        netVotes: expected,
        myVote: expected,
      });
      expect(await Vote.count()).toBe(1);
    },
  );

  it('ignores a retry that arrives after a later vote', async () => {
    const { sendVote, getItem } = await setUpVoting();
    await sendVote({ clientId: 'first', value: 1 });
    await sendVote({ clientId: 'second', value: -1 });

    await sendVote({ clientId: 'first', value: 1 }).expect(200);

    expect(await getItem()).toMatchObject({ netVotes: -1, myVote: -1 });
  });

  it.each([-1, 0])(
    'keeps the later tap %i when an earlier tap arrives after it',
    async value => {
      const { sendVote } = await setUpVoting();
      await sendVote({ value, votedAt: getDateDaysAgo(1) });

      const response = await sendVote({ value: 1, votedAt: getDateDaysAgo(2) });

      expect(response.body).toMatchObject({ netVotes: value, myVote: value });
    },
  );

  it('lets a vote replace one from a phone whose clock is ahead', async () => {
    const { sendVote } = await setUpVoting();
    await sendVote({ value: 1, votedAt: getDateDaysAgo(-30) });

    expect((await sendVote({ value: -1 })).body.myVote).toBe(-1);
  });

  it('keeps the counts consistent under concurrent votes', async () => {
    const { sendVote, getItem } = await setUpVoting();
    const users = await Promise.all(
      Array.from({ length: 8 }, () =>
        createUser({ createdAt: getDateDaysAgo(1) }),
      ),
    );

    await Promise.all(
      users.flatMap(user =>
        [1, -1, 0, 1].map(value => sendVote({ value }, user).expect(200)),
      ),
    );

    expect((await getItem()).netVotes).toBe(await Vote.sum('value'));
    await expectDerivedDataToMatchSources();
  });

  it('counts a user once in Local favourites, however many lists they vote on', async () => {
    const { sendVote, city, restaurant, user } = await setUpVoting();
    const otherList = await createPublishedList(city, [restaurant]);
    await createVote(
      { listId: otherList.id, restaurantId: restaurant.id },
      user,
      1,
    );
    await sendVote({ value: 1 });

    const response = await request()
      .get('/nearby/restaurants')
      .query({ cityId: city.id });

    expect(response.body.items).toMatchObject([
      { restaurant: { id: restaurant.id, netVotes: 1 } },
    ]);
  });

  it('rejects a guest', async () => {
    const { path } = await setUpVoting();

    await request().put(path).send({ clientId: 'a', value: 1 }).expect(401);
  });

  it.each([2, 0.5, '1', null])('rejects the value %j', async value => {
    const { sendVote } = await setUpVoting();

    expect(
      (await sendVote({ value }).expect(422)).body.fieldErrors,
    ).toHaveProperty('value');
  });

  it('stores nothing for a restaurant that is not on the list', async () => {
    const { city, list, user } = await setUpVoting();
    const other = await createRestaurant(city);

    const response = await request(user)
      .put(`/foodlists/${list.id}/items/${other.id}/vote`)
      .send({ clientId: 'a', value: 1 });

    expect(response.body.code).toBe('list_item_not_found');
    expect(await Vote.count()).toBe(0);
  });

  it('responds with 404 for an unknown list', async () => {
    const { restaurant, user } = await setUpVoting();

    await request(user)
      .put(`/foodlists/${randomUUID()}/items/${restaurant.id}/vote`)
      .send({ clientId: 'a', value: 1 })
      .expect(404);
  });

  it('responds with 404 for an unpublished list', async () => {
    const { sendVote, list } = await setUpVoting();
    await unpublishFoodlist(list.id);

    await sendVote({ value: 1 }).expect(404);
  });
});
