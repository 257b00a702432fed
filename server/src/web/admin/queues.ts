import { Photo } from '../../models/photo.js';
import { Report } from '../../models/report.js';
import { Restaurant } from '../../models/restaurant.js';
import { countPricesToCheck } from './prices/read-meals.js';

/** The review queues, as the sidebar and the overview show them. */
export async function listQueues() {
  const [
    photoCount,
    profilePhotoCount,
    restaurantCount,
    reportCounts,
    priceCount,
  ] = await Promise.all([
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
