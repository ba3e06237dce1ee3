import type { Command } from '../../infrastructure/command';
import { transact } from '../../infrastructure/database/transact';
import { defineJob, enqueue } from '../../infrastructure/jobs';
import { disableAccount, readUser } from '../accounts';
import { deleteAccount } from './deleteAccount';

export const deleteOnRequest = defineJob({
  name: 'delete-account',
  run: (context, { userId }: { userId: string }) =>
    transact(context, async tx =>
      deleteAccount(tx, await readUser(tx.db, userId)),
    ),
});

/** The admin command has the database alone, so it leaves the erasing to the server. */
export const deleteAccountCommand: Command = {
  name: 'delete-account',
  usage: 'ADDRESS --yes',
  summary: 'Delete an account for good, for an owner who asks without the app.',
  async run(tx, [address, confirmation]) {
    if (confirmation !== '--yes') {
      throw new Error(
        'This cannot be undone. To go ahead: delete-account ADDRESS --yes',
      );
    }
    const user = await disableAccount(tx, address);
    await enqueue(tx, deleteOnRequest, { userId: user.id });
    return `${user.displayName} is signed out. The server erases the account now, or when it next starts.`;
  },
};
