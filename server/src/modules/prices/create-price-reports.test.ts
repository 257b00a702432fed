import { describe, expect, test } from 'vitest';
import { PriceReport } from '../../models/price-report.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { createUser } from '../../test/factories.js';
import { createPriceClient, createScene } from '../../test/price-client.js';
import { getDateDaysAgo, HOUR_MS } from '../../time.js';

const { request } = useTestApp();
const { addPrice } = createPriceClient(request);

describe('the outcome of a report of 5.00 by Maya', () => {
  test.each([
    ['no report', [], 'new_price'],
    ['another price', [['theo', '6', 1]], 'new_price'],
    ["another user's 5.00", [['theo', '5', 60]], 'verified'],
    [
      'a Verified 5.00',
      [
        ['theo', '5', 2],
        ['noor', '5', 1],
      ],
      'confirmed',
    ],
    ['her own 5.00 of yesterday', [['maya', '5', 1]], 'confirmed'],
    [
      "another user's 5.00 of 61 days ago",
      [['theo', '5', 61]],
      'too_old_to_pair',
    ],
    [
      'a 5.00 that needs a check',
      [
        ['theo', '5', 201],
        ['noor', '5', 200],
      ],
      'too_old_to_pair',
    ],
  ] as const)('after %s', async (_title, reports, outcome) => {
    const scene = { ...(await createScene()), noor: await createUser() };
    for (const [username, price, ageDays] of reports) {
      await addPrice(scene[username], scene.restaurant, {
        price,
        observedAt: getDateDaysAgo(ageDays),
      });
    }
    expect(
      await addPrice(scene.maya, scene.restaurant, { price: '5' }),
    ).toMatchObject({ outcome });
  });

  test('that arrives after a newer price', async () => {
    const { restaurant, maya, theo } = await createScene();
    await addPrice(theo, restaurant);
    expect(
      await addPrice(maya, restaurant, {
        price: '5',
        observedAt: getDateDaysAgo(1),
      }),
    ).toMatchObject({
      outcome: 'superseded',
      meal: { currentPrice: '8.50' },
    });
  });
});

describe("repeating one's own price", () => {
  // Midnight in Austin is at 06:00 UTC.
  const MORNING = '2027-03-04T15:00:00Z';

  test('on the same day in the city returns the existing report', async () => {
    setCurrentTime(MORNING);
    const { restaurant, maya } = await createScene();
    const { id } = await addPrice(maya, restaurant);
    setCurrentTime('2027-03-05T05:59:00Z');
    expect(await addPrice(maya, restaurant)).toMatchObject({
      id,
      outcome: 'repeat',
      heatEarned: 0,
    });
  });

  test('on the next day stores a new report', async () => {
    setCurrentTime(MORNING);
    const { restaurant, maya } = await createScene();
    await addPrice(maya, restaurant);
    setCurrentTime('2027-03-05T06:01:00Z');
    await addPrice(maya, restaurant);
    expect(await PriceReport.count()).toBe(2);
  });

  test('after another price makes it current again', async () => {
    const { restaurant, maya, theo } = await createScene();
    await addPrice(maya, restaurant);
    await addPrice(theo, restaurant, { price: '10' });
    expect((await addPrice(maya, restaurant)).meal.currentPrice).toBe('8.50');
  });
});

describe("a phone's clock", () => {
  const NOW = Date.parse('2027-03-04T15:00:00Z');

  test.each([-3, 0, 3])(
    'that is off by %i hours does not shift a queued report',
    async offsetHours => {
      setCurrentTime(new Date(NOW));
      const { restaurant, maya } = await createScene();
      const phoneNow = NOW + offsetHours * HOUR_MS;
      await addPrice(maya, restaurant, {
        observedAt: new Date(phoneNow - HOUR_MS),
        sentAt: new Date(phoneNow),
      });
      expect(await PriceReport.findAll()).toMatchObject([
        { observedAt: new Date(NOW - HOUR_MS) },
      ]);
    },
  );

  test('that is slow does not bury a new price under an older one', async () => {
    const { restaurant, maya, theo } = await createScene();
    await addPrice(theo, restaurant);
    const phoneNow = new Date(Date.now() - 3 * HOUR_MS);
    const { meal } = await addPrice(maya, restaurant, {
      price: '9',
      observedAt: phoneNow,
      sentAt: phoneNow,
    });
    expect(meal.currentPrice).toBe('9.00');
  });
});

test.each([
  ['Mac & cheese', 'Mac and cheese'],
  ['Mac & cheese', "Mac 'n' cheese"],
  ['Burger w/ fries', 'Burger with fries'],
])('%j and %j are one dish', async (firstName, secondName) => {
  const { restaurant, maya, theo } = await createScene();
  const first = await addPrice(maya, restaurant, { dishName: firstName });
  const second = await addPrice(theo, restaurant, { dishName: secondName });
  expect(second.meal.id).toBe(first.meal.id);
});

test('ten prices for one dish earn 1 Heat', async () => {
  const { restaurant, maya } = await createScene();
  for (let price = 5; price < 15; price++) {
    await addPrice(maya, restaurant, { price: String(price) });
  }
  expect(await PriceReport.sum('heat')).toBe(1);
});
