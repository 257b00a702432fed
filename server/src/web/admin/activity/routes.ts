import sql from 'sql-template-tag';
import { readListQuery, selectPage } from '../paging.js';
import { definePage } from '../route.js';

/** Names are joined on read, because the log stores none. */
function listTeamActions(pageNumber: number) {
  return selectPage(
    sql`SELECT type, detail, team_actions.created_at AS "createdAt", actors.username AS "actorName",
        (SELECT min(email) FROM identities WHERE user_id = actor_id) AS "actorEmail",
        members.username AS "memberName", restaurant_id AS "restaurantId", restaurants.name AS "restaurantName",
        list_id AS "listId", foodlists.title AS "listTitle"
      FROM team_actions
      LEFT JOIN users actors ON actors.id = actor_id
      LEFT JOIN users members ON members.id = member_id
      LEFT JOIN restaurants ON restaurants.id = restaurant_id
      LEFT JOIN foodlists ON foodlists.id = list_id
      ORDER BY team_actions.id DESC`,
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
