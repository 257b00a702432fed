import { MenuDraft } from '../../models/menu-draft.js';
import { Photo } from '../../models/photo.js';
import { Report } from '../../models/report.js';
import { Restaurant } from '../../models/restaurant.js';
import { countPricesToCheck } from './prices/read-meals.js';

/** The review queues, as the sidebar and the overview show them. */
export async function listQueues() {
  const [
    menuCount,
    photoCount,
    profilePhotoCount,
    restaurantCount,
    reportCounts,
    priceCount,
  ] = await Promise.all([
    MenuDraft.scope('queued').count(),
    Photo.scope(['ofRestaurants', 'notWithdrawn']).count({
      where: { status: 'pending' },
    }),
    Photo.scope(['ofProfiles', 'notWithdrawn']).count({
      where: { status: 'pending' },
    }),
    Restaurant.scope('awaitingReview').count(),
    Report.scope('open').count({ group: ['targetType', 'targetId'] }),
    countPricesToCheck(),
  ]);
  return [
    {
      path: '/menus',
      text: 'Menus to review',
      icon: 'reader',
      count: menuCount,
    },
    { path: '/photos', text: 'Photos', icon: 'image', count: photoCount },
    {
      path: '/profile-photos',
      text: 'Profile photos',
      icon: 'person-circle',
      count: profilePhotoCount,
    },
    {
      path: '/pending-restaurants',
      text: 'New restaurants',
      icon: 'storefront',
      count: restaurantCount,
    },
    {
      path: '/reports',
      text: 'Reports',
      icon: 'flag',
      count: reportCounts.length,
    },
    {
      path: '/prices',
      text: 'Prices to check',
      icon: 'pricetag',
      count: priceCount,
    },
  ];
}
