import { randomUUID } from 'node:crypto';
import type { City } from '../models/city.js';
import { refreshReferencePrices } from '../modules/prices/reference-prices.js';
import { getDateDaysAgo } from '../time.js';
import type { useTestApp } from './app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from './factories.js';

type Request = ReturnType<typeof useTestApp>['request'];
type SignedInUser = { token: string };
type Row = { id: string };

/** A restaurant, and two users whose accounts are a year old. */
export async function createScene() {
  const city = await createCity();
  return {
    city,
    restaurant: await createRestaurant(city),
    maya: await createUser({ username: 'maya' }),
    theo: await createUser({ username: 'theo' }),
  };
}

/** A user whose account is a day old. */
export function createNewUser() {
  return createUser({ createdAt: getDateDaysAgo(1) });
}

/** Adds a restaurant with one meal for each of `prices`. */
export async function createPricedRestaurants(city: City, prices: string[]) {
  for (const price of prices) {
    await createPrice(await createRestaurant(city), {
      dishName: 'Cheeseburger',
      price,
    });
  }
}

/** Gives `city` the reference price 10.00. */
export async function createReferencePrice(city: City) {
  await createPricedRestaurants(city, Array<string>(20).fill('10.00'));
  await refreshReferencePrices();
}

/** The API's price routes. By default a price is 8.50 for Pad Thai. */
export function createPriceClient(request: Request) {
  const postPrice = (user: SignedInUser, restaurant: Row, body: object = {}) =>
    request(user)
      .post('/price-reports')
      .send({
        clientId: randomUUID(),
        restaurantId: restaurant.id,
        dishName: 'Pad Thai',
        price: '8.50',
        ...body,
      });
  const listMeals = async (restaurant: Row, viewer?: SignedInUser) =>
    (await request(viewer).get(`/restaurants/${restaurant.id}`)).body.meals;

  return {
    postPrice,
    listMeals,
    /** Posts a price that must be accepted, and returns the result. */
    addPrice: async (user: SignedInUser, restaurant: Row, body?: object) =>
      (await postPrice(user, restaurant, body).expect(201)).body,
    postMenu: (user: SignedInUser, restaurant: Row, lines: object[]) =>
      request(user)
        .post('/price-reports/batch')
        .send({ clientId: randomUUID(), restaurantId: restaurant.id, lines }),
    postCorrection: (user: SignedInUser, meal: Row, body: object) =>
      request(user)
        .post(`/meals/${meal.id}/corrections`)
        .send({ clientId: randomUUID(), ...body }),
    undoPrice: (user: SignedInUser, report: Row) =>
      request(user).delete(`/price-reports/${report.id}`).expect(204),
    getHistory: async (meal: Row, viewer?: SignedInUser) =>
      (await request(viewer).get(`/meals/${meal.id}`)).body,
    /** The meal on `restaurant`'s card in the first page of Cheap eats. */
    async findCardMeal(
      restaurant: Row & { cityId: string },
      viewer?: SignedInUser,
      filters: object = {},
    ) {
      const { body } = await request(viewer)
        .get('/nearby/meals')
        .query({ cityId: restaurant.cityId, ...filters });
      return body.items.find(
        (item: { restaurant: Row }) => item.restaurant.id === restaurant.id,
      )?.meal;
    },
  };
}
