import { ApiError } from '../../http/api-error.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import {
  InvalidCredentialError,
  ProviderUnavailableError,
  RecipientRejectedError,
} from '../../integrations/sign-in/errors.js';
import type { SignInIntegrations } from '../../integrations/sign-in/index.js';
import { PROVIDERS, type Provider } from '../../models/identity.js';

export const signInRateLimit = defineRateLimit({
  name: 'sign-in',
  points: 300,
  durationSeconds: 600,
});

export function listConfiguredProviders(
  integrations: SignInIntegrations,
): Provider[] {
  return PROVIDERS.filter(provider => integrations[provider]);
}

export function requireProvider<Name extends Provider>(
  integrations: SignInIntegrations,
  provider: Name,
): NonNullable<SignInIntegrations[Name]> {
  const integration = integrations[provider];
  if (!integration) {
    throw new ApiError(
      404,
      'provider_not_configured',
      `Sign-in provider "${provider}" is not configured`,
    );
  }
  return integration;
}

/** Rethrows an adapter's failure as the API's error for it. */
export function throwProviderError(error: unknown): never {
  if (error instanceof ProviderUnavailableError) {
    throw new ApiError(503, 'provider_unavailable', error.message);
  }
  if (error instanceof InvalidCredentialError) {
    throw new ApiError(422, 'invalid_credential', error.message);
  }
  if (error instanceof RecipientRejectedError) {
    throw new ApiError(422, 'recipient_rejected', error.message);
  }
  throw error;
}
