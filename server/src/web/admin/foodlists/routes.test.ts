import { describe, expect, test } from 'vitest';
import { Foodlist } from '../../../models/foodlist.js';
import { readNotice, useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
} from '../../../test/factories.js';
import {
  createDraftList,
  createListedRestaurant,
  createListedRestaurants,
  createVotes,
} from '../../../test/foodlist-factories.js';
import { createReferencePrice } from '../../../test/price-client.js';

const { request, signInAsTeam } = useConsoleApp();

async function createFixture(listFields = {}) {
  const { city, restaurant, list, item } = await createListedRestaurant({
    listFields,
  });
  const path = `/foodlists/${list.id}`;
  const listItems = async () => (await request().get(path)).body.items;
  return {
    city,
    restaurant,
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

test('a thread price far from the city’s is questioned', async () => {
  const { city, itemPath, browser } = await createFixture({ fromThread: true });
  await createReferencePrice(city);
  const { text } = await browser.post(`${itemPath}/edit`, {
    dishName: 'Burrito',
    threadPrice: '950',
  });
  expect(text).toContain('Is $950.00 right?<');
});

test('the last of 40 entries moves to the top with one button', async () => {
  const { list, restaurants } = await createListedRestaurants(40);
  const { id } = restaurants.at(-1)!;
  const form = await (
    await signInAsTeam()
  ).openForm(`/foodlists/${list.id}`, `${id}/move`);
  await form.submit();
  expect(
    (await request().get(`/foodlists/${list.id}`)).body.items[0].restaurant.id,
  ).toBe(id);
});

test('a voted-out restaurant that is added again survives the next vote', async () => {
  const { item, itemPath, listItems, browser } = await createFixture();
  await createVotes(item, { count: 5, value: -1 });
  await browser.post(`${itemPath}/delete`);
  await browser.post(`${itemPath}/add`);
  await createVotes(item, { count: 1, value: 1 });
  expect(await listItems()).toHaveLength(1);
});

test('a merge moves a thread’s quote to the survivor on the same list', async () => {
  const { city, restaurant, path, itemPath, listItems, browser } =
    await createFixture({ fromThread: true });
  const survivor = await createRestaurant(city);
  await browser.post(`${path}/items/${survivor.id}/add`);
  await browser.post(`${itemPath}/edit`, {
    dishName: 'Birria',
    threadPrice: '9',
  });
  await browser.post(`/restaurants/${restaurant.id}/merge`, {
    survivorId: survivor.id,
  });
  expect(await listItems()).toMatchObject([
    {
      restaurant: { id: survivor.id },
      thread: { dishName: 'Birria', price: '9.00' },
    },
  ]);
});

describe('an entry’s dish', () => {
  async function chooseDish() {
    const fixture = await createFixture();
    const { restaurant, itemPath, browser } = fixture;
    await createPrice(restaurant, { dishName: 'Migas plate', price: '4.50' });
    await createPrice(restaurant, { dishName: 'Pozole rojo', price: '9.00' });
    const { meal } = await createPrice(restaurant, {
      dishName: 'Pozole',
      price: '9.00',
    });
    await browser.post(`${itemPath}/edit`, { mealId: meal.id });
    return { ...fixture, meal };
  }

  test.each([
    ['a rename', 'Pork pozole'],
    ['a merge into another dish', 'Pozole rojo'],
  ])('follows %s', async (_description, dishName) => {
    const { meal, listItems, browser } = await chooseDish();
    await browser.post(`/meals/${meal.id}`, { dishName });
    expect(await listItems()).toMatchObject([{ meal: { dishName } }]);
  });

  test('must be the restaurant’s', async () => {
    const { city, itemPath, browser } = await createFixture();
    const { meal } = await createPrice(await createRestaurant(city));
    await browser.post(`${itemPath}/edit`, { mealId: meal.id }).expect(422);
  });

  test('cannot be a typed name', async () => {
    const { itemPath, browser } = await createFixture();
    await browser.post(`${itemPath}/edit`, { dishName: 'Pozoles' }).expect(422);
  });

  test('is flagged once it is no longer served', async () => {
    const { meal, path, browser } = await chooseDish();
    await browser.post(`/meals/${meal.id}/not-served`);
    expect((await browser.get(path)).text).toContain(
      '“Pozole” has no price that a list can show',
    );
  });
});

describe('deleting', () => {
  test('removes a draft', async () => {
    const list = await createDraftList(await createCity());
    await (await signInAsTeam()).post(`/foodlists/${list.id}/delete`);
    expect(await Foodlist.count()).toBe(0);
  });

  test('is rejected for a published list', async () => {
    const { path, browser } = await createFixture();
    expect(readNotice(await browser.post(`${path}/delete`))).toContain(
      'Unpublish the list',
    );
  });

  test('takes the list’s votes out of Local favourites', async () => {
    const { city, item, path, browser } = await createFixture();
    await createVotes(item, { count: 1, value: 1 });
    await browser.post(`${path}/unpublish`);
    await browser.post(`${path}/delete`);
    expect(
      (await request().get('/nearby/restaurants').query({ cityId: city.id }))
        .body.items,
    ).toEqual([]);
  });
});

describe('a pasted post', () => {
  const POST =
    'Cheap lunches?\nCasa Luz - migas plate $7\nUnknown Diner - patty melt $9';

  async function pastePost(fields = {}) {
    const city = await createCity();
    await createRestaurant(city, { name: 'Casa Luz' });
    const browser = await signInAsTeam();
    const response = await browser.post('/foodlists/from-post', {
      title: 'Lunch',
      cityId: city.id,
      threadUrl: 'forum.example/t/1',
      threadPostedOn: '2024-03-09',
      text: POST,
      ...fields,
    });
    return {
      browser,
      response,
      path: String(response.get('Location')).replace('/admin', ''),
    };
  }

  test('is published with its prices, link and date', async () => {
    const { browser, path } = await pastePost();
    await browser.post(`${path}/publish`);
    expect((await request().get(path)).body).toMatchObject({
      threadPost: { url: 'https://forum.example/t/1', postedOn: '2024-03-09' },
      items: [{ thread: { dishName: 'Migas plate', price: '7.00' } }],
    });
  });

  test('is shown beside the draft, with its unmatched lines marked', async () => {
    const { browser, path } = await pastePost();
    expect((await browser.get(path)).text).toContain(
      'class="is-marked">Unknown Diner',
    );
  });

  test('is not stored once the list is published', async () => {
    const { browser, path } = await pastePost();
    await browser.post(`${path}/publish`);
    expect((await Foodlist.findOne())!.threadLines).toBeNull();
  });

  test.each([
    [{ text: 'Nothing here' }, 'names no listed restaurant in Austin'],
    [{ text: 'Casa Luz - migas €7' }, 'is not in USD'],
    [{ threadUrl: 'javascript:alert(1)' }, 'Enter a web address'],
    [{ threadPostedOn: '2099-01-01' }, 'Choose a day that has passed'],
  ])('with %j renders "%s"', async (fields, message) => {
    expect((await pastePost(fields)).response.text).toContain(message);
  });
});
