import { Op } from 'sequelize';
import { CityStatistics } from '../../models/city-statistics.js';
import { WebsiteReading } from '../../models/website-reading.js';
import {
  countWebsitesByCity,
  type CityWebsites,
} from '../menu-drafts/queries.js';
import {
  countCityPrices,
  estimateRowCount,
  listRestaurantCityIds,
} from './queries.js';

/** Up to this many restaurants and price reports, counting takes milliseconds, so a page can do it. */
const MAX_LIVE_ROW_COUNT = 15_000;

async function saveStatistics(cityId: string, computedAt: Date): Promise<void> {
  const [websites] = await countWebsitesByCity(cityId);
  await CityStatistics.upsert({
    ...(await countCityPrices(cityId)),
    cityId,
    websiteCount: websites?.websiteCount ?? 0,
    readingCounts: websites?.statusCounts ?? {},
    computedAt,
  });
}

/** Counts each city in statements of its own, so that the statement timeout applies per city. */
export async function refreshCityStatistics(): Promise<void> {
  const computedAt = new Date();
  const cityIds = await listRestaurantCityIds();
  for (const cityId of cityIds) {
    await saveStatistics(cityId, computedAt);
  }
  await CityStatistics.destroy({ where: { cityId: { [Op.notIn]: cityIds } } });
}

async function canCountLive(): Promise<boolean> {
  return (await estimateRowCount()) <= MAX_LIVE_ROW_COUNT;
}

/** Call before reading `CityStatistics`. A large database keeps the job's figures, unless the job has never run. */
export async function prepareCityStatistics(): Promise<void> {
  if ((await canCountLive()) || !(await CityStatistics.findOne())) {
    await refreshCityStatistics();
  }
}

/** `countWebsitesByCity`. A large database gives the job's figures, unless websites were queued or read since. */
export async function listCityWebsites(
  cityId?: string,
): Promise<CityWebsites[]> {
  const statistics = await CityStatistics.findAll({
    where: cityId ? { cityId } : {},
    include: 'city',
    order: [['websiteCount', 'DESC'], 'cityId'],
  });
  const isOutdated =
    !statistics[0] ||
    (await canCountLive()) ||
    (await WebsiteReading.findOne({
      where: {
        [Op.or]: {
          status: 'queued',
          readAt: { [Op.gt]: statistics[0].computedAt },
        },
      },
    }));
  if (isOutdated) return countWebsitesByCity(cityId);
  return statistics
    .filter(({ websiteCount }) => websiteCount > 0)
    .map(({ cityId, city, websiteCount, readingCounts }) => ({
      cityId,
      cityName: city!.name,
      websiteCount,
      statusCounts: readingCounts,
    }));
}
