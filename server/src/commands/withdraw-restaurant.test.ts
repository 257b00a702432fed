import { beforeEach, expect, test } from 'vitest';
import { Photo } from '../models/photo.js';
import { Restaurant } from '../models/restaurant.js';
import { TeamAction } from '../models/team-action.js';
import { useTestApp } from '../test/app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../test/factories.js';
import { createPhoto } from '../test/photo-factories.js';

const { request, dependencies } = useTestApp();

let author: Awaited<ReturnType<typeof createUser>>;
let restaurant: Restaurant;

beforeEach(async () => {
  author = await createUser();
  restaurant = await createRestaurant(await createCity(), {
    status: 'pending',
    createdBy: author.id,
  });
});

function withdrawRestaurant(user = author) {
  return request(user).delete(`/restaurants/${restaurant.id}`);
}

async function getOwnItems(path: string) {
  return (await request(author).get(path).expect(200)).body.items;
}

test('a withdrawn restaurant leaves its author’s recommendations', async () => {
  await request(author)
    .post('/recommendations')
    .send({ restaurantId: restaurant.id })
    .expect(201);

  await withdrawRestaurant().expect(204);

  expect(await getOwnItems('/me/recommendations')).toEqual([]);
});

test('its prices are deleted', async () => {
  await createPrice(restaurant, { userId: author.id });

  await withdrawRestaurant().expect(204);

  expect(await getOwnItems('/me/price-reports')).toEqual([]);
});

test('the Heat of its prices is revoked', async () => {
  await request(author)
    .post('/price-reports')
    .send({
      clientId: 'price',
      restaurantId: restaurant.id,
      dishName: 'Pozole',
      price: '9',
    })
    .expect(201);

  await withdrawRestaurant().expect(204);

  expect((await request(author).get('/me')).body.heat).toBe(0);
});

test('its photos are deleted', async () => {
  await createPhoto(restaurant, author, dependencies.mediaStorage);

  await withdrawRestaurant().expect(204);

  expect(await Photo.count({ where: { userId: author.id } })).toBe(0);
});

test('the team’s log keeps its entry about the restaurant', async () => {
  const { id } = await TeamAction.create({
    type: 'restaurant_edited',
    restaurantId: restaurant.id,
  });

  await withdrawRestaurant().expect(204);

  expect(await TeamAction.findByPk(id)).toMatchObject({ restaurantId: null });
});

test('another user receives a 404', async () => {
  await withdrawRestaurant(await createUser()).expect(404);

  expect(await Restaurant.findByPk(restaurant.id)).not.toBeNull();
});

test.each(['active', 'removed'] as const)(
  'a restaurant that is %s cannot be withdrawn',
  async status => {
    await restaurant.update({ status });

    const { body } = await withdrawRestaurant().expect(409);

    expect(body.code).toBe('restaurant_not_pending');
  },
);
