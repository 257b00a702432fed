import { expect, test } from 'vitest';
import { useTestApp } from '../test/app.js';
import { createUser } from '../test/factories.js';

const { request } = useTestApp();

test("no cache may store a user's response", async () => {
  const response = await request(await createUser())
    .get('/me')
    .expect(200);

  expect(response.get('Cache-Control')).toBe('no-store');
});

test('a long response is compressed', async () => {
  const response = await request().get('/auth/phone-countries').expect(200);

  expect(response.get('Content-Encoding')).toBe('gzip');
});
