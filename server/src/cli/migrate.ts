import { upgradeDatabase } from '../upgrade-database.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async databaseUrl => {
  const migrationNames = await upgradeDatabase(databaseUrl);
  console.log(
    `The database is up to date. Migrations applied: ${migrationNames.join(', ') || 'none'}`,
  );
});
