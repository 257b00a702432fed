import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { PriceReport } from '../../models/price-report.js';
import { useTestApp } from '../../test/app.js';
import { createPrice, createUser } from '../../test/factories.js';
import { createRestaurantWithWebsite } from '../../test/menu-drafts.js';
import { getDateDaysAgo } from '../../time.js';
import { previewCheapestMeal, withdrawMenuDraft } from './review-draft.js';

const { dependencies } = useTestApp();
const createFixture = () => createRestaurantWithWebsite(dependencies);
const PUBLISHED_PRICES = [
  'Falafel wrap 6.50',
  'Chicken shawarma 7.95',
  'Lamb gyro 8.75',
];
/** The gyro costs more, the shawarma is gone and the soup is new. */
const CHANGED_LINES = [
  'Falafel wrap $6.50',
  'Lamb gyro $9.50',
  'Lentil soup $5.00',
];

function withdraw(draft: { id: string }) {
  return runInTransaction(transaction =>
    withdrawMenuDraft(draft.id, transaction),
  );
}

test('a published line is From the restaurant, with the page and time of its reading', async () => {
  const { site, readWebsite, publish, getMeal } = await createFixture();
  const draft = await readWebsite();

  await publish(draft);

  const meal = await getMeal('Lamb gyro');
  const report = await PriceReport.findOne({ where: { mealId: meal.id } });
  expect([meal.label, report!.sourceUrl, report!.observedAt]).toEqual([
    'from_restaurant',
    `${site.url}/`,
    draft.readAt,
  ]);
});

test.each([
  ['user', 179, '9.25', false],
  ['team', 179, '9.25', false],
  ['user', 181, '9.25', true],
  ['user', 1, '8.75', true],
  ['owner', 1, '9.25', true],
  ['owner', 1, '2.00', false],
] as const)(
  'beside a %s price of %i days ago at %s, a line at 8.75 is selected by default: %s',
  async (source, dayCount, price, isSelected) => {
    const { restaurant, readWebsite, compare } = await createFixture();
    const userId = source === 'user' ? (await createUser()).id : null;
    await createPrice(restaurant, {
      source,
      userId,
      dishName: 'Lamb gyro',
      price,
      observedAt: getDateDaysAgo(dayCount),
    });

    const { lines } = await compare(await readWebsite());

    expect(lines[1]).toMatchObject({ dish: 'Lamb gyro', isSelected });
  },
);

test('a near match is offered the existing dish’s name', async () => {
  const { restaurant, readWebsite, compare } = await createFixture();
  await createPrice(restaurant, { dishName: 'Falafel wraps' });

  expect((await compare(await readWebsite())).lines[0]!.similarName).toBe(
    'Falafel wraps',
  );
});

test('the preview stores nothing', async () => {
  const { readWebsite, listPrices } = await createFixture();
  const lines = [
    { index: 1, dish: 'Lamb gyro', price: '8.75', isSideOrDrink: false },
  ];

  const meal = await previewCheapestMeal((await readWebsite()).id, {
    lines,
    goneMealIds: [],
  });

  expect([meal!.dishName, await listPrices()]).toEqual(['Lamb gyro', []]);
});

test('withdrawing keeps what users reported', async () => {
  const { restaurant, readWebsite, publish, listPrices } =
    await createFixture();
  const draft = await publish(await readWebsite());
  await createPrice(restaurant, {
    userId: (await createUser()).id,
    dishName: 'Lamb gyro',
    price: '8.75',
  });

  await withdraw(draft);

  expect(await listPrices()).toEqual(['Lamb gyro 8.75']);
});

describe('a changed menu', () => {
  async function createChangedFixture(names = {}) {
    const fixture = await createFixture();
    await fixture.publish(await fixture.readWebsite(), names);
    return { ...fixture, draft: await fixture.readWebsite(...CHANGED_LINES) };
  }

  test('is a draft of the differences', async () => {
    const { draft, compare } = await createChangedFixture();

    expect(await compare(draft)).toMatchObject({
      lines: [{ dish: 'Lamb gyro' }, { dish: 'Lentil soup' }],
      goneDishes: [{ meal: { dishName: 'Chicken shawarma' } }],
    });
  });

  test('replaces the old one when published', async () => {
    const { draft, publish, listPrices } = await createChangedFixture();

    await publish(draft);

    expect(await listPrices()).toEqual([
      'Lentil soup 5.00',
      'Falafel wrap 6.50',
      'Lamb gyro 9.50',
    ]);
  });

  test('keeps the name that the reviewer gave a dish', async () => {
    const { draft, publish, listPrices } = await createChangedFixture({
      'Lamb gyro': 'Gyro sandwich',
    });

    await publish(draft);

    expect(await listPrices()).toEqual([
      'Lentil soup 5.00',
      'Falafel wrap 6.50',
      'Gyro sandwich 9.50',
    ]);
  });

  test('gives way to the old one when withdrawn', async () => {
    const { draft, publish, listPrices } = await createChangedFixture();
    await publish(draft);

    await withdraw(draft);

    expect(await listPrices()).toEqual(PUBLISHED_PRICES);
  });

  test('leaves a gone dish unticked when a page could not be read', async () => {
    const { site, readWebsite, compare } = await createChangedFixture();
    site.pages['/dinner'] = (_request, response) =>
      response.writeHead(503).end();

    const draft = await readWebsite(
      ...CHANGED_LINES,
      'Baklava $2.00',
      '<a href="/dinner">Dinner</a>',
    );

    expect((await compare(draft)).goneDishes).toMatchObject([
      { isSelected: false },
    ]);
  });
});
