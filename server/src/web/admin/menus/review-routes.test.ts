import { expect, test } from 'vitest';
import { MAX_DISHES_PER_RESTAURANT } from '../../../domain/limits.js';
import { MenuDraft } from '../../../models/menu-draft.js';
import { TeamAction } from '../../../models/team-action.js';
import { useConsoleApp } from '../../../test/console-app.js';
import { createPrice, createRestaurant } from '../../../test/factories.js';
import { createRestaurantWithWebsite } from '../../../test/menu-drafts.js';
import { DELI_LINES } from '../../../test/menu-reading.js';

const { dependencies, signInAsTeam } = useConsoleApp();

function createLineFields(index: number, dish: string, price: string) {
  return {
    [`selected-${index}`]: 'on',
    [`dish-${index}`]: dish,
    [`price-${index}`]: price,
    [`meal-${index}`]: 'on',
  };
}

async function createFixture(...lines: string[]) {
  const fixture = await createRestaurantWithWebsite(dependencies);
  const draft = await fixture.readWebsite(...lines);
  const browser = await signInAsTeam();
  const path = `/menus/drafts/${draft.id}`;
  return {
    ...fixture,
    draft,
    browser,
    path,
    submit: (fields: object) => browser.post(`${path}/publish`, fields),
  };
}

test('only the selected lines are published, as edited', async () => {
  const { submit, listPrices } = await createFixture();

  await submit({
    ...createLineFields(1, ' Gyro  plate', '9,5'),
    'dish-0': 'Falafel wrap',
    'price-0': 'abc',
  });

  expect(await listPrices()).toEqual(['Gyro plate 9.50']);
});

test('unticking Meal makes the dish a side', async () => {
  const { submit, getMeal } = await createFixture();

  await submit({
    ...createLineFields(1, 'Lamb gyro', '8.75'),
    'meal-1': undefined,
  });

  expect((await getMeal('Lamb gyro')).isSideOrDrink).toBe(true);
});

test('a double click publishes once', async () => {
  const { browser, path, restaurant } = await createFixture();
  const { submit } = await browser.openForm(path, '/publish');
  const fields = createLineFields(0, 'Falafel wrap', '6.50');

  const responses = await Promise.all([submit(fields), submit(fields)]);

  const actionCount = await TeamAction.count({
    where: { restaurantId: restaurant.id, type: 'menu_published' },
  });
  expect([responses.map(response => response.status), actionCount]).toEqual([
    [303, 303],
    1,
  ]);
});

test('publishing opens the city’s next draft', async () => {
  const { submit, city, site, readWebsite } = await createFixture();
  const neighbour = await createRestaurant(city, { website: site.url });
  await readWebsite();

  const response = await submit(createLineFields(0, 'Falafel wrap', '6.50'));

  const next = await MenuDraft.findOne({
    where: { restaurantId: neighbour.id },
  });
  expect(response.get('Location')).toBe(`/admin/menus/drafts/${next!.id}`);
});

test.each([
  ['This price is not a number', createLineFields(1, 'Lamb gyro', 'abc')],
  ['Type the dish’s name', createLineFields(1, ' ', '8.75')],
  [
    'Leave out links and phone numbers',
    createLineFields(1, 'Gyro www.luz.com', '8.75'),
  ],
  [
    'Another ticked line has this name',
    createLineFields(1, 'FALAFEL WRAP', '8.75'),
  ],
])(
  'an invalid line publishes nothing, and renders "%s"',
  async (message, fields) => {
    const { submit, listPrices } = await createFixture();

    const response = await submit({
      ...createLineFields(0, 'Falafel wrap', '6.50'),
      ...fields,
    });

    expect([response.text, await listPrices()]).toEqual([
      expect.stringContaining(message),
      [],
    ]);
  },
);

test.each([
  [{}, 422],
  [{ 'confirmed-1': '85.00' }, 303],
])('a typed outlier with %j responds with %i', async (confirmation, status) => {
  const { submit, restaurant } = await createFixture();
  await createPrice(restaurant, { dishName: 'Lamb gyro', price: '8.50' });

  await submit({
    ...createLineFields(1, 'Lamb gyro', '85'),
    ...confirmation,
  }).expect(status);
});

const LONG_MENU_NAMES = Array.from(
  { length: MAX_DISHES_PER_RESTAURANT },
  (_, index) => `Pizza no${index}`,
);
const LONG_MENU_LINES = LONG_MENU_NAMES.map(name => `${name} $9.00`);

test('a menu as long as the dish limit is published', async () => {
  const { submit, listPrices } = await createFixture(...LONG_MENU_LINES);

  await submit(
    Object.assign(
      {},
      ...LONG_MENU_NAMES.map((name, index) =>
        createLineFields(index, name, '9.00'),
      ),
    ),
  );

  expect(await listPrices()).toHaveLength(MAX_DISHES_PER_RESTAURANT);
});

test('a draft that would exceed the dish limit renders the limit', async () => {
  const { browser, path, restaurant } = await createFixture(...LONG_MENU_LINES);
  await createPrice(restaurant);

  expect((await browser.get(path).expect(200)).text).toContain(
    'Untick some lines',
  );
});

test('a site’s text is rendered as text', async () => {
  const { browser, path } = await createFixture(
    ...DELI_LINES,
    'Soup "&gt;&lt;img src=x&gt; bowl $5.00',
  );

  const { text } = await browser.get(path).expect(200);

  expect([text.includes('&lt;img src=x'), text.includes('<img src=x')]).toEqual(
    [true, false],
  );
});

test('a published menu is withdrawn in one request', async () => {
  const { browser, path, draft, publish, listPrices } = await createFixture();
  await publish(draft);

  await browser.post(`${path}/withdraw`);

  expect(await listPrices()).toEqual([]);
});

test('a discarded draft cannot be published', async () => {
  const { browser, path, submit } = await createFixture();
  await browser.post(`${path}/discard`);

  await submit(createLineFields(0, 'Falafel wrap', '6.50')).expect(409);
});
