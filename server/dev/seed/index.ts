import type { Dependencies } from '../../src/dependencies.js';
import { getCity } from '../../src/modules/cities/get-city.js';
import { DEMO_CITIES } from './data/cities.js';
import { seedMembers, seedTeamMember } from './members.js';
import { seedRestaurants } from './restaurants.js';

/** Fills an empty database, whose cities are loaded, with invented members, restaurants and prices. */
export async function seedDemoData(
  _dependencies: Dependencies,
  _options: { photoDirectory?: string },
): Promise<void> {
  await seedTeamMember();
  for (const demoCity of DEMO_CITIES) {
    const city = await getCity(demoCity.id);
    const members = await seedMembers(city, demoCity.usernames);
    await seedRestaurants(demoCity, city, members);
  }
}
