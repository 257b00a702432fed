import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../database/connection.js';
import { ListItem } from '../models/list-item.js';
import { castVote } from '../modules/votes/votes.js';
import { useTestApp } from '../test/app.js';
import { createPrice, createUser } from '../test/factories.js';
import {
  createListedRestaurant,
  createVote,
  createVotes,
} from '../test/foodlist-factories.js';
import { createPhoto } from '../test/photo-factories.js';
import { createPriceClient, createScene } from '../test/price-client.js';
import { banUser, unbanUser } from './ban-user.js';
import { deleteAccount } from './delete-account.js';

const { request, dependencies } = useTestApp();
const { mediaStorage } = dependencies;
const { addPrice, postCorrection, listMeals } = createPriceClient(request);

const ban = (user: { id: string }) =>
  runInTransaction(transaction => banUser(user.id, transaction));
const liftBan = (user: { id: string }) =>
  runInTransaction(transaction => unbanUser(user.id, transaction));

describe('a user who contributed in every way', () => {
  /** Returns a function that reads everything public about a listed restaurant, and one that makes the contributions. */
  async function createFixture() {
    const { city, restaurant, list, item } = await createListedRestaurant();
    const user = await createUser();
    const { meal } = await createPrice(restaurant, { source: 'team' });
    const { meal: otherMeal } = await createPrice(restaurant, {
      dishName: 'Torta',
    });
    const paths = [
      `/restaurants/${restaurant.id}`,
      `/meals/${meal.id}`,
      `/foodlists/${list.id}`,
      `/nearby?cityId=${city.id}`,
      `/search?cityId=${city.id}&query=pad`,
    ];
    const readAll = () =>
      Promise.all(
        paths.map(async path => (await request().get(path).expect(200)).body),
      );

    async function contribute() {
      await addPrice(user, restaurant);
      await addPrice(user, restaurant, {
        dishName: meal.dishName,
        price: '3',
        isVegetarian: true,
      });
      await postCorrection(user, otherMeal, { type: 'not_meal' }).expect(201);
      await createVote(item, user, 1);
      await runInTransaction(transaction =>
        castVote(
          { ...item, listId: null, userId: user.id, value: 1 },
          transaction,
        ),
      );
      return createPhoto(restaurant, user, mediaStorage);
    }
    return { user, readAll, contribute };
  }

  test('leaves no trace once banned', async () => {
    const { user, readAll, contribute } = await createFixture();
    const before = await readAll();
    await contribute();
    await ban(user);
    expect(await readAll()).toEqual(before);
  });

  test('has everything restored once the ban is lifted', async () => {
    const { user, readAll, contribute } = await createFixture();
    await contribute();
    const before = await readAll();
    await ban(user);
    await liftBan(user);
    expect(await readAll()).toEqual(before);
  });

  test('has no readable photo once banned', async () => {
    const { user, contribute } = await createFixture();
    const photo = await contribute();
    await ban(user);
    await request().get(`/media/${photo.id}/full.jpg`).expect(404);
  });

  test('leaves no trace when the banned account is deleted', async () => {
    const { user, readAll, contribute } = await createFixture();
    const before = await readAll();
    await contribute();
    await ban(user);
    await runInTransaction(transaction =>
      deleteAccount(user.id, mediaStorage, transaction),
    );
    expect(await readAll()).toEqual(before);
  });
});

test('a report made during a ban verifies the price once the ban is lifted', async () => {
  const { restaurant, maya, theo } = await createScene();
  await addPrice(maya, restaurant);
  await ban(maya);
  await addPrice(theo, restaurant);
  await liftBan(maya);
  expect(await listMeals(restaurant)).toMatchObject([{ label: 'verified' }]);
});

test('a report that commits after the ban is withdrawn too', async () => {
  const { restaurant, maya } = await createScene();
  await ban(maya);
  await createPrice(restaurant, { userId: maya.id });
  expect(await listMeals(restaurant)).toEqual([]);
});

describe('a list item that five down-votes removed', () => {
  async function banOneVoter() {
    const { item } = await createListedRestaurant();
    const voter = await createUser();
    await createVotes(item, { count: 4, value: -1 });
    await createVote(item, voter, -1);
    await ban(voter);
    return voter;
  }

  test('returns when one of the voters is banned', async () => {
    await banOneVoter();
    expect(await ListItem.findAll()).toMatchObject([
      { removedAt: null, downvoteCount: 4 },
    ]);
  });

  test('is removed again when the ban is lifted', async () => {
    await liftBan(await banOneVoter());
    expect(await ListItem.findAll()).toMatchObject([
      { removedAt: expect.any(Date), downvoteCount: 5 },
    ]);
  });
});
