import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits in base64url, which needs no escaping in a URL. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url. This is also PKCE's S256 transformation. */
export function hashToken(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
