import { test as base } from './fixtures';
import { AccountDriver } from './support/AccountDriver';

export { expect } from './fixtures';

export const test = base.extend<{ account: AccountDriver }>({
  account: ({ page, app, api }, use) => use(new AccountDriver(page, app, api)),
});
