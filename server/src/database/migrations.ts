import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  runMigrations as migrateJobQueue,
  Logger as JobLogger,
} from 'graphile-worker';
import { SequelizeStorage, Umzug } from 'umzug';
import { runInTransaction, sequelize } from './connection.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

async function executeSqlFile(fileName: string): Promise<void> {
  const statements = await readFile(
    path.join(MIGRATIONS_DIRECTORY, fileName),
    'utf8',
  );
  await runInTransaction(transaction =>
    sequelize.query(statements, { transaction }),
  );
}

export function createMigrationStorage(): SequelizeStorage {
  return new SequelizeStorage({ sequelize, tableName: 'migrations' });
}

export function createMigrator(): Umzug {
  return new Umzug({
    migrations: {
      glob: ['*.up.sql', { cwd: MIGRATIONS_DIRECTORY }],
      resolve: ({ name: fileName }) => {
        const name = path.basename(fileName, '.up.sql');
        return {
          name,
          up: () => executeSqlFile(fileName),
          down: () => executeSqlFile(`${name}.down.sql`),
        };
      },
    },
    storage: createMigrationStorage(),
    logger: undefined,
  });
}

/** Applies pending migrations, the job queue's included, and returns the names of ours. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await migrateJobQueue({
    connectionString: databaseUrl,
    logger: new JobLogger(() => () => undefined),
  });
  const migrations = await createMigrator().up();
  return migrations.map(migration => migration.name);
}
