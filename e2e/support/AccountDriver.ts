import { randomBytes, randomInt } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { ApiDriver, TestUser } from './ApiDriver';
import type { AppDriver } from './AppDriver';

export function createUsername(): string {
  return `new_${randomBytes(3).toString('hex')}`;
}

/** A number in the United States, in national form. */
export function createPhoneNumber(): string {
  return `512555${randomInt(1000, 10_000)}`;
}

/** The steps that the sign-in and profile specs share. */
export class AccountDriver {
  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
    private readonly api: ApiDriver,
  ) {}

  tapButton(name: string | RegExp): Promise<void> {
    return this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async openProfileTab(
    options?: Parameters<AppDriver['openApp']>[0],
  ): Promise<void> {
    await this.app.openApp(options);
    await this.app.getTab('Profile').click();
  }

  async chooseProvider(
    name: 'Apple' | 'Google' | 'WhatsApp' | 'email',
  ): Promise<void> {
    await this.tapButton('Sign in');
    await this.tapButton(`Continue with ${name}`);
  }

  async submitPhoneNumber(phoneNumber: string): Promise<void> {
    await this.page.getByLabel('Phone number').fill(phoneNumber);
    await this.tapButton('Send code');
  }

  async submitEmail(email: string): Promise<void> {
    const webPage = this.page.frameLocator('iframe');
    await webPage.getByLabel('Email address').fill(email);
    await webPage.getByRole('button', { name: 'Send code' }).click();
  }

  async enterLoggedCode(address: string): Promise<void> {
    const field = this.page.getByLabel('6-digit code');
    await expect(field).toBeVisible();
    await field.fill(await this.api.getLoggedCode(address));
  }

  async submitUsername(username: string): Promise<void> {
    await this.page.getByLabel('Username').fill(username);
    await this.tapButton('Create account');
  }

  async signOut(): Promise<void> {
    await this.tapButton('Sign out');
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Sign out' })
      .click();
  }

  /** Opens the profile of `follower`, who is made to follow `user`, from `user`'s Profile tab. */
  async openFollowerProfile(user: TestUser, follower: TestUser): Promise<void> {
    await this.api.fetchJson('PUT', `/users/${user.id}/follow`, {
      user: follower,
    });
    await this.openProfileTab({ user });
    await this.tapButton(/^Follower/);
    await this.tapButton(follower.username);
  }
}
