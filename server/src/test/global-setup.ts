import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { readDatabaseUrl } from '../config.js';
import { createDataMigrator } from '../data-migrations/index.js';
import { connectDatabase, disconnectDatabase } from '../database/connection.js';
import { migrateDatabase } from '../database/migrations.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const url = replaceDatabaseName(
    readDatabaseUrl(process.env),
    `fairplate_test_${randomBytes(4).toString('hex')}`,
  );
  await createDatabaseIfAbsent(url);
  await connectDatabase(url);
  await migrateDatabase(url);
  await createDataMigrator().up();
  await disconnectDatabase();
  project.provide('templateDatabaseUrl', url);
  return () => dropDatabase(url);
}
