import { expect, test } from 'vitest';
import { MenuDraft } from '../../../models/menu-draft.js';
import {
  SESSION_COOKIE_NAME,
  useConsoleApp,
} from '../../../test/console-app.js';
import { createCity, createRestaurant } from '../../../test/factories.js';
import { createCsrfToken } from '../csrf.js';

const { request, signInAsTeam } = useConsoleApp();
const TWO_RESTAURANTS_CSV =
  'Restaurant,Dish,Price\ntaqueria dona luz,Tacos,5\nCasa Lupe,Tamales,6';

async function createFixture() {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  const { cookieValue } = await signInAsTeam();

  function upload(fields: object, csv?: string) {
    const pending = request()
      .post('/admin/menus/new')
      .set('Cookie', `${SESSION_COOKIE_NAME}=${cookieValue}`)
      .field({
        csrfToken: createCsrfToken(cookieValue),
        cityId: city.id,
        source: 'owner',
        ...fields,
      });
    return csv === undefined
      ? pending
      : pending.attach('files', Buffer.from(csv), 'menu.csv');
  }
  const listDrafts = () =>
    MenuDraft.findAll({ where: { restaurantId: restaurant.id } });
  return { city, restaurant, upload, listDrafts };
}

test('a paste opens its draft', async () => {
  const { restaurant, upload, listDrafts } = await createFixture();

  const response = await upload({
    restaurantName: restaurant.name,
    text: 'Tacos 5',
  });

  expect(response.get('Location')).toBe(
    `/admin/menus/drafts/${(await listDrafts())[0]!.id}`,
  );
});

test('an upload from the website stores its link', async () => {
  const { restaurant, upload, listDrafts } = await createFixture();

  await upload(
    {
      restaurantId: restaurant.id,
      source: 'website',
      sourceUrl: 'luz.example/menu',
    },
    'Dish,Price\nTacos,5',
  );

  expect(await listDrafts()).toMatchObject([
    { source: 'website', lines: [{ sourceUrl: 'https://luz.example/menu' }] },
  ]);
});

test('a file of many restaurants makes a draft for each that matches', async () => {
  const { upload, listDrafts } = await createFixture();

  await upload({}, TWO_RESTAURANTS_CSV);

  expect(await listDrafts()).toMatchObject([{ lines: [{ dish: 'Tacos' }] }]);
});

test('a file of many restaurants lists the unmatched names', async () => {
  const { upload } = await createFixture();

  expect((await upload({}, TWO_RESTAURANTS_CSV)).text).toMatch(
    /Casa Lupe.*No listed restaurant in Austin/s,
  );
});

test('a name that two restaurants share makes no draft', async () => {
  const { city, upload, listDrafts } = await createFixture();
  await createRestaurant(city);

  await upload({}, TWO_RESTAURANTS_CSV);

  expect(await listDrafts()).toEqual([]);
});

test('the same upload twice makes one draft', async () => {
  const { upload, listDrafts } = await createFixture();

  await Promise.all([
    upload({}, TWO_RESTAURANTS_CSV),
    upload({}, TWO_RESTAURANTS_CSV),
  ]);

  expect(await listDrafts()).toHaveLength(1);
});

test.each([
  ['Choose a file, or paste', {}, undefined],
  ['No dishes with prices were found', { text: 'Open daily' }, undefined],
  ['menu.csv: Row 2: the price', {}, 'Dish,Price\nTacos,4.5.0'],
  [
    'Enter the page that the menu came from',
    { source: 'website', text: 'Tacos 5' },
    undefined,
  ],
  [
    'Enter a web address',
    { source: 'website', sourceUrl: 'javascript:alert(1)', text: 'Tacos 5' },
    undefined,
  ],
  ['names several restaurants', {}, TWO_RESTAURANTS_CSV],
])('an invalid upload renders "%s"', async (message, fields, csv) => {
  const { restaurant, upload } = await createFixture();

  const response = await upload(
    { restaurantId: restaurant.id, ...fields },
    csv,
  ).expect(422);

  expect(response.text).toContain(message);
});
