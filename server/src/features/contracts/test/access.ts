import { contractRoutes as routes } from '@meokjul/domain/contracts';
import {
  members,
  ofProject,
  OK,
  staffOnly,
  type AccessRow,
} from '../../../../../test/support/access';
import {
  askingRewrite,
  consenting,
  contractAt,
  contractBody,
  deciding,
  DECLINE,
  fillFirm,
  SHORT_TERMS,
  signing,
} from './fixtures';

export const signerOnly = [401, 404, OK, 403, 403];

/** The arguments of a step on a new contract in this status. */
export const onContract =
  (status, step = (contract, _scene) => [null, { params: contract }]) =>
  async scene =>
    (
      await step(
        await contractAt(scene.server, scene, status, SHORT_TERMS),
        scene,
      )
    )[1];

async function issuing(scene) {
  await fillFirm(scene.server);
  return { params: scene.params, body: contractBody(scene, SHORT_TERMS) };
}

export const rows: AccessRow[] = [
  [routes.list, members, ofProject],
  [routes.issue, staffOnly, issuing],
  [routes.preview, staffOnly, issuing],
  [routes.read, members, onContract('sent')],
  [routes.trail, members, onContract('sent')],
  [routes.discardDraft, staffOnly, onContract('draft')],
  [routes.consent, signerOnly, onContract('sent', one => consenting(one))],
  [routes.sign, signerOnly, onContract('id_verified', one => signing(one))],
  [
    routes.requestRewrite,
    signerOnly,
    onContract('sent', one => askingRewrite(one)),
  ],
  [routes.rewrites, staffOnly],
  [
    routes.decideRewrite,
    staffOnly,
    onContract('rewrite_requested', one =>
      deciding(one.rewriteRequest, DECLINE),
    ),
  ],
];
