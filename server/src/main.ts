import { runCommand } from './cli/run-command.js';
import { createDependencies } from './create-dependencies.js';
import { connectDatabase } from './database/connection.js';
import { runServer } from './server.js';
import { assertDatabaseIsUpgraded } from './upgrade-database.js';

await runCommand(async () => {
  const dependencies = createDependencies(process.env);
  await connectDatabase(dependencies.config.databaseUrl, { hasTimeouts: true });
  await assertDatabaseIsUpgraded();
  await runServer(dependencies);
});
