import assert from 'node:assert/strict';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import { mediaRoutes } from '@meokjul/domain/media';
import { serverForFile, waitUntil } from '../../../../../test/support';
import { pagesOf } from '../../../../../test/support/seals';
import {
  contractAt,
  reread,
  showingId,
  signing,
} from '../../contracts/test/fixtures';

export const server = await serverForFile();
export const { idVerifier, clock } = server;
export const admin = await server.person('admin');

/** A contract that waits for its signer's ID, at noon in Seoul. */
export async function awaitingId(site?) {
  clock.set('2026-03-02T12:00+09:00');
  site ??= await server.site();
  const { customer } = site;
  const contract = await contractAt(server, site, 'consented');
  const attempt = async () =>
    customer.request(...(await showingId(customer, contract)));
  return {
    ...site,
    contract,
    attempt,
    now: () => reread(customer, contract),
    progress: () => customer.call(idCheckRoutes.progress, { params: contract }),
    /** Sends one photo for each of these results. */
    async get(...results) {
      idVerifier.script(...results);
      const checks = [];
      for (const result of results) {
        checks.push((await attempt()).body);
        assert.equal(checks.at(-1).result, result);
      }
      return checks;
    },
  };
}

export const fetchAs = (person, id: string, query = {}) =>
  person.request(mediaRoutes.fetch, { params: { id }, query });

export async function storedCopies(fileId: string) {
  await server.jobsDone();
  return (await server.storedFiles()).filter(path => path.includes(fileId));
}

export async function keptAfterSweep(fileId: string) {
  await server.runJob('erase-id-images');
  return (await storedCopies(fileId)).length > 0;
}

export const dossierOf = ({ id }) =>
  admin.call(idCheckRoutes.dossier, { params: { id } });

export async function evidenceAfterSigning({ customer, contract, now }) {
  await customer.call(...signing(contract));
  await server.jobsDone();
  const sealed = await fetchAs(customer, (await now()).signedFileId);
  return (await pagesOf(sealed.body)).join(' ');
}

/** Starts a check and leaves it running. */
export async function heldCheck(scene) {
  let release;
  idVerifier.script(new Promise(resolve => (release = resolve)));
  const reply = scene.attempt();
  const check = await waitUntil(
    async () => (await scene.progress()).latest,
    'the check to start',
  );
  return {
    check,
    async finish(result: string) {
      release(result);
      return (await reply).body;
    },
  };
}
