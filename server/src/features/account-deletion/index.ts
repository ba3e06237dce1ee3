import { myAccountRoutes } from '@meokjul/domain/myAccount';
import { DONE } from '@meokjul/domain/route';
import type { Feature } from '../../infrastructure/feature';
import { withProof } from '../accounts';
import { deleteOnRequest } from './command';
import { deleteAccount } from './deleteAccount';
import { keptDocuments } from './keptDocuments';

export { deleteAccountCommand } from './command';

export const accountDeletion: Feature = {
  routes(router) {
    router.serve(myAccountRoutes.keptDocuments, async ({ db }, { actor }) => ({
      items: await keptDocuments(db, actor.id),
      nextCursor: null,
    }));
    router.serve(myAccountRoutes.deleteMe, async (context, { actor, body }) => {
      await withProof(
        context,
        actor,
        { ...body, action: 'delete-account' },
        deleteAccount,
      );
      return DONE;
    });
  },
  jobs: [deleteOnRequest],
};
