import { randomUUID } from 'node:crypto';
import type { Client } from 'pg';
import type { ApiDriver, TestUser } from './ApiDriver';

export interface TestFoodlist {
  id: string;
  title: string;
  restaurants: { id: string; name: string }[];
}

/** Copies the restaurants of a demo list in Lisbon to a new list, which has no votes or followers. */
export async function createFoodlist(
  database: Client,
  title = `List ${randomUUID().slice(0, 8)}`,
): Promise<TestFoodlist> {
  const id = randomUUID();
  const { rows: restaurants } = await database.query<
    TestFoodlist['restaurants'][number]
  >(
    `WITH source AS (
      SELECT id, city_id FROM foodlists WHERE title = 'Lunch like a local for under €8'
    ), list AS (
      INSERT INTO foodlists (id, title, search_text, city_id, official, published_at, updated_at)
      SELECT $1, $2, '', city_id, true, $3, $3 FROM source
    ), items AS (
      INSERT INTO list_items (list_id, restaurant_id, position)
      SELECT $1, restaurant_id, position FROM list_items JOIN source ON source.id = list_id RETURNING *
    )
    SELECT id, name FROM items JOIN restaurants ON id = restaurant_id ORDER BY position`,
    [id, title, new Date()],
  );
  return { id, title, restaurants };
}

/** A user who follows `list` and has no quiet hours, so that tests pass at any time of day. */
export async function createFollower(
  api: ApiDriver,
  list: { id: string },
): Promise<TestUser> {
  const user = await api.createUser();
  await api.fetchJson('PUT', `/foodlists/${list.id}/follow`, { user });
  await api.fetchJson('PATCH', '/me/notification-settings', {
    user,
    data: { quietStart: '00:00', quietEnd: '00:00' },
  });
  return user;
}

/** Casts the five down-votes that remove the list's last restaurant. */
export async function voteOutLastRestaurant(
  api: ApiDriver,
  list: TestFoodlist,
): Promise<void> {
  for (let index = 0; index < 5; index++) {
    await api.fetchJson(
      'PUT',
      `/foodlists/${list.id}/items/${list.restaurants.at(-1)?.id}/vote`,
      {
        user: await api.createUser(),
        data: { clientId: randomUUID(), value: -1 },
      },
    );
  }
}
