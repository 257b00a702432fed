import { expect, test } from 'vitest';
import { mergeRestaurants } from '../../commands/merge-restaurants.js';
import { runInTransaction } from '../../database/connection.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { approveRestaurant, removeRestaurant } from './review-restaurant.js';

const { request } = useTestApp();

async function createPendingRestaurant() {
  const city = await createCity();
  const author = await createUser();
  const { id } = await createRestaurant(city, {
    status: 'pending',
    createdBy: author.id,
  });
  return { id, city, author };
}

function rejectRestaurant(id: string) {
  return runInTransaction(transaction =>
    removeRestaurant(id, 'other', transaction),
  );
}

test('a rejected restaurant is a 404 to a guest and to another user', async () => {
  const { id } = await createPendingRestaurant();

  await rejectRestaurant(id);

  await request().get(`/restaurants/${id}`).expect(404);
  await request(await createUser())
    .get(`/restaurants/${id}`)
    .expect(404);
});

test('its author gets the reason for the rejection', async () => {
  const { id, author } = await createPendingRestaurant();

  await rejectRestaurant(id);

  const { body } = await request(author).get(`/restaurants/${id}`).expect(200);
  expect(body).toMatchObject({ status: 'removed', removalReason: 'other' });
});

test('a pending restaurant that is merged is a 404 to a guest', async () => {
  const { id, city } = await createPendingRestaurant();
  const survivor = await createRestaurant(city);

  await runInTransaction(transaction =>
    mergeRestaurants(id, survivor.id, transaction),
  );

  await request().get(`/restaurants/${id}`).expect(404);
});

test('a rejected restaurant that is approved, then removed, keeps its page', async () => {
  const { id } = await createPendingRestaurant();
  await rejectRestaurant(id);
  await runInTransaction(transaction => approveRestaurant(id, transaction));

  await rejectRestaurant(id);

  await request().get(`/restaurants/${id}`).expect(200);
});
