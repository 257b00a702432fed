import type { Dependencies } from '../../src/dependencies.js';
import type { Viewer } from '../../src/http/authentication.js';
import type { MediaStorage } from '../../src/integrations/media/index.js';
import { getCity } from '../../src/modules/cities/get-city.js';
import { refreshReferencePrices } from '../../src/modules/prices/reference-prices.js';
import { AUSTIN, DEMO_CITIES } from './data/cities.js';
import type { DemoCity } from './data/types.js';
import { seedFoodlists } from './foodlists.js';
import { seedPhotos } from './photos.js';
import { seedRestaurants } from './restaurants.js';
import { seedReviewQueues } from './review-queues.js';
import { seedFollows, seedTeamMember, seedUsers } from './users.js';

/** Fills a database that has only its cities with invented users, restaurants, prices and Foodlists. */
export async function seedDemoData(
  { mediaStorage }: Dependencies,
  { photoDirectory }: { photoDirectory?: string },
): Promise<void> {
  await seedTeamMember();
  const usersByCity = await Promise.all(
    DEMO_CITIES.map(demoCity =>
      seedCity(demoCity, mediaStorage, photoDirectory),
    ),
  );
  await refreshReferencePrices();
  const userIds = usersByCity.flat().map(user => user.id);
  await Promise.all(
    DEMO_CITIES.map(({ id }) => seedFoodlists({ cityId: id, userIds })),
  );
}

/** Returns the city's users. */
async function seedCity(
  demoCity: DemoCity,
  mediaStorage: MediaStorage,
  photoDirectory: string | undefined,
): Promise<Viewer[]> {
  const city = await getCity(demoCity.id);
  const users = await seedUsers(city, demoCity.usernames);
  await seedFollows(users);
  const restaurants = await seedRestaurants(demoCity, city, users);
  if (photoDirectory) {
    await seedPhotos(photoDirectory, restaurants, users, mediaStorage);
  }
  if (demoCity === AUSTIN) {
    await seedReviewQueues(city, users, mediaStorage);
  }
  return users;
}
