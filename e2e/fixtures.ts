import { test as base, expect } from '@playwright/test';
import { Client } from 'pg';
import { ApiDriver } from './support/ApiDriver';
import { AppDriver } from './support/AppDriver';

export { DEMO_POSITIONS } from '../dev/deviceState';
export type { TestUser } from './support/ApiDriver';
export { expect, type ApiDriver, type AppDriver };

/** Chromium logs every failed request, including those that the app handles. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource|^WebSocket connection/;

interface Fixtures {
  app: AppDriver;
  api: ApiDriver;
  /** For state that no route can create, such as an approved photo. */
  database: Client;
}

/** Reads a variable that globalSetup.ts has set. */
function getStackUrl(name: string): string {
  const url = process.env[name];
  if (!url) {
    throw new Error(`${name} is not set: the global setup did not run.`);
  }
  return url;
}

export const test = base.extend<Fixtures>({
  baseURL: ({}, use) => use(getStackUrl('E2E_PREVIEW_URL')),

  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !FAILED_REQUEST_MESSAGE.test(message.text())
      ) {
        errors.push(message.text());
      }
    });
    await use(page);
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  app: ({ page }, use) => use(new AppDriver(page)),

  api: ({ request }, use) =>
    use(new ApiDriver(request, getStackUrl('E2E_API_URL'))),

  database: async ({}, use) => {
    const client = new Client(getStackUrl('E2E_DATABASE_URL'));
    await client.connect();
    await use(client);
    await client.end();
  },
});
