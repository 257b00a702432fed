import { expect, test } from 'vitest';
import { useConsoleApp } from '../../../test/console-app.js';
import { createCity, createRestaurant } from '../../../test/factories.js';
import {
  createDraftList,
  createListedRestaurant,
  createVotes,
} from '../../../test/foodlist-factories.js';

const { request, signInAsTeam } = useConsoleApp();

async function createFixture(listFields = {}) {
  const { city, restaurant, list, item } = await createListedRestaurant({
    listFields,
  });
  const path = `/foodlists/${list.id}`;
  const listItems = async () => (await request().get(path)).body.items;
  return {
    city,
    item,
    path,
    itemPath: `${path}/items/${restaurant.id}`,
    listItems,
    browser: await signInAsTeam(),
  };
}

test('an empty list cannot be published', async () => {
  const list = await createDraftList(await createCity());
  const { text } = await (
    await signInAsTeam()
  )
    .post(`/foodlists/${list.id}/publish`)
    .expect(422);
  expect(text).toContain('Add a restaurant before you publish');
});

test('a list from a thread shows the thread’s price', async () => {
  const { itemPath, listItems, browser } = await createFixture({
    fromThread: true,
  });
  await browser.post(`${itemPath}/edit`, {
    dishName: 'Birria',
    threadPrice: '$9',
  });
  expect(await listItems()).toMatchObject([
    { thread: { dishName: 'Birria', price: '9.00' } },
  ]);
});

test('an invalid thread price reopens its form with what was typed', async () => {
  const { itemPath, browser } = await createFixture({ fromThread: true });
  const { text } = await browser.post(`${itemPath}/edit`, {
    dishName: 'Birria',
    threadPrice: 'cheap',
  });
  expect(text).toMatch(
    /<details open>.*value="Birria".*value="cheap".*is not a number/s,
  );
});

test('an added restaurant can be moved to the top', async () => {
  const { city, path, listItems, browser } = await createFixture();
  const { id } = await createRestaurant(city);
  await browser.post(`${path}/items/${id}/add`);
  await browser.post(`${path}/items/${id}/move`, { index: 0 });
  expect(await listItems()).toMatchObject([{ restaurant: { id } }, {}]);
});

test('a voted-out restaurant can be restored', async () => {
  const { item, path, itemPath, listItems, browser } = await createFixture();
  await createVotes(item, { count: 5, value: -1 });
  expect((await browser.get(path)).text).toContain('Voted out');
  await browser.post(`${itemPath}/restore`);
  expect(await listItems()).toHaveLength(1);
});

test('an unpublished list is hidden from guests', async () => {
  const { path, browser } = await createFixture();
  await browser.post(`${path}/unpublish`);
  await request().get(path).expect(404);
});
