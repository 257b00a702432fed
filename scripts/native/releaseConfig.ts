import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseBuildConfig } from '../../src/services/native/buildConfig';

/**
 * Throws unless `envFilePath` gives a release build an API that it can reach.
 * `associatedDomain` is the host in the iOS entitlement. Android derives its own from API_URL.
 */
export function validateReleaseConfig(
  envFilePath: string,
  associatedDomain?: string,
): void {
  if (!existsSync(envFilePath)) {
    throw new Error(
      `The settings file ${envFilePath} does not exist. Copy .env.example to it, or set ENVFILE.`,
    );
  }
  const variables = parseEnv(readFileSync(envFilePath, 'utf8')) as Record<
    string,
    string
  >;
  const { apiUrl } = parseBuildConfig(variables);
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs an https API_URL, but ${envFilePath} has "${apiUrl}".`,
    );
  }
  const { hostname } = new URL(apiUrl);
  if (associatedDomain !== undefined && associatedDomain !== hostname) {
    throw new Error(
      `The associated domain is "${associatedDomain}", so shared links would not open the app. Build with APP_LINK_HOST=${hostname}.`,
    );
  }
}
