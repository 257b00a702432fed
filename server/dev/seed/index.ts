import type { Dependencies } from '../../src/dependencies.js';
import { getCity } from '../../src/modules/cities/get-city.js';
import { AUSTIN, DEMO_CITIES } from './data/cities.js';
import { seedFollows, seedMembers, seedTeamMember } from './members.js';
import { seedPhotos } from './photos.js';
import { seedRestaurants } from './restaurants.js';
import { seedReviewQueues } from './review-queues.js';

/** Fills a database that has only its cities with invented members, restaurants, prices and Foodlists. */
export async function seedDemoData(
  { mediaStorage }: Dependencies,
  { photoDirectory }: { photoDirectory?: string },
): Promise<void> {
  await seedTeamMember();
  await Promise.all(
    DEMO_CITIES.map(async demoCity => {
      const city = await getCity(demoCity.id);
      const members = await seedMembers(city, demoCity.usernames);
      await seedFollows(members);
      const restaurants = await seedRestaurants(demoCity, city, members);
      if (photoDirectory) {
        await seedPhotos(photoDirectory, restaurants, members, mediaStorage);
      }
      if (demoCity === AUSTIN) {
        await seedReviewQueues(city, members, mediaStorage);
      }
    }),
  );
}
