import pg from 'pg';
import { DatabaseConnectionError } from '../src/database/connection.js';

/** The URL of the database named `databaseName` on the server at `databaseUrl`. */
export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

/** Runs a statement in the `postgres` database of the server at `databaseUrl`. */
export async function queryServer(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(databaseUrl, error);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns whether it created the database. */
export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateName = 'template0',
): Promise<boolean> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await queryServer(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
  return rowCount === 0;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
