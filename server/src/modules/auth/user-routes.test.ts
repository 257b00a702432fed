import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app.js';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
interface OpenApiDocument {
  paths: Record<string, Record<Method, { security: object[] }>>;
}

const { request } = useTestApp();

const document: OpenApiDocument = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => ({
    method: method as Method,
    path,
    // An empty requirement marks the token as optional.
    allowsGuest: security.some(
      requirement => Object.keys(requirement).length === 0,
    ),
  })),
);
const userOperations = operations.filter(operation => !operation.allowsGuest);

async function listOperationsNotAnswering401(caller?: { token: string }) {
  const failures = [];
  for (const { method, path } of userOperations) {
    const { status } = await request(caller)[method](
      path.replace(/{\w+}/g, randomUUID()),
    );
    if (status !== 401) {
      failures.push(`${method} ${path}: ${status}`);
    }
  }
  return failures;
}

it('rejects a guest on every user route of openapi.json', async () => {
  expect(userOperations).not.toEqual([]);
  expect(await listOperationsNotAnswering401()).toEqual([]);
});

it('rejects an unknown token on every user route', async () => {
  expect(await listOperationsNotAnswering401({ token: 'unknown' })).toEqual([]);
});

it('requires a token for every mutation outside /auth and every route under /me', () => {
  const needsUser = ({ method, path }: (typeof operations)[number]) =>
    /^\/me(\/|$)/.test(path) ||
    (method !== 'get' && !path.startsWith('/auth/'));

  expect(
    operations.filter(
      operation => operation.allowsGuest && needsUser(operation),
    ),
  ).toEqual([]);
});
