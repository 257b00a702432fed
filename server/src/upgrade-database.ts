import { updateCities } from './commands/update-cities.js';
import { createDataMigrator } from './data-migrations/index.js';
import { createMigrator, migrateDatabase } from './database/migrations.js';

/** Brings the schema, the cities and the stored data up to date, and returns the names of the applied migrations. */
export async function upgradeDatabase(databaseUrl: string): Promise<string[]> {
  const schemaMigrationNames = await migrateDatabase(databaseUrl);
  await updateCities();
  const dataMigrations = await createDataMigrator().up();
  return [...schemaMigrationNames, ...dataMigrations.map(({ name }) => name)];
}

export async function assertDatabaseIsUpgraded(): Promise<void> {
  const pendingCount =
    (await createMigrator().pending()).length +
    (await createDataMigrator().pending()).length;
  if (pendingCount > 0) {
    throw new Error(
      `The database has ${pendingCount} pending migrations. Run "npm run migrate --prefix server" first.`,
    );
  }
}
