import { CityStatistics } from '../../../models/city-statistics.js';
import { Identity } from '../../../models/identity.js';
import { TeamAction } from '../../../models/team-action.js';
import { prepareCityStatistics } from '../../../modules/city-statistics/statistics.js';
import { findPage, readListQuery } from '../paging.js';
import { definePage } from '../route.js';

/** Names are joined on read, because the log stores none. */
function listTeamActions(pageNumber: number) {
  return findPage(
    TeamAction,
    {
      include: [
        {
          association: 'actor',
          include: [{ model: Identity, as: 'identities', separate: true }],
        },
        'user',
        'restaurant',
        'list',
      ],
      order: [['id', 'DESC']],
    },
    pageNumber,
  );
}

async function listCityStatistics(pageNumber: number) {
  await prepareCityStatistics();
  return findPage(
    CityStatistics,
    { include: 'city', order: [['restaurantCount', 'DESC'], 'cityId'] },
    pageNumber,
  );
}

export const activityRoutes = [
  definePage('/', 'overview', async ({ request }) => ({
    page: await listCityStatistics(readListQuery(request).page),
    actions: (await listTeamActions(1)).rows,
  })),
  definePage('/activity', 'activity', async ({ request }) => ({
    page: await listTeamActions(readListQuery(request).page),
  })),
];
