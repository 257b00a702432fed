import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/routes.js';
import { cityRoutes } from './modules/cities/routes.js';
import { foodlistRoutes } from './modules/foodlists/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { menuScanRoutes } from './modules/menu-scans/routes.js';
import { moderationRoutes } from './modules/moderation/routes.js';
import { nearbyRoutes } from './modules/nearby/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { photoRoutes } from './modules/photos/routes.js';
import { priceRoutes } from './modules/prices/routes.js';
import { restaurantRoutes } from './modules/restaurants/routes.js';
import { searchRoutes } from './modules/search/routes.js';
import { userRoutes } from './modules/users/routes.js';
import { voteRoutes } from './modules/votes/routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...cityRoutes,
  ...foodlistRoutes,
  ...healthRoutes,
  ...menuScanRoutes,
  ...moderationRoutes,
  ...nearbyRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...priceRoutes,
  ...restaurantRoutes,
  ...searchRoutes,
  ...userRoutes,
  ...voteRoutes,
];
