import { expect, test } from 'vitest';
import { User } from '../../models/user.js';
import { useTestDatabase } from '../../test/database.js';
import { createUser } from '../../test/factories.js';
import { saveIdentity } from '../auth/identities.js';
import { grantTeamRole, revokeTeamRole } from './roles.js';

const email = 'ana@example.test';

useTestDatabase();

test('granting twice on an empty database creates one team account', async () => {
  await grantTeamRole(email);
  await grantTeamRole(email);
  expect(await User.findAll()).toMatchObject([{ role: 'team' }]);
});

test('granting promotes the account that has the address from another provider', async () => {
  const { id } = await createUser();
  await saveIdentity(id, { provider: 'apple', subject: 'apple-1', email });
  expect(await grantTeamRole(email)).toMatchObject({ id, role: 'team' });
});

test('revoking keeps the account with the role member', async () => {
  await grantTeamRole(email);
  await revokeTeamRole(email);
  expect(await User.findAll()).toMatchObject([{ role: 'member' }]);
});

test('revoking an address that is not on the team throws', async () => {
  await expect(revokeTeamRole(email)).rejects.toThrow(
    'ana@example.test is not on the team',
  );
});
