import { expect, onTestFinished, test } from 'vitest';
import { sequelize } from '../../database/connection.js';
import { createMigrator } from '../../database/migrations.js';
import { dumpDatabase, useTestDatabase } from '../database.js';

const databaseUrl = useTestDatabase();

test('migrating down and up again restores the schema', async () => {
  const schema = dumpDatabase(databaseUrl, '--schema-only');
  await createMigrator().down({ to: 0 });

  await createMigrator().up();
  expect(dumpDatabase(databaseUrl, '--schema-only')).toBe(schema);
});

test('migrating down leaves no table', async () => {
  await createMigrator().down({ to: 0 });
  onTestFinished(async () => void (await createMigrator().up()));
  expect(await sequelize.getQueryInterface().showAllTables()).toEqual([
    'migrations',
  ]);
});
