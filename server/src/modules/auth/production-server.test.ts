import supertest from 'supertest';
import { expect, it } from 'vitest';
import { useTestDatabase } from '../../test/database.js';
import { startProductionServer } from '../../test/server-process.js';

const databaseUrl = useTestDatabase();

it('has no test login, logged codes or fake provider', async () => {
  const request = supertest((await startProductionServer(databaseUrl)).origin);

  await request.post('/dev/sessions').send({ username: 'maya' }).expect(404);
  await request
    .post('/dev/apple/authorizations')
    .send({ email: 'maya@example.test' })
    .expect(404);
  await request.get('/dev/codes').expect(404);
  expect((await request.get('/auth/options')).body.providers).toEqual([]);
});
