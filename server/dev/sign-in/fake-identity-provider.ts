import { randomUUID } from 'node:crypto';
import { InvalidCredentialError } from '../../src/integrations/sign-in/errors.js';
import type {
  AppleCredential,
  AppleProvider,
  AuthorizationChecks,
  GoogleProvider,
} from '../../src/integrations/sign-in/types.js';

interface FakeUser {
  subject: string;
  email: string;
}

const INITIAL_EMAILS = ['ada.explorer@gmail.com', 'ravi@example.com'];

/** A fake of Apple and Google, with an in-memory user table. */
export class FakeIdentityProvider implements AppleProvider, GoogleProvider {
  private readonly usersByEmail = new Map<string, FakeUser>();
  private readonly usersByAuthorizationCode = new Map<string, FakeUser>();

  constructor(private readonly authorizationUrl: string) {
    INITIAL_EMAILS.forEach(email => this.findOrCreateUser(email));
  }

  listEmails(): string[] {
    return [...this.usersByEmail.keys()];
  }

  createAuthorizationCode(email: string): string {
    const code = randomUUID();
    this.usersByAuthorizationCode.set(code, this.findOrCreateUser(email));
    return code;
  }

  createAppleCredential(email: string): AppleCredential {
    return {
      identityToken: randomUUID(),
      authorizationCode: this.createAuthorizationCode(email),
      nonce: randomUUID(),
    };
  }

  async verifyCredential({ authorizationCode }: AppleCredential) {
    return {
      ...(await this.redeemAuthorizationCode(authorizationCode)),
      isEmailVerified: true,
      grant: { clientId: 'app.fairplate', refreshToken: randomUUID() },
    };
  }

  revokeGrant(): Promise<void> {
    return Promise.resolve();
  }

  createAuthorizationUrl({ state }: AuthorizationChecks): Promise<string> {
    return Promise.resolve(`${this.authorizationUrl}?state=${state}`);
  }

  async verifyCallback(parameters: URLSearchParams) {
    return {
      ...(await this.redeemAuthorizationCode(parameters.get('code') ?? '')),
      isEmailVerified: true,
      hostedDomain: null,
    };
  }

  private findOrCreateUser(email: string): FakeUser {
    // The subject derives from the email so that it survives a restart.
    const user = this.usersByEmail.get(email) ?? {
      subject: Buffer.from(email).toString('base64url'),
      email,
    };
    this.usersByEmail.set(email, user);
    return user;
  }

  private redeemAuthorizationCode(code: string): Promise<FakeUser> {
    const user = this.usersByAuthorizationCode.get(code);
    this.usersByAuthorizationCode.delete(code);
    return user
      ? Promise.resolve(user)
      : Promise.reject(new InvalidCredentialError('code is unknown or used'));
  }
}
