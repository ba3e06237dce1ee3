import { contractRoutes } from '@meokjul/domain/contracts';
import { DONE, pathOf, type Route } from '@meokjul/domain/route';
import type { Actor, Transaction } from '../../infrastructure/context';
import { transact } from '../../infrastructure/database/transact';
import { once } from '../../infrastructure/http/once';
import type { Router } from '../../infrastructure/http/router';
import { setConsent } from './consent';
import { discardDraft, saveDraft } from './drafts';
import { previewContract, withNewVersion } from './issue';
import { contractRow, listContracts, readContract } from './readContracts';
import {
  declineRewrite,
  listRewrites,
  lockOpenRewrite,
  readRewrite,
  requestRewrite,
} from './rewrites';
import { signContract } from './sign';
import { callerOf, trailOf } from './steps';
import { wordContract } from './wording';

/** What `once` knows a repeat by, for the writes that make a PDF before their transaction. */
const repeatOf = (
  route: Route,
  call: { actor: Actor; params: { id: string }; body: { clientId?: string } },
) => ({
  userId: call.actor.id,
  path: pathOf(route, call.params),
  clientId: call.body.clientId,
});

function readerRoutes(router: Router) {
  router.serve(contractRoutes.list, (context, { actor, params, query }) =>
    listContracts(context, actor, params.id, query),
  );
  router.serve(contractRoutes.read, (context, { actor, params }) =>
    readContract(context, params.id, actor),
  );
  router.serve(contractRoutes.trail, async (context, { actor, params }) => {
    await contractRow(context, params.id, actor);
    const events = await trailOf(context, params.id);
    // Parsing drops addresses and devices, which only the sealed PDF shows.
    return contractRoutes.trail.reply.parse({ events });
  });
}

function signerRoutes(router: Router) {
  router.write(contractRoutes.consent, async (tx, call) => {
    const { params, body } = call;
    await setConsent(tx, callerOf(tx, call), params.id, body.itemIds);
    return readContract(tx, params.id);
  });
  router.write(contractRoutes.requestRewrite, async (tx, call) => {
    const { params, body } = call;
    await requestRewrite(tx, callerOf(tx, call), params.id, body.reason);
    return readContract(tx, params.id);
  });
  router.serve(contractRoutes.sign, (context, call) =>
    signContract(context, callerOf(context, call), call.params.id, call.body),
  );
}

function staffRoutes(router: Router) {
  router.serve(contractRoutes.issue, async (context, call) => {
    const by = callerOf(context, call);
    const wording = await wordContract(context, by, call.params.id, call.body);
    const create = (tx: Transaction, write: () => Promise<unknown>) =>
      once(tx, repeatOf(contractRoutes.issue, call), async () => {
        await write();
        return readContract(tx, wording.id);
      });
    return call.body.draft
      ? transact(context, tx => create(tx, () => saveDraft(tx, by, wording)))
      : withNewVersion(context, by, wording, create);
  });
  router.serve(
    contractRoutes.preview,
    async (context, { actor, params, body }) =>
      previewContract(
        context,
        actor,
        await wordContract(context, actor, params.id, body),
      ),
  );
  router.write(contractRoutes.discardDraft, async (tx, { params }) => {
    await discardDraft(tx, params.id);
    return DONE;
  });
  router.serve(contractRoutes.rewrites, (context, { query }) =>
    listRewrites(context, query),
  );
  router.serve(contractRoutes.decideRewrite, async (context, call) => {
    const { params, body } = call;
    const by = callerOf(context, call);
    const decide = (tx: Transaction, write: () => Promise<unknown>) =>
      once(tx, repeatOf(contractRoutes.decideRewrite, call), async () => {
        await write();
        return readRewrite(tx, params.id);
      });
    if (body.decision === 'decline') {
      return transact(context, tx =>
        decide(tx, () => declineRewrite(tx, by, params.id, body.reply)),
      );
    }
    const { projectId } = await readRewrite(context, params.id);
    const wording = await wordContract(context, by, projectId, body.contract);
    return withNewVersion(context, by, wording, (tx, issue) =>
      decide(tx, async () => {
        await lockOpenRewrite(tx, params.id);
        await issue(body.reply);
      }),
    );
  });
}

export function routes(router: Router) {
  readerRoutes(router);
  signerRoutes(router);
  staffRoutes(router);
}
