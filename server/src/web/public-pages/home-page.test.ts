import { describe, expect, test } from 'vitest';
import { readConfig } from '../../config.js';
import { createTestEnvironment, useTestApp } from '../../test/app.js';
import { useTestDatabase } from '../../test/database.js';
import { createListedRestaurant } from '../../test/foodlist-factories.js';

const APP_STORE_URL = 'https://apps.apple.com/app/id123456789';
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=app.fairplate';

const databaseUrl = useTestDatabase();

describe('with no store settings', () => {
  const { request } = useTestApp({}, databaseUrl);

  test('the root is a page that opens the app', async () => {
    const { text } = await request()
      .get('/')
      .expect(200)
      .expect('Content-Type', /html/);

    expect(text).toContain('href="fairplate://"');
  });

  test('the root names no store', async () => {
    const { text } = await request().get('/');

    expect(text).not.toMatch(/App Store|Google Play/);
  });
});

describe('with store settings', () => {
  const config = readConfig({
    ...createTestEnvironment(databaseUrl),
    APP_STORE_URL,
    PLAY_STORE_URL,
  });
  const { request } = useTestApp({ config }, databaseUrl);

  test('each public page links to both stores', async () => {
    const { list, restaurant } = await createListedRestaurant();

    for (const path of ['/', `/lists/${list.id}`, `/places/${restaurant.id}`]) {
      const { text } = await request().get(path).expect(200);

      expect(text).toContain(`href="${APP_STORE_URL}"`);
      expect(text).toContain(`href="${PLAY_STORE_URL}"`);
    }
  });
});
