import { z } from 'zod';

export const appleBundleIdSetting = z.string().default('app.fairplate');

const fingerprintsSetting = z
  .string()
  .transform(list => list.toUpperCase().split(/\s*,\s*/))
  .pipe(
    z.array(
      z
        .string()
        .regex(
          /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
          'is not a SHA-256 fingerprint: 32 hexadecimal bytes with colons between them',
        ),
    ),
  );

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  MEDIA_DIRECTORY: z.string().default('media'),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_BUNDLE_ID: appleBundleIdSetting,
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintsSetting.optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export interface Config {
  databaseUrl: string;
  port: number;
  /** The origin at which phones and browsers reach the server, with no trailing slash. */
  publicUrl: string;
  mediaDirectory: string;
  operatorName: string;
  contactEmail: string;
  trustedProxyCount: number;
  /** `<team ID>.<bundle ID>` of the iOS app that shared links open. */
  appleAppId?: string;
  /** Of the certificates that sign the Android app that shared links open. */
  androidCertificateFingerprints?: string[];
  /** The app's store listings, which the public pages link to. */
  appStoreUrl?: string;
  playStoreUrl?: string;
  logLevel: string;
}

/** Validates environment variables against `schema`. A blank variable counts as unset. Messages omit values, which can be secrets. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `\n  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new Error(
      `Invalid settings in the environment or server/.env:${problems.join('')}`,
    );
  }
  return result.data;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(configSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    operatorName: variables.OPERATOR_NAME,
    contactEmail: variables.CONTACT_EMAIL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    appleAppId:
      variables.APPLE_TEAM_ID &&
      `${variables.APPLE_TEAM_ID}.${variables.APPLE_BUNDLE_ID}`,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    logLevel: variables.LOG_LEVEL,
  };
}

/** The URL that development, tests and commands use when `DATABASE_URL` is unset. */
const LOCAL_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/fairplate';

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = z.object({
    DATABASE_URL: configSchema.shape.DATABASE_URL.default(LOCAL_DATABASE_URL),
  });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
