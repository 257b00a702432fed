import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { createSignInIntegrations } from './index.js';

const pem = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  .privateKey.export({ type: 'pkcs8', format: 'pem' })
  .toString();
const appleSettings = {
  APPLE_TEAM_ID: 'T',
  APPLE_KEY_ID: 'K',
  APPLE_PRIVATE_KEY: pem,
};

function listProviders(environment: NodeJS.ProcessEnv) {
  return Object.entries(
    createSignInIntegrations(environment, 'https://fairplate.test'),
  )
    .filter(([, integration]) => integration !== undefined)
    .map(([name]) => name);
}

it('treats blank settings as absent', () => {
  expect(listProviders({ SMTP_URL: '', GOOGLE_CLIENT_ID: ' ' })).toEqual([]);
});

it.each([
  ['apple', appleSettings],
  ['google', { GOOGLE_CLIENT_ID: 'id', GOOGLE_CLIENT_SECRET: 'secret' }],
  ['email', { SMTP_URL: 'smtps://mail.test', SMTP_FROM: 'a@fairplate.test' }],
  [
    'whatsapp',
    {
      WHATSAPP_PHONE_NUMBER_ID: '1',
      WHATSAPP_ACCESS_TOKEN: 't',
      WHATSAPP_TEMPLATE_NAME: 'n',
    },
  ],
])('offers %s alone when only it is configured', (provider, environment) => {
  expect(listProviders(environment)).toEqual([provider]);
});

it("accepts Apple's private key on one line", () => {
  const APPLE_PRIVATE_KEY = pem.replaceAll('\n', '\\n');

  expect(listProviders({ ...appleSettings, APPLE_PRIVATE_KEY })).toEqual([
    'apple',
  ]);
});

it.each([
  [{ GOOGLE_CLIENT_ID: 'id' }, 'GOOGLE_CLIENT_SECRET: is not set'],
  [
    { SMTP_URL: 'mail.test', SMTP_FROM: 'a@fairplate.test' },
    'SMTP_URL: is not an smtp:// or smtps:// URL',
  ],
  [
    { ...appleSettings, APPLE_PRIVATE_KEY: 'key.p8' },
    'APPLE_PRIVATE_KEY: is not the PEM text',
  ],
])(
  'names the setting that is missing or invalid (%#)',
  (environment, message) => {
    expect(() => listProviders(environment)).toThrow(message);
  },
);
