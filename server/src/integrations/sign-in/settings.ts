import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { appleBundleIdSetting, parseEnvironment } from '../../config.js';

const privateKeySetting = z.string().transform((pem, context) => {
  try {
    // Most hosts store a setting on one line, with "\n" for each line break.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('is not the PEM text of a private key (.p8)');
    return z.NEVER;
  }
});

export const appleSettingsSchema = z.object({
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySetting,
  APPLE_BUNDLE_ID: appleBundleIdSetting,
  APPLE_SERVICES_ID: z.string().optional(),
});

export const googleSettingsSchema = z.object({
  GOOGLE_CLIENT_ID: z.string(),
  GOOGLE_CLIENT_SECRET: z.string(),
});

export const smtpSettingsSchema = z.object({
  SMTP_URL: z.string().pipe(
    z.url({
      protocol: /^smtps?$/,
      error: 'is not an smtp:// or smtps:// URL',
    }),
  ),
  SMTP_FROM: z.string().includes('@', 'has no email address'),
});

export const whatsAppSettingsSchema = z.object({
  WHATSAPP_PHONE_NUMBER_ID: z.string().regex(/^\d+$/, 'is not numeric'),
  WHATSAPP_ACCESS_TOKEN: z.string(),
  WHATSAPP_TEMPLATE_NAME: z.string(),
  WHATSAPP_TEMPLATE_LANGUAGE: z.string().default('en_US'),
  WHATSAPP_API_URL: z
    .url({ protocol: /^https?$/, error: 'is not an HTTP URL' })
    .default('https://graph.facebook.com/v23.0'),
});

/** Returns undefined when none of a provider's settings is set, and throws when only some are. */
export function readProviderSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some(name =>
    environment[name]?.trim(),
  );
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}
