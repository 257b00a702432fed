import { runCommand } from './cli/run-command.js';
import { createDependencies } from './create-dependencies.js';
import { connectDatabase } from './database/connection.js';
import { createMigrator } from './database/migrations.js';
import { runServer } from './server.js';

await runCommand(async () => {
  const dependencies = createDependencies(process.env);
  await connectDatabase(dependencies.config.databaseUrl);
  const pendingMigrations = await createMigrator().pending();
  if (pendingMigrations.length > 0) {
    throw new Error(
      `The database has ${pendingMigrations.length} pending migrations. Run "npm run migrate" first.`,
    );
  }
  await runServer(dependencies);
});
