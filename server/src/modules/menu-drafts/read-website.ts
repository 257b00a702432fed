import type { Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { MenuDraft } from '../../models/menu-draft.js';
import { Restaurant } from '../../models/restaurant.js';
import {
  WebsiteReading,
  type ReadingStatus,
} from '../../models/website-reading.js';
import { getCity } from '../cities/get-city.js';
import type { MenuLocale } from '../menu-reading/menu-item.js';
import { renewPriceReports } from '../prices/edit-meals.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';
import {
  crawlWebsite,
  type Crawler,
  type CrawlResult,
} from '../website-crawling/crawl-website.js';
import {
  buildDraftContent,
  createMenuDraft,
  haveSameLines,
  type DraftContent,
} from './create-draft.js';
import { listStartUrls, type ReadWebsitePayload } from './request-readings.js';

/** Crawls from each URL until one gives a menu. Failing that, returns the last result that was not a platform. */
async function crawlFirstMenu(
  crawler: Crawler,
  urls: string[],
  locale: MenuLocale,
  signal: AbortSignal,
) {
  const results: CrawlResult[] = [];
  for (const url of urls) {
    const result = await crawlWebsite(crawler, url, locale, { signal });
    if (result.pages.length > 0) return result;
    results.push(result);
  }
  return (
    results.findLast(
      ({ failures }) => failures[0]?.error.failure !== 'platform',
    ) ?? results[0]
  );
}

/** Renews the published prices if the menu is as it was, and otherwise leaves one pending draft of it. */
async function saveMenu(
  { restaurantId, offersRejectedMenu }: ReadWebsitePayload,
  content: DraftContent,
  transaction: Transaction,
): Promise<ReadingStatus> {
  const findLatestDraft = (...status: MenuDraft['status'][]) =>
    MenuDraft.findOne({
      where: { restaurantId, isCrawled: true, status },
      order: [['createdAt', 'DESC']],
      transaction,
    });
  const pending = await findLatestDraft('pending');
  const published = await findLatestDraft('published');
  const reviewed = await findLatestDraft('published', 'discarded', 'withdrawn');
  if (pending && haveSameLines(pending, content)) {
    await pending.update({ readAt: new Date() }, { transaction });
    return 'drafted';
  }
  await pending?.destroy({ transaction });
  if (published && haveSameLines(published, content)) {
    const reportIds =
      published.publication?.lineReportIds.filter(id => id !== null) ?? [];
    await renewPriceReports(reportIds, new Date(), transaction);
    return 'unchanged';
  }
  if (reviewed && !offersRejectedMenu && haveSameLines(reviewed, content))
    return 'unchanged';
  await createMenuDraft(
    {
      restaurantId,
      source: 'website',
      isCrawled: true,
      previousDraftId: published?.id ?? null,
    },
    content,
    transaction,
  );
  return 'drafted';
}

export async function saveReadingOutcome(
  restaurantId: string,
  status: ReadingStatus,
  detail: string | null = null,
) {
  await WebsiteReading.upsert({
    restaurantId,
    status,
    detail,
    readAt: new Date(),
  });
}

/** Reads a restaurant's website, and stores the outcome. */
export async function readWebsite(
  crawler: Crawler,
  payload: ReadWebsitePayload,
  signal: AbortSignal,
): Promise<void> {
  const { restaurantId } = payload;
  const restaurant = await Restaurant.scope('active').findByPk(restaurantId);
  const city = restaurant && (await getCity(restaurant.cityId));
  const result =
    city &&
    (await crawlFirstMenu(crawler, listStartUrls(restaurant), city, signal));
  if (!result) {
    // Since the job was queued, the restaurant or its website was removed.
    await WebsiteReading.destroy({ where: { restaurantId } });
    return;
  }
  if (result.pages.length === 0) {
    const error = result.failures[0]?.error;
    await saveReadingOutcome(
      restaurantId,
      error?.failure ?? 'no_prices',
      error?.message,
    );
    return;
  }
  const content = buildDraftContent(
    result.pages.map(page => ({ ...page, name: page.url })),
    city,
    result.failures.map(
      ({ url, error }) => `${url} was not read. ${error.message}`,
    ),
  );
  const status = await runInTransaction(transaction =>
    changeRestaurant(restaurantId, transaction, async ({ mergedIntoId }) =>
      // A draft of a restaurant that was merged during the crawl could never be reviewed.
      mergedIntoId ? null : saveMenu(payload, content, transaction),
    ),
  );
  if (status) await saveReadingOutcome(restaurantId, status);
  else await WebsiteReading.destroy({ where: { restaurantId } });
}
