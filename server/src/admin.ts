import { deleteAccountCommand } from './features/account-deletion';
import { accountCommands } from './features/accounts';
import { versionPolicyCommand } from './features/app-update';
import { systemClock } from './infrastructure/clock';
import type { Command } from './infrastructure/command';
import { connect } from './infrastructure/database/connect';
import { transact } from './infrastructure/database/transact';
import { createLog, rootCause } from './infrastructure/log';
import {
  blameSetting,
  databaseSettings,
  readSettings,
} from './infrastructure/settings';

const commands: Command[] = [
  ...accountCommands,
  deleteAccountCommand,
  versionPolicyCommand,
];

const help = [
  'Usage: npm run admin -- COMMAND',
  ...commands.map(
    ({ name, usage, summary }) => `  ${name} ${usage}\n      ${summary}`,
  ),
  "ADDRESS is an account's e-mail or phone. DATABASE_URL names the database.",
].join('\n\n');

const [name, ...args] = process.argv.slice(2);
const command = commands.find(candidate => candidate.name === name);

try {
  if (process.argv.includes('--help')) {
    console.log(help);
  } else if (command) {
    const { DATABASE_URL } = readSettings(databaseSettings, process.env);
    const { pool, db } = connect(DATABASE_URL, createLog('silent'));
    await pool
      .query('select from users limit 0')
      .catch(blameSetting('DATABASE_URL'));
    console.log(
      await transact({ db, clock: systemClock }, tx => command.run(tx, args)),
    );
    await pool.end();
  } else {
    throw new Error(help);
  }
} catch (error) {
  console.error(rootCause(error).message);
  process.exit(1);
}
