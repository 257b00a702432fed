/** An account is established once it is this old. Until then it cannot remove, hide or vouch for anything. */
export const ESTABLISHED_ACCOUNT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export function getEstablishedAt(accountCreatedAt: Date): Date {
  return new Date(accountCreatedAt.getTime() + ESTABLISHED_ACCOUNT_AGE_MS);
}
