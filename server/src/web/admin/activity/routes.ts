import { Identity } from '../../../models/identity.js';
import { TeamAction } from '../../../models/team-action.js';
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

export const activityRoutes = [
  definePage('/', 'overview', async () => ({
    actions: (await listTeamActions(1)).rows,
  })),
  definePage('/activity', 'activity', async ({ request }) => ({
    page: await listTeamActions(readListQuery(request).page),
  })),
];
