import { readDatabaseUrl } from '../config.js';
import { connectDatabase, disconnectDatabase } from '../database/connection.js';

/** Runs an entry point. A failure prints its message, without a stack trace, and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

export function runDatabaseCommand(
  command: (databaseUrl: string) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const databaseUrl = readDatabaseUrl(process.env);
    await connectDatabase(databaseUrl);
    await command(databaseUrl);
    await disconnectDatabase();
  });
}
