import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Umzug } from 'umzug';
import { createMigrationStorage } from '../database/migrations.js';

interface DataMigration {
  migrateData: () => Promise<void>;
}

/**
 * A data migration is a `<timestamp>-<name>.ts` file in this directory that exports `migrateData`. It calls the
 * application's current code, so it runs after every schema migration. It chooses its own transactions, and so must be
 * safe to run again after an interruption.
 */
export function createDataMigrator(): Umzug {
  return new Umzug({
    migrations: {
      glob: [
        '[0-9]*.{ts,js}',
        { cwd: import.meta.dirname, ignore: '*.test.ts' },
      ],
      resolve: ({ name: fileName }) => ({
        name: `data/${path.parse(fileName).name}`,
        async up() {
          const url = pathToFileURL(path.join(import.meta.dirname, fileName));
          const migration = (await import(url.href)) as DataMigration;
          await migration.migrateData();
        },
      }),
    },
    storage: createMigrationStorage(),
    logger: undefined,
  });
}
