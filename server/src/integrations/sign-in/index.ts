import { createAppleProvider } from './apple.js';
import { createGoogleProvider } from './google.js';
import {
  appleSettingsSchema,
  googleSettingsSchema,
  readProviderSettings,
  smtpSettingsSchema,
  whatsAppSettingsSchema,
} from './settings.js';
import { createSmtpCodeSender } from './smtp.js';
import type { SignInIntegrations } from './types.js';
import { createWhatsAppCodeSender } from './whatsapp.js';

export type { SignInIntegrations };

const PROVIDER_TIMEOUT_MS = 8000;

/** Builds the adapter of each provider that `environment` configures. */
export function createSignInIntegrations(
  environment: NodeJS.ProcessEnv,
  publicUrl: string,
): SignInIntegrations {
  const apple = readProviderSettings(appleSettingsSchema, environment);
  const google = readProviderSettings(googleSettingsSchema, environment);
  const smtp = readProviderSettings(smtpSettingsSchema, environment);
  const whatsApp = readProviderSettings(whatsAppSettingsSchema, environment);

  return {
    apple:
      apple &&
      createAppleProvider({
        issuerUrl: 'https://appleid.apple.com',
        teamId: apple.APPLE_TEAM_ID,
        keyId: apple.APPLE_KEY_ID,
        privateKey: apple.APPLE_PRIVATE_KEY,
        bundleId: apple.APPLE_BUNDLE_ID,
        servicesId: apple.APPLE_SERVICES_ID,
        redirectUri: `${publicUrl}/sign-in/apple/callback`,
        timeoutMs: PROVIDER_TIMEOUT_MS,
      }),
    google:
      google &&
      createGoogleProvider({
        issuerUrl: 'https://accounts.google.com',
        clientId: google.GOOGLE_CLIENT_ID,
        clientSecret: google.GOOGLE_CLIENT_SECRET,
        redirectUri: `${publicUrl}/sign-in/google/callback`,
        discoveryOptions: { timeout: PROVIDER_TIMEOUT_MS / 1000 },
      }),
    email:
      smtp &&
      createSmtpCodeSender({
        url: smtp.SMTP_URL,
        from: smtp.SMTP_FROM,
        timeoutMs: PROVIDER_TIMEOUT_MS,
      }),
    whatsapp:
      whatsApp &&
      createWhatsAppCodeSender({
        apiUrl: whatsApp.WHATSAPP_API_URL,
        phoneNumberId: whatsApp.WHATSAPP_PHONE_NUMBER_ID,
        accessToken: whatsApp.WHATSAPP_ACCESS_TOKEN,
        templateName: whatsApp.WHATSAPP_TEMPLATE_NAME,
        templateLanguage: whatsApp.WHATSAPP_TEMPLATE_LANGUAGE,
        timeoutMs: PROVIDER_TIMEOUT_MS,
      }),
  };
}
