import { expect, test } from './fixtures';
import {
  createFollower,
  createFoodlist,
  voteOutLastRestaurant,
} from './support/foodlists';
import { waitUntilCached } from './support/prices';

test('Acceptance check 9: a guest sends a list to WhatsApp, and its link opens a page', async ({
  app,
  page,
  database,
}) => {
  const list = await createFoodlist(database, '<b>Tascas</b> & more');
  await app.openApp({ city: 'Lisbon' });
  await app.getTab('Foodlists').click();
  await page.getByRole('button', { name: /^<b>Tascas/ }).click();

  await page.getByRole('button', { name: 'Send to WhatsApp' }).click();

  const whatsAppUrl = new URL((await app.getLastOpenedUrl())!);
  const [title, shareUrl] = whatsAppUrl.searchParams.get('text')!.split('\n');
  expect([whatsAppUrl.origin, title]).toEqual(['https://wa.me', list.title]);
  await page.goto(shareUrl!);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(list.title);
});

test('a link opens its list on a cold start, before onboarding', async ({
  app,
  page,
  database,
}) => {
  const list = await createFoodlist(database);
  await app.launchApp();

  await app.restartApp(`/lists/${list.id}`);

  await expect(page.getByRole('heading', { name: list.title })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
});

test('a pin scrolls to its row, and the sheet can be dragged', async ({
  app,
  page,
  database,
}) => {
  const list = await createFoodlist(database);
  await app.launchApp();
  await app.restartApp(`/lists/${list.id}`);

  await page.getByRole('button', { name: /^Pin 5/ }).click();
  await expect(
    page.getByRole('button', { name: 'See place' }),
  ).toBeInViewport();

  await page.getByRole('heading', { name: list.title }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 100, { steps: 10 });
  await page.mouse.up();
  await expect(
    page.getByRole('button', { name: 'Show more of the map' }),
  ).toBeVisible();
});

test('a saved list opens offline, where a vote waits until reconnection', async ({
  app,
  api,
  page,
  database,
}) => {
  const list = await createFoodlist(database);
  const user = await createFollower(api, list);
  await app.openApp({ user, city: 'Lisbon' });
  await waitUntilCached(page, `"detail","${list.id}"`);
  await app.goOffline();
  await app.restartApp();
  await app.getTab('Foodlists').click();
  await page.getByRole('tab', { name: 'Saved lists' }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${list.title}`) })
    .click();

  const upvote = page.getByRole('checkbox', {
    name: `Up-vote ${list.restaurants[0]!.name}`,
  });
  await upvote.click();
  await expect(upvote).toBeChecked();
  await app.goOnline();

  await expect
    .poll(
      async () =>
        (await api.fetchJson('GET', `/foodlists/${list.id}`, { user }))
          .items[0],
    )
    .toMatchObject({ netVotes: 1, myVote: 1 });
});

test('a follower sees a restaurant leave the open list, and gets a banner', async ({
  app,
  api,
  page,
  database,
}) => {
  const list = await createFoodlist(database);
  await app.openApp({
    user: await createFollower(api, list),
    city: 'Lisbon',
  });
  await app.restartApp(`/lists/${list.id}`);
  await expect(page.getByText('6 places')).toBeVisible();

  await voteOutLastRestaurant(api, list);

  await expect(page.getByText('5 places')).toBeVisible();
  await expect(page.getByText('A saved list changed')).toBeVisible();
});

test('a missed notification shows at the next open and leads to its list', async ({
  app,
  api,
  page,
  database,
}) => {
  const list = await createFoodlist(database);
  const user = await createFollower(api, list);
  await voteOutLastRestaurant(api, list);

  await app.launchApp({ user });
  await page.getByText('A saved list changed').click();

  await expect(page.getByRole('heading', { name: list.title })).toBeVisible();
});
