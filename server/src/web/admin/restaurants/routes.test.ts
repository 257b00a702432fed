import { describe, expect, test } from 'vitest';
import { Meal } from '../../../models/meal.js';
import { expectDerivedDataToMatchSources } from '../../../test/consistency.js';
import { readNotice, useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../../test/factories.js';
import {
  createListedRestaurant,
  createVote,
} from '../../../test/foodlist-factories.js';
import { createPhoto } from '../../../test/photo-factories.js';
import { CONSOLE_PAGE_SIZE } from '../paging.js';

const { request, dependencies, signInAsTeam } = useConsoleApp();

const DETAILS = {
  name: 'Casa Luz',
  category: 'mexican',
  position: '30.27, -97.74',
};
const UNLOCATED = { status: 'pending', lat: null, lng: null } as const;

async function createFixture(attributes = {}) {
  const city = await createCity();
  const restaurant = await createRestaurant(city, attributes);
  return {
    city,
    restaurant,
    path: `/restaurants/${restaurant.id}`,
    browser: await signInAsTeam(),
  };
}

describe('review', () => {
  test('a restaurant with no coordinates cannot be approved', async () => {
    const { path, browser } = await createFixture(UNLOCATED);
    expect(readNotice(await browser.post(`${path}/approve`))).toBe(
      'A listed restaurant needs coordinates.',
    );
    await request().get(path).expect(404);
  });

  test('setting coordinates and approving shows it to guests', async () => {
    const { path, browser } = await createFixture(UNLOCATED);
    await browser.post(path, { ...DETAILS, intent: 'approve' }).expect(303);
    expect((await request().get(path)).body).toMatchObject({
      status: 'active',
      lat: 30.27,
      lng: -97.74,
    });
  });

  test('a removed restaurant leaves the city’s results', async () => {
    const { city, path, browser } = await createFixture();
    await browser.post(`${path}/remove`, { reason: 'chain' });
    expect(
      (await request().get('/restaurants').query({ cityId: city.id })).body
        .items,
    ).toEqual([]);
  });

  test('the queue hints at a similar name nearby', async () => {
    const { city, browser } = await createFixture();
    await createRestaurant(city, {
      name: 'Dona Luz Taqueria',
      status: 'pending',
    });
    expect((await browser.get('/pending-restaurants')).text).toMatch(
      /Similar to <a.*>Taquería Doña Luz/,
    );
  });

  test('the queue pages, oldest first', async () => {
    const { city, browser } = await createFixture({
      name: 'Newest',
      status: 'pending',
    });
    for (let index = 0; index < CONSOLE_PAGE_SIZE; index++) {
      await createRestaurant(city, {
        status: 'pending',
        createdAt: new Date(index),
      });
    }
    expect((await browser.get('/pending-restaurants')).text).not.toContain(
      'Newest',
    );
    expect((await browser.get('/pending-restaurants?page=2')).text).toContain(
      'Newest',
    );
  });

  test('a user’s markup renders as text', async () => {
    const { path, browser } = await createFixture({
      name: '"><img src=x>',
      address: '<img src=x>',
      status: 'pending',
    });
    for (const pagePath of [
      '/pending-restaurants',
      '/restaurants',
      path,
      `${path}/prices`,
      `${path}/merge`,
    ]) {
      const { text } = await browser.get(pagePath);
      expect(text).toContain('&lt;img src=x&gt;');
      expect(text).not.toContain('<img src=x>');
    }
  });
});

describe('editing', () => {
  test.each([
    [{ phone: '(512) 555-0142' }, { phone: '+15125550142' }],
    [
      { website: ' example.com/menu ' },
      { website: 'https://example.com/menu' },
    ],
    [{ position: '30.28° N, 97.75° W' }, { lat: 30.28, lng: -97.75 }],
    [{ hours: 'Mo 11:00-12:00' }, { hours: { weeklyIntervals: [[660, 720]] } }],
    [{ address: ' ' }, { address: '' }],
  ])('%j is stored as %j', async (fields, expected) => {
    const { restaurant, path, browser } = await createFixture();
    await browser.post(path, { ...DETAILS, ...fields }).expect(303);
    expect(await restaurant.reload()).toMatchObject(expected);
  });

  test.each([
    [{ website: 'javascript:alert(1)' }, 'Enter a web address'],
    [{ hours: 'lunchtime' }, 'Give days with opening and closing times'],
    [{ phone: '555' }, 'Enter a full phone number'],
    [{ position: '-97.74, 30.27' }, 'Enter latitude and longitude'],
    [{ position: '' }, 'A listed restaurant needs coordinates'],
    [{ address: 'a\0b' }, 'must not contain NUL'],
  ])('%j is rejected with its cause', async (fields, message) => {
    const { restaurant, path, browser } = await createFixture();
    const { text } = await browser
      .post(path, { ...DETAILS, ...fields })
      .expect(422);
    expect(text).toContain(message);

    expect((await restaurant.reload()).name).toBe('Taquería Doña Luz');
  });

  test('a rejected form keeps the typed values', async () => {
    const { path, browser } = await createFixture();

    const { text } = await browser
      .post(path, { ...DETAILS, phone: '555' })
      .expect(422);

    expect(text).toContain('value="Casa Luz"');
  });

  test('a missing minus sign is rejected', async () => {
    const { path, browser } = await createFixture(UNLOCATED);
    await createCity({ name: 'Chamdo', currency: 'CNY', lat: 31.1, lng: 97.2 });
    expect(
      (await browser.post(path, { ...DETAILS, position: '30.27, 97.74' })).text,
    ).toContain('outside the city');
  });
});

describe('merging', () => {
  test('two users’ equal prices become Verified on the survivor', async () => {
    const { city, restaurant, browser } = await createFixture();
    const duplicate = await createRestaurant(city, UNLOCATED);
    await createPrice(restaurant, { userId: (await createUser()).id });
    await createPrice(duplicate, { userId: (await createUser()).id });
    await browser.post(`/restaurants/${duplicate.id}/merge`, {
      survivorId: restaurant.id,
    });
    expect(await Meal.findAll()).toMatchObject([
      { restaurantId: restaurant.id, label: 'verified' },
    ]);
    await expectDerivedDataToMatchSources();
  });

  test('photos, votes and list items move to the survivor', async () => {
    const {
      city,
      restaurant: duplicate,
      list,
      item,
    } = await createListedRestaurant();
    const survivor = await createRestaurant(city);
    const user = await createUser();
    await createVote(item, user, 1);
    await createPhoto(duplicate, user, dependencies.mediaStorage);
    await (
      await signInAsTeam()
    ).post(`/restaurants/${duplicate.id}/merge`, { survivorId: survivor.id });
    expect(
      (await request().get(`/foodlists/${list.id}`)).body.items,
    ).toMatchObject([{ restaurant: { id: survivor.id } }]);
    expect(
      (await request().get(`/restaurants/${survivor.id}`)).body,
    ).toMatchObject({ netVotes: 1, photos: [{}] });
  });

  test('a restaurant cannot merge into itself', async () => {
    const { restaurant, path, browser } = await createFixture();
    await browser.post(`${path}/merge`, { survivorId: restaurant.id });
    expect((await restaurant.reload()).status).toBe('active');
  });

  test('a merged restaurant cannot be approved', async () => {
    const { city, path, browser } = await createFixture();
    await browser.post(`${path}/merge`, {
      survivorId: (await createRestaurant(city)).id,
    });
    expect(readNotice(await browser.post(`${path}/approve`))).toContain(
      'has been merged',
    );
  });
});
