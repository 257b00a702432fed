import { expect, test } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { createMigrator } from '../../database/migrations.js';
import { dumpDatabase, useTestDatabase } from '../database.js';

const databaseUrl = useTestDatabase();

test('migrating down leaves no table, and up again gives the same schema', async () => {
  const schema = dumpDatabase(databaseUrl, '--schema-only');
  await createMigrator().down({ to: 0 });
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual([
    'migrations',
  ]);
  await createMigrator().up();
  expect(dumpDatabase(databaseUrl, '--schema-only')).toBe(schema);
});
