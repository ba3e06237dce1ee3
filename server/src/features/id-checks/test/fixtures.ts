import assert from 'node:assert/strict';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import type { Person } from '../../../../../dev/server/people';
import type { TestServer } from '../../../../../test/support/server';
import { waitUntil } from '../../../../../test/support/waitUntil';
import {
  contractAt,
  reread,
  SHORT_TERMS,
  showingId,
} from '../../contracts/test/fixtures';

/** Sets the clock to noon in Seoul, and creates a contract that waits for its signer's ID on `site`, or on a new site. */
export async function prepareIdCheck(server: TestServer, site?) {
  server.clock.set('2026-03-02T12:00+09:00');
  site ??= await server.site();
  const { customer } = site;
  const contract = await contractAt(server, site, 'consented', SHORT_TERMS);
  const submitPhoto = async () =>
    customer.request(...(await showingId(customer, contract)));
  const readProgress = () =>
    customer.call(idCheckRoutes.progress, { params: contract });
  return {
    ...site,
    contract,
    submitPhoto,
    readProgress,
    readContract: () => reread(customer, contract),

    /** Submits one photo for each of `results`, and returns the checks. */
    async runChecks(...results: string[]) {
      server.idVerifier.script(...results);
      const checks = [];
      for (const result of results) {
        checks.push((await submitPhoto()).body);
        assert.equal(checks.at(-1).result, result);
      }
      return checks;
    },

    /** Submits a photo whose check stays pending until `finish` is called with its result. */
    async startPendingCheck() {
      let resolveResult;
      server.idVerifier.script(
        new Promise(resolve => (resolveResult = resolve)),
      );
      const reply = submitPhoto();
      const check = await waitUntil(
        async () => (await readProgress()).latest,
        'the check to start',
      );
      return {
        check,
        async finish(result: string) {
          resolveResult(result);
          return (await reply).body;
        },
      };
    },
  };
}

/** The paths on disk of file `fileId`, once the due jobs have run. */
export async function listStoredCopies(server: TestServer, fileId: string) {
  await server.jobsDone();
  return (await server.storedFiles()).filter(path => path.includes(fileId));
}

export const readDossier = (admin: Person, { id }) =>
  admin.call(idCheckRoutes.dossier, { params: { id } });
