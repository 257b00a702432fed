import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Viewer } from '../../src/http/authentication.js';
import type { MediaStorage } from '../../src/integrations/media/index.js';
import { Meal } from '../../src/models/meal.js';
import { Restaurant } from '../../src/models/restaurant.js';
import type { CityResponse } from '../../src/modules/cities/city-response.js';
import { createReport } from '../../src/modules/moderation/reports.js';
import { submitProfilePhoto } from '../../src/modules/photos/profile-photos.js';
import { addRestaurantPhoto } from '../../src/modules/photos/restaurant-photos.js';
import { createMealCorrection } from '../../src/modules/prices/create-meal-correction.js';
import { createPriceReports } from '../../src/modules/prices/create-price-reports.js';
import { createRestaurant } from '../../src/modules/restaurants/create-restaurant.js';
import { createRecommendation } from '../../src/modules/restaurants/recommendations.js';
import { getOffsetPosition } from './restaurants.js';
import { pickUser } from './users.js';

/** Gives the admin console something in each queue. The authors are Austin's least active users. */
export async function seedReviewQueues(
  austin: CityResponse,
  users: Viewer[],
  mediaStorage: MediaStorage,
): Promise<void> {
  const author = pickUser(users, -2);
  const reporter = pickUser(users, -3);
  await seedPendingRestaurants(austin, author);
  await seedPendingPhotos(author, mediaStorage);
  await seedOpenReports(author, pickUser(users, -1));
  await seedPricesToCheck(author, reporter);
}

/** One is ready to approve, one has no coordinates, and one is named like a chain. */
async function seedPendingRestaurants(
  austin: CityResponse,
  author: Viewer,
): Promise<void> {
  const drafts = [
    {
      name: 'Tamales Doña Chayo',
      address: '118 Agave Street',
      category: 'mexican',
      ...getOffsetPosition(austin, [1_320, -480]),
    },
    {
      name: 'Uncle Femi’s Jollof Truck',
      address: 'Behind the farmers’ market',
      category: 'home_cooking',
    },
    {
      name: 'Subway Grackle Street',
      address: '260 Grackle Street',
      category: 'sandwiches',
      ...getOffsetPosition(austin, [-640, 1_180]),
    },
  ] as const;
  for (const draft of drafts) {
    const { id } = await createRestaurant(
      {
        ...draft,
        clientId: randomUUID(),
        cityId: austin.id,
        isIndependent: true,
      },
      author,
    );
    await createRecommendation(id, author);
  }
}

async function seedPendingPhotos(
  author: Viewer,
  mediaStorage: MediaStorage,
): Promise<void> {
  const dishColors = [
    ['Dosa Junction', '#D99A3D'],
    ['Brick & Basil', '#C9452C'],
  ] as const;
  for (const [name, color] of dishColors) {
    const upload = await drawPlate(color);
    await addRestaurantPhoto(
      author,
      { restaurantId: await getRestaurantId(name), upload, category: 'food' },
      mediaStorage,
    );
  }
  await submitProfilePhoto(author.id, await drawPlate('#7FA650'), mediaStorage);
}

async function seedOpenReports(
  reporter: Viewer,
  reportedUser: Viewer,
): Promise<void> {
  const meal = await getMeal('Sicilian pizza square');
  const restaurantId = await getRestaurantId('Gulf Breeze Fish Shack');
  await createReport(reporter.id, {
    targetType: 'meal',
    targetId: meal.id,
    reason: 'false_price',
    note: 'The board by the till shows a dollar more.',
  });
  await createReport(reporter.id, {
    targetType: 'restaurant',
    targetId: restaurantId,
    reason: 'closed',
  });
  await createReport(reporter.id, {
    targetType: 'profile',
    targetId: reportedUser.id,
    reason: 'spam',
  });
}

/** A price with a slipped decimal point, a suggested name, and a dish that one user could not order. */
async function seedPricesToCheck(
  author: Viewer,
  reporter: Viewer,
): Promise<void> {
  const restaurantId = await getRestaurantId('Gulf Breeze Fish Shack');
  const [price] = await createPriceReports(author, {
    clientId: randomUUID(),
    restaurantId,
    source: 'user',
    lines: [{ dishName: 'Shrimp taco plat', price: '0.95' }],
  });
  assert(price);
  await createMealCorrection(reporter, price.meal.id, {
    clientId: randomUUID(),
    type: 'wrong_name',
    dishName: 'Shrimp taco plate',
  });
  const meal = await getMeal('Sicilian pizza square');
  await createMealCorrection(author, meal.id, {
    clientId: randomUUID(),
    type: 'not_served',
    note: 'They only do whole pies at the weekend.',
  });
}

function getMeal(dishName: string): Promise<Meal> {
  return Meal.findOne({ where: { dishName }, rejectOnEmpty: true });
}

async function getRestaurantId(name: string): Promise<string> {
  return (await Restaurant.findOne({ where: { name }, rejectOnEmpty: true }))
    .id;
}

/** A JPEG of a plate on a table, so that the photo queue needs no photo files. */
function drawPlate(dishColor: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#8A5A3B"/>
    <circle cx="410" cy="314" r="250" fill="#6E462D"/>
    <circle cx="400" cy="300" r="250" fill="#FFFFFF"/>
    <circle cx="400" cy="300" r="195" fill="#F1EDE6"/>
    <circle cx="400" cy="300" r="160" fill="${dishColor}"/>
    <g fill="#FFF3D6"><circle cx="340" cy="250" r="34"/><circle cx="465" cy="290" r="40"/><circle cx="375" cy="380" r="30"/></g>
    <g fill="#2F7D3B"><ellipse cx="420" cy="205" rx="26" ry="13"/><ellipse cx="305" cy="325" rx="13" ry="26"/><ellipse cx="460" cy="380" rx="24" ry="12"/></g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
