import type { Dependencies } from '../../src/dependencies.js';
import type { Viewer } from '../../src/http/authentication.js';
import type { MediaStorage } from '../../src/integrations/media/index.js';
import { getCity } from '../../src/modules/cities/get-city.js';
import { AUSTIN, DEMO_CITIES } from './data/cities.js';
import type { DemoCity } from './data/types.js';
import { seedFoodlists } from './foodlists.js';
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
  const membersByCity = await Promise.all(
    DEMO_CITIES.map(demoCity =>
      seedCity(demoCity, mediaStorage, photoDirectory),
    ),
  );
  const memberIds = membersByCity.flat().map(member => member.id);
  await Promise.all(
    DEMO_CITIES.map(({ id }) => seedFoodlists({ cityId: id, memberIds })),
  );
}

/** Returns the city's members. */
async function seedCity(
  demoCity: DemoCity,
  mediaStorage: MediaStorage,
  photoDirectory: string | undefined,
): Promise<Viewer[]> {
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
  return members;
}
