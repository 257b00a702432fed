import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';

/** The review queues, as the sidebar and the overview show them. */
export async function listQueues() {
  const [counts] = await selectRows<Record<string, number>>(sql`SELECT
    (SELECT count(*)::int FROM photos WHERE status = 'pending' AND category <> 'profile') AS photos,
    (SELECT count(*)::int FROM photos WHERE status = 'pending' AND category = 'profile') AS "profilePhotos",
    (SELECT count(*)::int FROM restaurants WHERE status = 'pending') AS restaurants,
    (SELECT count(DISTINCT (target_type, target_id))::int FROM reports WHERE status = 'open') AS reports,
    (SELECT count(*)::int FROM meals JOIN restaurants ON restaurants.id = restaurant_id
      WHERE label = 'needs_check' AND status = 'active') AS prices`);
  return [
    { path: '/photos', text: 'Photos', icon: 'image', count: counts?.photos },
    {
      path: '/profile-photos',
      text: 'Profile photos',
      icon: 'person-circle',
      count: counts?.profilePhotos,
    },
    {
      path: '/pending-restaurants',
      text: 'New restaurants',
      icon: 'storefront',
      count: counts?.restaurants,
    },
    { path: '/reports', text: 'Reports', icon: 'flag', count: counts?.reports },
    {
      path: '/prices',
      text: 'Prices to check',
      icon: 'pricetag',
      count: counts?.prices,
    },
  ];
}
