import { emailSchema } from '../modules/auth/addresses.js';
import { grantTeamRole, revokeTeamRole } from '../modules/team/roles.js';
import { assertDatabaseIsUpgraded } from '../upgrade-database.js';
import { runDatabaseCommand } from './run-command.js';

const USAGE = 'Usage: npm run team --prefix server -- <grant|revoke> <email>';

await runDatabaseCommand(async () => {
  const [command, address, ...extraArguments] = process.argv.slice(2);
  if (
    (command !== 'grant' && command !== 'revoke') ||
    !address ||
    extraArguments.length > 0
  ) {
    throw new Error(USAGE);
  }
  const { data: email } = emailSchema.safeParse(address);
  if (!email) {
    throw new Error(`${JSON.stringify(address)} is not an email address.`);
  }
  await assertDatabaseIsUpgraded();
  if (command === 'grant') {
    const { username } = await grantTeamRole(email);
    console.log(
      `${email} (${username}) is on the team, and can sign in at /admin.`,
    );
  } else {
    const { username } = await revokeTeamRole(email);
    console.log(`${email} (${username}) is no longer on the team.`);
  }
});
