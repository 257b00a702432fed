import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { validateReleaseConfig } from './releaseConfig';

const directory = mkdtempSync(path.join(tmpdir(), 'fairplate-release-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeEnvFile(text: string): string {
  const filePath = path.join(directory, '.env');
  writeFileSync(filePath, text);
  return filePath;
}

test.each([undefined, 'api.example.test'])(
  'accepts an https API_URL with the associated domain %s',
  domain => {
    const filePath = writeEnvFile('API_URL="https://api.example.test/"\n');

    expect(() => validateReleaseConfig(filePath, domain)).not.toThrow();
  },
);

test('rejects a missing settings file', () => {
  expect(() =>
    validateReleaseConfig(path.join(directory, '.env.production')),
  ).toThrow('.env.production does not exist');
});

test('rejects a settings file without API_URL', () => {
  expect(() => validateReleaseConfig(writeEnvFile(''))).toThrow(
    'API_URL must be',
  );
});

test('rejects the http API_URL of .env.example', () => {
  expect(() => validateReleaseConfig('.env.example')).toThrow(
    'needs an https API_URL',
  );
});

test("rejects an associated domain that is not the API's host", () => {
  const filePath = writeEnvFile('API_URL=https://api.example.test\n');

  expect(() => validateReleaseConfig(filePath, 'localhost')).toThrow(
    'APP_LINK_HOST=api.example.test',
  );
});
