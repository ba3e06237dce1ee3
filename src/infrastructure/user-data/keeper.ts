import type { User } from '@meokjul/domain/accounts';
import pLimit from 'p-limit';
import { saveQueries } from '../cache/savedQueries';
import type { Resolve } from '../di/container';
import { openOutbox, wipeOutbox } from '../outbox/outbox';
import { removeAll, sectionOf } from '../storage/section';

/** Looks after what each user has on this phone: their saved queries and their outbox. */
export function dataKeeper(get: Resolve) {
  const disk = { storage: get('storage'), localFiles: get('localFiles') };
  const caches = sectionOf(disk.storage, 'cache/');
  // One user's data is closed and wiped before the next one's is opened.
  const inOrder = pLimit(1);

  async function load({ id, role }: Pick<User, 'id' | 'role'>) {
    const [outbox] = await Promise.all([
      openOutbox(id, disk),
      removeAll(caches, key => !key.startsWith(`${id}/`)),
    ]);
    // Last, since a failure after it would leave no way to stop it.
    const stopSaving = await saveQueries(
      get('queryClient'),
      sectionOf(caches, `${id}/`),
      `${get('device').appVersion()} ${role}`,
    );
    return { outbox, stopSaving };
  }

  return {
    open(user: Pick<User, 'id' | 'role'>) {
      const loading = inOrder(() => load(user));
      return {
        outbox: loading.then(({ outbox }) => outbox),

        /** Once the sign-in has ended all that is cached goes, and unsent work too unless it merely expired. */
        close() {
          const { signIn, expired } = get('session').store.getState();
          return inOrder(async () => {
            const data = await loading.catch(() => null);
            await Promise.all([data?.outbox.close(), data?.stopSaving()]);
            if (!signIn) {
              await Promise.allSettled([
                removeAll(caches),
                disk.localFiles.wipeCache(),
                expired || wipeOutbox(user.id, disk),
              ]);
            }
          });
        },
      };
    },

    dropUnsent: (userId: string) => inOrder(() => wipeOutbox(userId, disk)),
  };
}
