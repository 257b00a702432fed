import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Client } from 'pg';
import type { ApiDriver, TestUser } from './ApiDriver';

interface City {
  id: string;
  lat: number;
  lng: number;
}

export async function findCity(api: ApiDriver, name: string) {
  const { items } = await api.fetchJson<{ items: [City] }>('GET', '/cities', {
    params: { query: name },
  });
  const [{ id, lat, lng }] = items;
  return { id, position: { lat, lng } };
}

/** Lists a restaurant at the center of `cityName`. Give each test a city of its own. */
export async function createListedRestaurant(
  { api, database }: { api: ApiDriver; database: Client },
  cityName: string,
  name = 'Casa Marisol',
) {
  const { id: cityId, position } = await findCity(api, cityName);
  const user = await api.createUser();
  const { id } = await api.fetchJson<{ id: string }>('POST', '/restaurants', {
    user,
    data: {
      clientId: randomUUID(),
      cityId,
      name,
      address: '1 Main Street',
      category: 'mexican',
      isIndependent: true,
      ...position,
    },
  });
  await database.query(
    `UPDATE restaurants SET status = 'active' WHERE id = $1`,
    [id],
  );
  // Lists read a summary row, which the server rebuilds on any change such as this one.
  await api.fetchJson('POST', '/recommendations', {
    user,
    data: { restaurantId: id },
  });
  return { id, name, position };
}

export async function reportPrice(
  api: ApiDriver,
  user: TestUser,
  report: { restaurantId: string; dishName: string; price: string },
): Promise<void> {
  await api.fetchJson('POST', '/price-reports', {
    user,
    data: { clientId: randomUUID(), ...report },
  });
}

export async function listOwnReports(api: ApiDriver, user: TestUser) {
  const { items } = await api.fetchJson<{
    items: { price: string; heat: number; meal: { dishName: string } }[];
  }>('GET', '/me/price-reports', { user });
  return items;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Two taps from Near me. */
export async function openAddMeal(page: Page): Promise<void> {
  await getButton(page, 'Add a meal, menu or place').click();
  await getButton(page, /^Add meal/).click();
  await expect(getButton(page, 'Save price')).toBeVisible();
}

export async function fillMeal(page: Page, dishName: string, price: string) {
  await page.getByRole('textbox', { name: 'Dish' }).fill(dishName);
  await page.getByRole('textbox', { name: 'Price you paid' }).fill(price);
}

/** Adds a meal at the preselected restaurant, and closes the saved sheet. */
export async function addMeal(page: Page, dishName: string, price: string) {
  await openAddMeal(page);
  await expect(page.getByText(/^Nearest to you/)).toBeVisible();
  await fillMeal(page, dishName, price);
  await getButton(page, 'Save price').click();
  await getButton(page, 'Done').click();
}

/** Cache writes are throttled, so a restart must wait for the query that it depends on. */
export async function waitUntilCached(page: Page, text: string) {
  await page.waitForFunction(
    expected => localStorage.getItem('queryCache')?.includes(expected),
    text,
  );
}
