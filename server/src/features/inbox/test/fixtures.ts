import { contractAt, showingId } from '../../contracts/test/fixtures';

/** A contract whose signer has used the day's three ID attempts. */
export async function contractInReview(server, site) {
  const contract = await contractAt(server, site, 'consented');
  for (const result of ['suspect', 'fail', 'suspect']) {
    server.idVerifier.script(result);
    await site.customer.call(...(await showingId(site.customer, contract)));
  }
  return contract;
}
