import { beforeEach, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import type { City } from '../../models/city.js';
import { parseOpeningHours } from '../../modules/opening-hours/parse-opening-hours.js';
import { removeRestaurant } from '../../modules/restaurants/review-restaurant.js';
import {
  createCity,
  createMenu,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { usePhotoApp } from '../../test/photo-app.js';
import { createPhoto } from '../../test/photo-factories.js';

const { request, mediaStorage } = usePhotoApp();

let city: City;

beforeEach(async () => {
  city = await createCity();
});

async function getPage({ id }: { id: string }, viewer?: { token: string }) {
  const { text } = await request(viewer)
    .get(`/places/${id}`)
    .expect(200)
    .expect('Content-Type', /html/);
  return text;
}

function getOpenGraphValue(page: string, property: string) {
  return new RegExp(`"og:${property}" content="(.*?)"`).exec(page)?.[1];
}

test("a restaurant's shareUrl is the URL of its page", async () => {
  const restaurant = await createRestaurant(city);

  const { body } = await request().get(`/restaurants/${restaurant.id}`);

  expect(getOpenGraphValue(await getPage(restaurant), 'url')).toBe(
    body.shareUrl,
  );
});

test('shows each price with its label and day', async () => {
  const restaurant = await createRestaurant(city);
  await createPrice(restaurant, {
    userId: (await createUser({ username: 'maya' })).id,
    observedAt: new Date('2026-12-30T18:04:05Z'),
  });

  expect(await getPage(restaurant)).toMatch(
    /<main.*Migas plate.*\$7\.25.*Spotted by maya.*30 Dec 2026/s,
  );
});

test('shows the sections of meals first', async () => {
  const restaurant = await createRestaurant(city);
  await createMenu(restaurant, [
    { dishName: 'Horchata', section: 'Drinks' },
    { dishName: 'Migas plate', section: 'Plates' },
  ]);

  expect(await getPage(restaurant)).toMatch(/<h2>Plates<.*<h2>Drinks</s);
});

test('shows the opening hours', async () => {
  const restaurant = await createRestaurant(city, {
    hours: parseOpeningHours('Mo 11:30-22:00'),
  });

  expect(await getPage(restaurant)).toMatch(
    /Monday.*?11:30–22:00.*?Tuesday.*?Closed/s,
  );
});

test('links to the restaurant in the app', async () => {
  const restaurant = await createRestaurant(city);

  expect(await getPage(restaurant)).toContain(
    `href="fairplate://places/${restaurant.id}"`,
  );
});

test('credits OpenStreetMap', async () => {
  expect(await getPage(await createRestaurant(city))).toContain(
    '© OpenStreetMap contributors',
  );
});

test('the preview gives the cheapest meal with its label', async () => {
  const restaurant = await createRestaurant(city);
  await createMenu(restaurant, [
    { dishName: 'Carne asada plate', price: '12.00' },
    { dishName: 'Migas plate', price: '7.25' },
    { dishName: 'Horchata', price: '2.00' },
  ]);

  expect(getOpenGraphValue(await getPage(restaurant), 'description')).toBe(
    'Cheapest meal: Migas plate, $7.25 (From the restaurant) · Mexican · 14 Pecan Row · Austin',
  );
});

test("the preview's image is the cover photo", async () => {
  const restaurant = await createRestaurant(city);
  const photo = await createPhoto(restaurant, await createUser(), mediaStorage);

  expect(getOpenGraphValue(await getPage(restaurant), 'image')).toBe(
    `https://fairplate.example${photo.url}`,
  );
});

test('omits a pending photo, even for its author', async () => {
  const restaurant = await createRestaurant(city);
  const author = await createUser();
  const photo = await createPhoto(restaurant, author, mediaStorage, {
    status: 'pending',
  });

  expect(await getPage(restaurant, author)).not.toContain(photo.id);
});

test('shows HTML in a name, a dish or a section as text', async () => {
  const html = '"><b>Tacos & more</b>';
  const restaurant = await createRestaurant(city, {
    name: html,
    address: html,
  });
  await createPrice(restaurant, { dishName: html, section: html });

  expect(await getPage(restaurant)).not.toContain('<b>');
});

test('does not link to a website that is not http or https', async () => {
  const restaurant = await createRestaurant(city, {
    website: 'javascript:void(0)',
  });

  expect(await getPage(restaurant)).not.toContain('javascript:');
});

test('a pending restaurant has no page, even for its author', async () => {
  const author = await createUser();
  const { id } = await createRestaurant(city, {
    status: 'pending',
    createdBy: author.id,
  });

  await request(author).get(`/places/${id}`).expect(404);
});

test('a rejected restaurant has no page', async () => {
  const { id } = await createRestaurant(city, { status: 'pending' });
  await runInTransaction(transaction =>
    removeRestaurant(id, 'other', transaction),
  );

  await request().get(`/places/${id}`).expect(404);
});

test('a closed restaurant responds with 410 and the reason', async () => {
  const { id } = await createRestaurant(city, {
    status: 'removed',
    removalReason: 'closed',
  });

  const { text } = await request().get(`/places/${id}`).expect(410);

  expect(text).toContain('<h1>Taquería Doña Luz has closed</h1>');
});

test('a merged restaurant redirects to the listed one', async () => {
  const survivor = await createRestaurant(city);
  const { id } = await createRestaurant(city, {
    status: 'removed',
    removalReason: 'duplicate',
    mergedIntoId: survivor.id,
  });

  await request()
    .get(`/places/${id}`)
    .expect(302)
    .expect('Location', `/places/${survivor.id}`);
});

test.each(['/places/3f2a', '/places/'])(
  'the truncated link %s is a 404 page',
  async path => {
    await request().get(path).expect(404).expect('Content-Type', /html/);
  },
);
