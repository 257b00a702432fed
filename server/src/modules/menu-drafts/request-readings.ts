import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import { Restaurant } from '../../models/restaurant.js';
import { WebsiteReading } from '../../models/website-reading.js';
import { getDateDaysAgo } from '../../time.js';

export const READ_WEBSITE_JOB = 'read_website';
export const REREAD_INTERVAL_DAYS = 60;

export interface ReadWebsitePayload {
  restaurantId: string;
  /** Whether a menu that the team discarded or withdrew becomes a draft again. */
  offersRejectedMenu: boolean;
}

/** The URLs at which reading starts, in order. */
export function listStartUrls({
  menuUrl,
  website,
}: Pick<Restaurant, 'menuUrl' | 'website'>): string[] {
  return [...new Set([menuUrl, website])].filter(url => url !== null);
}

async function requestReadings(
  where: WhereOptions<Restaurant>,
  offersRejectedMenu: boolean,
  transaction: Transaction,
) {
  const restaurants = await Restaurant.scope('active').findAll({
    attributes: ['id', 'website', 'menuUrl'],
    where,
    order: ['name', 'id'],
    transaction,
  });
  const readable = restaurants.filter(
    restaurant => listStartUrls(restaurant).length > 0,
  );
  await WebsiteReading.bulkCreate(
    readable.map(({ id }) => ({
      restaurantId: id,
      status: 'queued',
      detail: null,
    })),
    { updateOnDuplicate: ['status', 'detail'], transaction },
  );
  for (const restaurant of readable) {
    const payload: ReadWebsitePayload = {
      restaurantId: restaurant.id,
      offersRejectedMenu,
    };
    await enqueueJob(READ_WEBSITE_JOB, payload, {
      transaction,
      jobKey: `${READ_WEBSITE_JOB}:${restaurant.id}`,
      queueName: URL.parse(listStartUrls(restaurant)[0] ?? '')?.hostname.slice(
        -100,
      ),
    });
  }
  return readable.length;
}

/** Queues a job for each listed restaurant of the city that has a website, and returns their number. */
export function requestCityReadings(
  cityId: string,
  transaction: Transaction,
): Promise<number> {
  return requestReadings({ cityId }, false, transaction);
}

/** Returns false if the restaurant is not listed or has no website. */
export async function requestRestaurantReading(
  restaurantId: string,
  transaction: Transaction,
): Promise<boolean> {
  return (await requestReadings({ id: restaurantId }, true, transaction)) > 0;
}

/** Queues the websites that were last read 60 days ago or more. A website with no earlier reading is not queued. */
export function requestDueReadings(): Promise<number> {
  return runInTransaction(async transaction => {
    const readings = await WebsiteReading.findAll({
      where: { readAt: { [Op.lte]: getDateDaysAgo(REREAD_INTERVAL_DAYS) } },
      transaction,
    });
    return requestReadings(
      { id: readings.map(reading => reading.restaurantId) },
      false,
      transaction,
    );
  });
}
