export interface BuildConfig {
  apiUrl: string;
  appleServicesId: string | undefined;
}

/** Validates the variables that react-native-config compiled in from `.env`. */
export function parseBuildConfig(
  variables: Record<string, string | undefined>,
): BuildConfig {
  const apiUrl = variables.API_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/[^/\s]+$/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http or https origin, but is "${apiUrl}". Set it in .env, as in .env.example, and rebuild the app.`,
    );
  }
  return { apiUrl, appleServicesId: variables.APPLE_SERVICES_ID || undefined };
}
