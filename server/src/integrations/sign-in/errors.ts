// These errors are logged. They take no `cause`, because the client libraries'
// errors carry tokens, claims and recipient addresses.

/** The provider timed out, failed, or rejected this server's configuration. */
export class ProviderUnavailableError extends Error {
  override name = 'ProviderUnavailableError';
}

/** The token or authorization code is forged, expired or meant for another client. */
export class InvalidCredentialError extends Error {
  override name = 'InvalidCredentialError';
}

/** The provider cannot deliver to the address. */
export class RecipientRejectedError extends Error {
  override name = 'RecipientRejectedError';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
