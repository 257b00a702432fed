import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import type { City } from '../../models/city.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { parseOpeningHours } from '../opening-hours/parse-opening-hours.js';

const { request } = useTestApp();

let city: City;

beforeEach(async () => {
  city = await createCity();
});

describe('GET /restaurants/{id}', () => {
  test("returns the restaurant's details", async () => {
    const contacts = {
      phone: '+15125550142',
      website: 'https://donaluz.example',
      whatsapp: null,
      menuUrl: null,
    };
    const restaurant = await createRestaurant(city, contacts);

    const { body } = await request()
      .get(`/restaurants/${restaurant.id}`)
      .expect(200);

    expect(body).toMatchObject({
      ...contacts,
      name: 'Taquería Doña Luz',
      city: { id: city.id, currency: 'USD' },
      hours: null,
      shareUrl: `https://fairplate.example/places/${restaurant.id}`,
      meals: [],
      photos: [],
    });
  });

  test('lists drinks and sides after meals', async () => {
    const restaurant = await createRestaurant(city);
    await createPrice(restaurant, {
      dishName: 'Horchata',
      price: '2.00',
      isSideOrDrink: true,
    });
    await createPrice(restaurant, { dishName: 'Migas plate', price: '7.25' });

    const { body } = await request()
      .get(`/restaurants/${restaurant.id}`)
      .expect(200);

    expect(body).toMatchObject({
      meals: [
        { dishName: 'Migas plate', label: 'from_restaurant' },
        { dishName: 'Horchata' },
      ],
    });
  });

  test("returns today's status in the city's time zone", async () => {
    const restaurant = await createRestaurant(city, {
      hours: parseOpeningHours('Mo 18:00-02:00'),
    });
    setCurrentTime('2027-01-12T01:00:00-06:00');

    const { body } = await request()
      .get(`/restaurants/${restaurant.id}`)
      .expect(200);

    expect(body.hours).toMatchObject({
      isOpen: true,
      today: 2,
      nextChange: { time: '02:00', daysAhead: 0 },
    });
    expect(body.hours.days[0]).toEqual({
      weekday: 1,
      periods: [{ opens: '18:00', closes: '02:00' }],
    });
  });

  test('a pending restaurant is visible to its author only', async () => {
    const author = await createUser();
    const { id } = await createRestaurant(city, {
      status: 'pending',
      createdBy: author.id,
    });

    await request(author).get(`/restaurants/${id}`).expect(200);
    await request(await createUser())
      .get(`/restaurants/${id}`)
      .expect(404);
    await request().get(`/restaurants/${id}`).expect(404);
  });

  test('a removed restaurant returns its reason and no meals', async () => {
    const restaurant = await createRestaurant(city);
    await createPrice(restaurant);
    await restaurant.update({ status: 'removed', removalReason: 'closed' });

    const { body } = await request()
      .get(`/restaurants/${restaurant.id}`)
      .expect(200);

    expect(body).toMatchObject({
      status: 'removed',
      removalReason: 'closed',
      meals: [],
    });
  });

  test('an unknown id is a 404', async () => {
    const { body } = await request()
      .get(`/restaurants/${randomUUID()}`)
      .expect(404);

    expect(body.code).toBe('restaurant_not_found');
  });
});

describe('GET /restaurants', () => {
  async function listNames(
    parameters: object = {},
    viewer?: { token: string },
  ) {
    const { body } = await request(viewer)
      .get('/restaurants')
      .query({ cityId: city.id, ...parameters })
      .expect(200);
    return body.items.map((item: { name: string }) => item.name);
  }

  test("without a position, lists the city's listed restaurants by name", async () => {
    await createRestaurant(city, { name: 'Zócalo' });
    await createRestaurant(city, { name: 'Ávila' });
    await createRestaurant(city, { name: 'Closed', status: 'removed' });
    await createRestaurant(await createCity(), { name: 'Elsewhere' });

    expect(await listNames()).toEqual(['Ávila', 'Zócalo']);
  });

  test('with a position, lists the nearest first, whatever their city', async () => {
    await createRestaurant(city, { name: 'Far', lat: city.lat + 0.02 });
    await createRestaurant(await createCity(), {
      name: 'Near',
      lat: city.lat + 0.001,
    });

    expect(await listNames({ lat: city.lat, lng: city.lng })).toEqual([
      'Near',
      'Far',
    ]);
  });

  test('with a position, omits restaurants in another currency', async () => {
    await createRestaurant(city, { name: 'Far', lat: city.lat + 0.02 });

    await createRestaurant(await createCity({ currency: 'MXN' }), {
      name: 'Abroad',
    });

    expect(await listNames({ lat: city.lat, lng: city.lng })).toEqual(['Far']);
  });

  test('pages by 200', async () => {
    await Promise.all(
      Array.from({ length: 201 }, (_, index) =>
        createRestaurant(city, { name: `Stall ${1000 + index}` }),
      ),
    );

    const { body } = await request()
      .get('/restaurants')
      .query({ cityId: city.id });

    expect(body.items).toHaveLength(200);
    expect(await listNames({ cursor: body.nextCursor })).toEqual([
      'Stall 1200',
    ]);
  });

  test.each([{}, { query: 'cart' }])(
    'lists a pending restaurant for its author only, given %o',
    async parameters => {
      const author = await createUser();
      await createRestaurant(city, {
        name: 'New Cart',
        status: 'pending',
        createdBy: author.id,
        lat: null,
        lng: null,
      });

      expect(await listNames(parameters, author)).toEqual(['New Cart']);
      expect(await listNames(parameters, await createUser())).toEqual([]);
    },
  );

  test.each([
    ['bens', ['Ben’s Chicken']],
    [' CHICKEN ben', ['Ben’s Chicken']],
    ['chiken', ['Ben’s Chicken']],
    ['benschicken', ['Ben’s Chicken']],
    ['chic ken', ['Ben’s Chicken']],
    ['dau', ['Đậu Phụ']],
    ['%', []],
  ])('the query %j finds %j', async (query, expectedNames) => {
    await createRestaurant(city, { name: 'Ben’s Chicken' });
    await createRestaurant(city, { name: 'Đậu Phụ' });

    expect(await listNames({ query })).toEqual(expectedNames);
  });

  test('an unknown city is a 404', async () => {
    await request()
      .get('/restaurants')
      .query({ cityId: 'nowhere' })
      .expect(404);
  });
});
