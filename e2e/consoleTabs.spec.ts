import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import {
  enterConsoleCode,
  signInToConsole,
  submitForm,
} from './support/console';
import { createListedRestaurant, reportPrice } from './support/prices';

const OUTDATED_TEXT = /This changed after you opened the page/;

/** Opens the page of `page` in another tab of the same browser. */
async function duplicateTab(page: Page): Promise<Page> {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('Approve in an outdated tab does not list a rejected chain', async ({
  page,
  api,
  database,
}) => {
  const { id, name } = await createListedRestaurant(
    { api, database },
    'Laramie',
    'Falls Burger Stop',
  );
  await database.query(
    `UPDATE restaurants SET status = 'pending' WHERE id = $1`,
    [id],
  );
  await signInToConsole({ page, api, database });
  await page.goto(`${api.url}/admin/pending-restaurants?origin=members`);
  const otherTab = await duplicateTab(page);

  await submitForm(otherTab, `Reject as chain: ${name}`, 'Restaurant removed');
  await pressButton(page, `Approve: ${name}`);

  await expect(page.getByRole('alert')).toHaveText(OUTDATED_TEXT);
  await page.goto(`${api.url}/admin/restaurants/${id}`);
  await expect(page.getByText('Removed: Part of a chain')).toBeVisible();
});

test('Verify in an outdated tab does not bring back the old price', async ({
  page,
  api,
  database,
}) => {
  const { id } = await createListedRestaurant({ api, database }, 'Missoula');
  const dish = { restaurantId: id, dishName: 'Pozole' };
  await reportPrice(api, await api.createUser(), { ...dish, price: '7' });
  await signInToConsole({ page, api, database });
  await page.goto(`${api.url}/admin/restaurants/${id}/prices`);

  await reportPrice(api, await api.createUser(), { ...dish, price: '9' });
  await pressButton(page, 'Verify: Pozole');

  await expect(page.getByRole('alert')).toHaveText(OUTDATED_TEXT);
  await expect(page.getByRole('row', { name: 'Pozole' })).toContainText(
    /\$9\.00\s+Spotted/,
  );
});

test('a double click on Create draft makes one list, which can be deleted', async ({
  page,
  api,
  database,
}) => {
  const title = 'Double-clicked lunches';
  await signInToConsole({ page, api, database });
  await page.goto(`${api.url}/admin/foodlists/new`);
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('City').selectOption({ index: 1 });

  await page.getByRole('button', { name: 'Create draft' }).dblclick();
  await pressButton(page, `Delete: ${title}`);
  await submitForm(page, 'Delete', 'List deleted');

  await expect(page.getByRole('link', { name: title })).toHaveCount(0);
});

test('two tabs keep their typed text when the session expires', async ({
  page,
  api,
  database,
}) => {
  const { id } = await createListedRestaurant({ api, database }, 'Pocatello');
  const email = await signInToConsole({ page, api, database });
  await page.goto(`${api.url}/admin/restaurants/${id}`);
  const otherTab = await duplicateTab(page);
  await page.getByLabel('Address').fill('9 Orchard Lane');
  await otherTab.getByLabel('Opening hours').fill('Mo-Fr 11:00-15:00');
  await database.query(
    `UPDATE console_sessions SET expires_at = now() WHERE user_id = (SELECT user_id FROM identities WHERE email = $1)`,
    [email],
  );
  // A new code can be sent only 30 seconds after the last.
  await database.query(
    `UPDATE verification_codes SET created_at = created_at - interval '1 minute'`,
  );

  await pressButton(page, 'Save');
  await enterConsoleCode({ page, api }, email);
  await expect(page.getByLabel('Address')).toHaveValue('9 Orchard Lane');
  await submitForm(page, 'Save', 'Restaurant saved');

  await pressButton(otherTab, 'Save');
  await otherTab.getByRole('link', { name: 'Back to the page' }).click();
  await expect(otherTab.getByLabel('Opening hours')).toHaveValue(
    'Mo-Fr 11:00-15:00',
  );
  await pressButton(otherTab, 'Save');
  await expect(otherTab.getByText('Now saved: 9 Orchard Lane')).toBeVisible();
});
