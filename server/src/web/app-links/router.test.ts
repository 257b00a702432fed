import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createApp } from '../../app.js';
import { readConfig } from '../../config.js';
import { useTestApp } from '../../test/app.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const { dependencies } = useTestApp();

function createFingerprint(byte: string): string {
  return Array(32).fill(byte).join(':');
}

function readConfigWith(settings: Record<string, string>) {
  const { config } = dependencies;
  return readConfig({
    DATABASE_URL: config.databaseUrl,
    PUBLIC_URL: config.publicUrl,
    OPERATOR_NAME: config.operatorName,
    CONTACT_EMAIL: config.contactEmail,
    ...settings,
  });
}

function requestFile(path: string, settings: Record<string, string>) {
  const config = readConfigWith(settings);
  return supertest(createApp({ ...dependencies, config })).get(path);
}

it('associates list and restaurant links with the iOS app', async () => {
  await requestFile(APPLE_PATH, { APPLE_TEAM_ID: 'ABCDE12345' })
    .expect('Content-Type', /^application\/json/)
    .expect(200, {
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.app.fairplate'],
            components: [{ '/': '/lists/*' }, { '/': '/places/*' }],
          },
        ],
      },
    });
});

it('associates the Android app under each fingerprint, in upper case', async () => {
  await requestFile(ANDROID_PATH, {
    ANDROID_CERTIFICATE_FINGERPRINTS: `${createFingerprint('0a')}, ${createFingerprint('FF')}`,
  }).expect(200, [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.fairplate',
        sha256_cert_fingerprints: [
          createFingerprint('0A'),
          createFingerprint('FF'),
        ],
      },
    },
  ]);
});

it.each([APPLE_PATH, ANDROID_PATH])(
  '%s is 404 without its setting',
  async path => {
    await requestFile(path, {}).expect(404);
  },
);

it('rejects a SHA-1 fingerprint', () => {
  const sha1Fingerprint = Array(20).fill('0A').join(':');

  expect(() =>
    readConfigWith({ ANDROID_CERTIFICATE_FINGERPRINTS: sha1Fingerprint }),
  ).toThrow(/ANDROID_CERTIFICATE_FINGERPRINTS.*SHA-256/);
});
