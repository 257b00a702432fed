import { expect, test } from 'vitest';
import { runInTransaction } from '../database/connection.js';
import { Meal } from '../models/meal.js';
import { MenuDraft } from '../models/menu-draft.js';
import { withdrawMenuDraft } from '../modules/menu-drafts/review-draft.js';
import { useTestApp } from '../test/app.js';
import { createRestaurant } from '../test/factories.js';
import { createRestaurantWithWebsite } from '../test/menu-drafts.js';
import { createMenuHtml, DELI_LINES } from '../test/menu-reading.js';
import { mergeRestaurants } from './merge-restaurants.js';

const { dependencies } = useTestApp();

async function createFixture() {
  const fixture = await createRestaurantWithWebsite(dependencies);
  const survivor = await createRestaurant(fixture.city);
  return {
    ...fixture,
    survivor,
    mergeDuplicate: () =>
      runInTransaction(transaction =>
        mergeRestaurants(fixture.restaurant.id, survivor.id, transaction),
      ),
    countSurvivorMeals: () =>
      Meal.count({ where: { restaurantId: survivor.id } }),
  };
}

test("the duplicate's pending draft is published to the survivor", async () => {
  const { readWebsite, publish, mergeDuplicate, countSurvivorMeals } =
    await createFixture();
  const draft = await readWebsite();
  await mergeDuplicate();

  await publish(await draft.reload());

  expect(await countSurvivorMeals()).toBe(DELI_LINES.length);
});

test("the duplicate's published draft can still be withdrawn", async () => {
  const { readWebsite, publish, mergeDuplicate, countSurvivorMeals } =
    await createFixture();
  const draft = await publish(await readWebsite());
  await mergeDuplicate();

  await runInTransaction(transaction =>
    withdrawMenuDraft(draft.id, transaction),
  );

  expect(await countSurvivorMeals()).toBe(0);
});

test('the pending readings of both restaurants stay in the queue', async () => {
  const { site, survivor, readWebsite, mergeDuplicate } = await createFixture();
  await survivor.update({ website: site.url });
  await readWebsite();

  await mergeDuplicate();

  expect(await MenuDraft.scope('queued').findAll()).toMatchObject([
    { restaurantId: survivor.id },
    { restaurantId: survivor.id },
  ]);
});

test('a merge during a reading leaves no draft on the duplicate', async () => {
  const { site, readWebsite, mergeDuplicate } = await createFixture();
  site.pages['/'] = (_request, response) =>
    void mergeDuplicate().then(() =>
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end(createMenuHtml(...DELI_LINES)),
    );

  expect(await readWebsite()).toBeNull();
});
