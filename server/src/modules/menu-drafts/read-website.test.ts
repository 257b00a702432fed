import { describe, expect, test, vi } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { WebsiteReading } from '../../models/website-reading.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import { createPrice, createUser } from '../../test/factories.js';
import { createRestaurantWithWebsite } from '../../test/menu-drafts.js';
import { DELI_LINES } from '../../test/menu-reading.js';
import { getDateDaysAgo } from '../../time.js';
import { markMealsNotServed } from '../prices/team-corrections.js';
import {
  requestDueReadings,
  requestRestaurantReading,
} from './request-readings.js';
import { discardMenuDraft } from './review-draft.js';

const { dependencies } = useTestApp();
const createFixture = () => createRestaurantWithWebsite(dependencies);

async function getStatus(restaurant: { id: string }) {
  return (await WebsiteReading.findByPk(restaurant.id))!.status;
}

test('reading a website makes nothing public', async () => {
  const { readWebsite, listPrices } = await createFixture();

  const draft = await readWebsite();

  expect([draft.lines.length, await listPrices()]).toEqual([3, []]);
});

test('a second reading keeps the pending draft', async () => {
  const { readWebsite } = await createFixture();
  const draft = await readWebsite();

  expect((await readWebsite()).id).toBe(draft.id);
});

test.each([
  ['no_prices', { '/': 'Open daily' }],
  ['robots', { '/robots.txt': 'User-agent: *\nDisallow: /' }],
])('the outcome %s is stored', async (status, pages) => {
  const { site, restaurant, readWebsite } = await createFixture();
  Object.assign(site.pages, pages);

  await readWebsite();

  expect(await getStatus(restaurant)).toBe(status);
});

test('the home page is read when the menu link is a delivery platform', async () => {
  const { restaurant, readWebsite } = await createFixture();
  await restaurant.update({ menuUrl: 'https://www.doordash.com/store/luz' });

  expect((await readWebsite()).lines).toHaveLength(3);
});

test('an unexpected error ends only that reading', async () => {
  const { restaurant, readWebsite } = await createFixture();
  vi.spyOn(dependencies.logger, 'error').mockImplementation(() => {});
  vi.spyOn(dependencies.menuReader, 'read').mockRejectedValue(
    new TypeError('bug'),
  );

  await readWebsite();

  expect(await getStatus(restaurant)).toBe('unreadable');
});

test.each([
  [59, 'drafted'],
  [60, 'queued'],
])(
  'a website that was read %i days ago is %s after the nightly job',
  async (dayCount, status) => {
    const { restaurant, readWebsite } = await createFixture();
    await readWebsite();
    await WebsiteReading.update(
      { readAt: getDateDaysAgo(dayCount) },
      { where: { restaurantId: restaurant.id } },
    );

    await requestDueReadings();

    expect(await getStatus(restaurant)).toBe(status);
  },
);

describe('an unchanged menu', () => {
  async function createPublishedFixture() {
    const fixture = await createFixture();
    await fixture.publish(await fixture.readWebsite());
    setCurrentTime(getDateDaysAgo(-60));
    return fixture;
  }

  test('makes no draft', async () => {
    const { readWebsite } = await createPublishedFixture();

    expect(await readWebsite(...DELI_LINES.toReversed())).toBeNull();
  });

  test('counts as read that day', async () => {
    const { readWebsite, getMeal } = await createPublishedFixture();

    await readWebsite();

    expect((await getMeal('Lamb gyro')).observedAt.getTime()).toBeGreaterThan(
      getDateDaysAgo(1).getTime(),
    );
  });

  test('restores no price and no dish', async () => {
    const { restaurant, readWebsite, getMeal, listPrices } =
      await createPublishedFixture();
    await createPrice(restaurant, {
      userId: (await createUser()).id,
      dishName: 'Lamb gyro',
      price: '9.25',
    });
    const { id } = await getMeal('Falafel wrap');
    await runInTransaction(transaction =>
      markMealsNotServed([id], transaction),
    );

    await readWebsite();

    expect(await listPrices()).toEqual([
      'Chicken shawarma 7.95',
      'Lamb gyro 9.25',
    ]);
  });
});

describe('a discarded menu', () => {
  async function createDiscardedFixture() {
    const fixture = await createFixture();
    const { id } = await fixture.readWebsite();
    await runInTransaction(transaction => discardMenuDraft(id, transaction));
    return fixture;
  }

  test('makes no draft when its city is read again', async () => {
    expect(await (await createDiscardedFixture()).readWebsite()).toBeNull();
  });

  test('makes a draft when the team requests a reading of its restaurant', async () => {
    const { restaurant } = await createDiscardedFixture();

    await runInTransaction(transaction =>
      requestRestaurantReading(restaurant.id, transaction),
    );
    await runDueJobs(dependencies);

    expect(await getStatus(restaurant)).toBe('drafted');
  });
});
