import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { ApiDriver, TestUser } from './ApiDriver';

const ILLUSTRATION_DIRECTORY = path.resolve(
  __dirname,
  '../../src/assets/illustrations',
);

/** Draws one of the app's illustrations on a gradient, as a JPEG file to upload. */
export async function drawPhoto(page: Page, illustration = 'taco') {
  const image = readFileSync(
    path.join(ILLUSTRATION_DIRECTORY, `${illustration}.png`),
    'base64',
  );
  const canvasPage = await page.context().newPage();
  await canvasPage.setViewportSize({ width: 480, height: 360 });
  await canvasPage.setContent(
    `<body style="margin: 0; height: 100vh; background: url(data:image/png;base64,${image})
      center / 200px no-repeat, linear-gradient(#9c5a2c, #3d2314)">`,
  );
  const buffer = await canvasPage.screenshot({ type: 'jpeg' });
  await canvasPage.close();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns the id of a seeded restaurant in Austin. */
export async function findRestaurantId(
  api: ApiDriver,
  name: string,
): Promise<string> {
  const { items } = await api.fetchJson<{ items: [{ id: string }] }>(
    'GET',
    '/restaurants',
    {
      params: { cityId: await api.getCityId('Austin'), query: name },
    },
  );
  return items[0].id;
}

/** Returns the id of a new restaurant in Austin, which only `user` can see. */
export async function createPendingRestaurant(
  api: ApiDriver,
  user: TestUser,
  name: string,
): Promise<string> {
  const { id } = await api.fetchJson<{ id: string }>('POST', '/restaurants', {
    user,
    data: {
      clientId: randomUUID(),
      cityId: await api.getCityId('Austin'),
      name,
      address: '410 Mesquite Street',
      category: 'noodles',
      isIndependent: true,
    },
  });
  return id;
}

const MENU_SECTIONS = ['Wraps', 'Plates', 'Noodles', 'Rice bowls', 'Burgers'];
const MENU_FILLINGS = [
  'Falafel',
  'Chicken',
  'Lamb',
  'Tofu',
  'Beef',
  'Prawn',
  'Halloumi',
  'Pork',
];

/** Saves 40 meals, such as "Lamb noodles", and returns their ids by name. */
export async function saveLongMenu(
  api: ApiDriver,
  user: TestUser,
  restaurantId: string,
): Promise<Map<string, string>> {
  const lines = MENU_SECTIONS.flatMap((section, sectionIndex) =>
    MENU_FILLINGS.map((filling, index) => ({
      dishName: `${filling} ${section.toLowerCase()}`,
      section,
      price: (7 + sectionIndex + index / 2).toFixed(2),
    })),
  );
  const { items } = await api.fetchJson<{
    items: { meal: { id: string; dishName: string } }[];
  }>('POST', '/price-reports/batch', {
    user,
    data: { clientId: randomUUID(), restaurantId, lines },
  });
  return new Map(items.map(({ meal }) => [meal.dishName, meal.id]));
}

/** Returns the id of the pending photo. */
export async function uploadPhoto(
  api: ApiDriver,
  user: TestUser,
  restaurantId: string,
  photo: Awaited<ReturnType<typeof drawPhoto>>,
): Promise<string> {
  const { id } = await api.fetchJson<{ id: string }>(
    'POST',
    `/restaurants/${restaurantId}/photos`,
    {
      user,
      multipart: { category: 'food', photo },
    },
  );
  return id;
}

/** Recommends a new restaurant from Near me, and opens My recommendations. */
export async function recommendNewRestaurant(
  page: Page,
  { name, address, category }: Record<'name' | 'address' | 'category', string>,
): Promise<void> {
  await page.getByRole('button', { name: 'Add a meal, menu or place' }).click();
  await page.getByRole('button', { name: 'Recommend place' }).click();
  await page.getByRole('button', { name: 'Choose' }).click();
  await page.getByRole('button', { name: 'Add a new place' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Address' }).fill(address);
  await page.getByRole('radio', { name: category }).last().click();
  await page.getByRole('checkbox', { name: 'independent' }).last().click();
  await page.getByRole('button', { name: 'Use this place' }).click();
  await page.getByRole('button', { name: 'Recommend', exact: true }).click();
  await page.getByRole('button', { name: 'My recommendations' }).click();
}
