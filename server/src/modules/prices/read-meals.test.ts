import { describe, expect, test } from 'vitest';
import { Block } from '../../models/block.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import {
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { createPriceClient, createScene } from '../../test/price-client.js';
import { getDateDaysAgo } from '../../time.js';

const { request } = useTestApp();
const { addPrice, undoPrice, postMenu, getHistory, listMeals, findCardMeal } =
  createPriceClient(request);

describe('the rows of a price history', () => {
  test('are newest first', async () => {
    const { restaurant, maya } = await createScene();
    const { meal } = await createPrice(restaurant, { userId: maya.id });
    await createPrice(restaurant, {
      price: '6.00',
      observedAt: getDateDaysAgo(90),
    });
    expect((await getHistory(meal)).reports).toMatchObject([
      { price: '7.25', user: { username: 'maya' } },
      { price: '6.00', source: 'website', user: null },
    ]);
  });

  test('hold only the newest report of each user', async () => {
    const { restaurant, maya } = await createScene();
    await addPrice(maya, restaurant, { observedAt: getDateDaysAgo(2) });
    await addPrice(maya, restaurant, { observedAt: getDateDaysAgo(1) });
    const { id, meal } = await addPrice(maya, restaurant);
    expect((await getHistory(meal)).reports).toMatchObject([{ id }]);
  });

  test('do not call a return to an earlier price a confirmation', async () => {
    const { restaurant, maya, theo } = await createScene();
    await addPrice(maya, restaurant);
    await addPrice(theo, restaurant, { price: '10' });
    const { meal } = await addPrice(await createUser(), restaurant);
    expect((await getHistory(meal)).reports[0].isConfirmation).toBe(false);
  });

  test('link to the page that a price was read from', async () => {
    const { restaurant } = await createScene();
    const sourceUrl = 'https://luz.example/menu';
    const { meal } = await createPrice(restaurant, { sourceUrl });
    expect((await getHistory(meal)).reports).toMatchObject([{ sourceUrl }]);
  });
});

describe("a report's time", () => {
  // 21:34 on 4 March in Austin.
  const TIME = '2027-03-05T03:34:56.789Z';
  const DAY = {
    observedOn: '2027-03-04',
    observedAt: '2027-03-04T00:00:00.000Z',
  };

  async function createEveningReport() {
    setCurrentTime(TIME);
    const scene = await createScene();
    return { ...scene, ...(await addPrice(scene.maya, scene.restaurant)) };
  }

  test("reaches others only as the day in the restaurant's city", async () => {
    const { meal, theo } = await createEveningReport();
    expect(await getHistory(meal, theo)).toMatchObject({
      meal: DAY,
      reports: [DAY],
    });
  });

  test('reaches its author in full', async () => {
    const { meal, maya } = await createEveningReport();
    expect((await getHistory(meal, maya)).reports).toMatchObject([
      { observedAt: TIME },
    ]);
  });
});

describe('canConfirm', () => {
  test.each([
    ['another user spotted the price', [['theo', '5', 0]], true],
    ['the viewer spotted it', [['maya', '5', 0]], false],
    ['the viewer spotted it long ago', [['maya', '5', 100]], false],
    [
      'the viewer helped to verify it',
      [
        ['maya', '5', 1],
        ['theo', '5', 0],
      ],
      false,
    ],
    [
      'the viewer helped to verify it, and it needs a check',
      [
        ['maya', '5', 201],
        ['theo', '5', 200],
      ],
      true,
    ],
    [
      'the price has changed and returned since',
      [
        ['maya', '5', 2],
        ['theo', '6', 1],
        ['theo', '5', 0],
      ],
      true,
    ],
  ] as const)('when %s', async (_title, reports, expected) => {
    const scene = await createScene();
    for (const [username, price, ageDays] of reports) {
      await addPrice(scene[username], scene.restaurant, {
        price,
        observedAt: getDateDaysAgo(ageDays),
      });
    }
    expect(await listMeals(scene.restaurant, scene.maya)).toMatchObject([
      { canConfirm: expected },
    ]);
  });
});

describe('after Maya blocks Theo', () => {
  async function createBlockScene() {
    const scene = await createScene();
    await Block.create({ blockerId: scene.maya.id, blockedId: scene.theo.id });
    return scene;
  }

  test('a meal that he confirms stays hers', async () => {
    const { restaurant, maya, theo } = await createBlockScene();
    await addPrice(maya, restaurant);
    await addPrice(theo, restaurant);
    expect(await findCardMeal(restaurant, maya)).toMatchObject({
      spottedBy: { username: 'maya' },
    });
  });

  test('a meal that he confirms returns to her when the report that verified it is undone', async () => {
    const { restaurant, maya, theo } = await createBlockScene();
    const other = await createUser();
    await createPrice(restaurant, { dishName: 'Pad Thai', price: '8.50' });
    await addPrice(maya, restaurant);
    const report = await addPrice(other, restaurant);
    await addPrice(theo, restaurant);
    await undoPrice(other, report);
    expect(await findCardMeal(restaurant)).toMatchObject({
      spottedBy: { username: 'maya' },
    });
  });

  test('he earns no Heat for confirming her price', async () => {
    const { restaurant, maya, theo } = await createBlockScene();
    await addPrice(maya, restaurant);
    expect((await addPrice(theo, restaurant)).heatEarned).toBe(0);
  });

  test('she is unnamed to him', async () => {
    const { restaurant, maya, theo } = await createBlockScene();
    const { meal } = await addPrice(maya, restaurant);
    expect(await getHistory(meal, theo)).toMatchObject({
      meal: { label: 'spotted', spottedBy: null },
      reports: [{ user: null }],
    });
  });

  test('she sees his price, unnamed, on a dish that others reported too', async () => {
    const { restaurant, maya, theo } = await createBlockScene();
    await addPrice(await createUser(), restaurant);
    const { meal } = await addPrice(theo, restaurant, { price: '9' });
    expect(await getHistory(meal, maya)).toMatchObject({
      meal: { currentPrice: '9.00', spottedBy: null },
      reports: [{ user: null }, { user: { id: expect.any(String) } }],
    });
  });

  test('a meal that only he reported is hidden from her', async () => {
    const { restaurant, maya, theo } = await createBlockScene();
    const { meal } = await addPrice(theo, restaurant);
    await request(maya).get(`/meals/${meal.id}`).expect(404);
  });

  test.each([{}, { verifiedOnly: true }])(
    'with the filters %j, her card skips a meal that he verified with another whom she blocked',
    async filters => {
      const { restaurant, maya, theo } = await createBlockScene();
      const other = await createUser();
      await Block.create({ blockerId: maya.id, blockedId: other.id });
      await addPrice(theo, restaurant);
      await addPrice(other, restaurant);
      await createPrice(restaurant, { price: '12.00', source: 'team' });
      expect(await findCardMeal(restaurant, maya, filters)).toMatchObject({
        currentPrice: '12.00',
      });
    },
  );
});

test('the meals of a pending restaurant are hidden from a guest', async () => {
  const { city, maya } = await createScene();
  const restaurant = await createRestaurant(city, {
    status: 'pending',
    createdBy: maya.id,
  });
  const { meal } = await addPrice(maya, restaurant);
  await request().get(`/meals/${meal.id}`).expect(404);
});

test("GET /me/price-reports pages through the user's reports, newest first", async () => {
  const { restaurant, maya } = await createScene();
  const dishNames = Array.from({ length: 25 }, (_, index) => `Dish ${index}`);
  await postMenu(
    maya,
    restaurant,
    dishNames.map(dishName => ({ dishName, price: '5' })),
  );
  const first = await request(maya).get('/me/price-reports');
  const second = await request(maya)
    .get('/me/price-reports')
    .query({ cursor: first.body.nextCursor });
  expect(
    [...first.body.items, ...second.body.items].map(item => item.meal.dishName),
  ).toEqual(dishNames.toReversed());
});
