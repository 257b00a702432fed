import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

const requiredSetting = z.string({ error: 'is not set' });

const privateKeySetting = requiredSetting.transform((pem, context) => {
  try {
    // Most hosts store a setting on one line, with "\n" for each line break.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('is not the PEM text of a private key (.p8)');
    return z.NEVER;
  }
});

export const appleSettingsSchema = z.object({
  APPLE_TEAM_ID: requiredSetting,
  APPLE_KEY_ID: requiredSetting,
  APPLE_PRIVATE_KEY: privateKeySetting,
  APPLE_BUNDLE_ID: z.string().default('app.fairplate'),
  APPLE_SERVICES_ID: z.string().optional(),
});

export const googleSettingsSchema = z.object({
  GOOGLE_CLIENT_ID: requiredSetting,
  GOOGLE_CLIENT_SECRET: requiredSetting,
});

export const smtpSettingsSchema = z.object({
  SMTP_URL: requiredSetting.pipe(
    z.url({ protocol: /^smtps?$/, error: 'is not an smtp:// or smtps:// URL' }),
  ),
  SMTP_FROM: requiredSetting.includes('@', 'has no email address'),
});

export const whatsAppSettingsSchema = z.object({
  WHATSAPP_PHONE_NUMBER_ID: requiredSetting.regex(/^\d+$/, 'is not numeric'),
  WHATSAPP_ACCESS_TOKEN: requiredSetting,
  WHATSAPP_TEMPLATE_NAME: requiredSetting,
  WHATSAPP_TEMPLATE_LANGUAGE: z.string().default('en_US'),
  WHATSAPP_API_URL: z
    .url({ protocol: /^https?$/, error: 'is not an HTTP URL' })
    .default('https://graph.facebook.com/v23.0'),
});

/**
 * Returns undefined when none of a provider's settings is set, and throws when
 * only some are. Messages omit the values, which are secrets.
 */
export function readProviderSettings<Schema extends z.ZodObject>(
  providerName: string,
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const entries = Object.keys(schema.shape)
    .map(name => [name, environment[name]?.trim()])
    .filter(([, value]) => value);
  if (entries.length === 0) {
    return undefined;
  }
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(
      `${providerName} sign-in is misconfigured: ${problems.join('; ')}`,
    );
  }
  return result.data;
}
