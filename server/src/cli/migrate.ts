import { migrateDatabase } from '../database/migrations.js';
import { loadCities } from '../modules/cities/load-cities.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async databaseUrl => {
  const migrationNames = await migrateDatabase(databaseUrl);
  await loadCities();
  console.log(
    `The database is up to date. Migrations applied: ${migrationNames.join(', ') || 'none'}`,
  );
});
