import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, inject } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/databases.js';
import { connectDatabase, disconnectDatabase } from '../database/connection.js';
import { createMigrator } from '../database/migrations.js';

const LAST_MIGRATION_OF_FORMAT_1 = '100-ranking-speed';

/** Gives the test file one database with the schema of format 1, shared by its tests, and returns its URL. */
export function useReleasedDatabase(): string {
  const databaseUrl = `${inject('templateDatabaseUrl')}_${randomBytes(4).toString('hex')}`;
  beforeAll(async () => {
    await createDatabaseIfAbsent(databaseUrl);
    await connectDatabase(databaseUrl);
    await createMigrator().up({ to: LAST_MIGRATION_OF_FORMAT_1 });
  });
  afterAll(async () => {
    await disconnectDatabase();
    await dropDatabase(databaseUrl);
  });
  return databaseUrl;
}
