import { MenuDraft } from '../../models/menu-draft.js';
import { Photo } from '../../models/photo.js';
import { Restaurant } from '../../models/restaurant.js';
import { countUpToLimit } from './paging.js';
import { countPricesToCheck } from './prices/read-meals.js';
import { countReportedTargets } from './reports/queries.js';

function countPendingPhotos(scope: 'ofRestaurants' | 'ofProfiles') {
  return countUpToLimit(Photo.scope(scope), {
    where: { status: 'pending' },
    include: { association: 'user', attributes: [], where: { bannedAt: null } },
    order: ['createdAt'],
  });
}

/** The review queues, as the sidebar and the overview show them. */
export async function listQueues() {
  const [
    menuCount,
    photoCount,
    profilePhotoCount,
    restaurantCount,
    reportCount,
    priceCount,
  ] = await Promise.all([
    countUpToLimit(MenuDraft.scope('queued'), { order: ['createdAt'] }),
    countPendingPhotos('ofRestaurants'),
    countPendingPhotos('ofProfiles'),
    countUpToLimit(Restaurant.scope('awaitingReview'), {
      order: ['createdAt'],
    }),
    countReportedTargets(),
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
      count: reportCount,
    },
    {
      path: '/prices',
      text: 'Prices to check',
      icon: 'pricetag',
      count: priceCount,
    },
  ];
}
