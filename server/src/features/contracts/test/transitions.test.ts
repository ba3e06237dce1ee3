import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contractRoutes } from '@meokjul/domain/contracts';
import { DAY } from '@meokjul/domain/seoul';
import fc from 'fast-check';
import { serverForFile } from '../../../../../test/support';
import {
  askingRewrite,
  consenting,
  contractAt,
  contractBody,
  deciding,
  DECLINE,
  reread,
  reviewing,
  SHORT_TERMS,
  showingId,
  signing,
  withSpouse,
} from './fixtures';
import { actions, firstState, play } from './model';

const server = await serverForFile();
const [admin, stranger] = await Promise.all([
  server.person('admin'),
  server.person(),
]);

const accepting = (site, request) =>
  deciding(request, {
    decision: 'accept',
    contract: contractBody(site, SHORT_TERMS),
  });
const reissuing = site => [
  contractRoutes.issue,
  { params: site.params, body: contractBody(site, SHORT_TERMS) },
];
const versionsOf = async ({ staff, params }) =>
  (await staff.call(contractRoutes.list, { params, query: { limit: 100 } }))
    .items;

test('random actions by random people never part the server from the model', async () => {
  const answered = new Set<string>();
  const anAction = fc.oneof(
    ...Object.entries(actions).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  );
  // Mostly whoever the action is meant for, so that contracts get far.
  const anActor = fc.option(
    fc.constantFrom('customer', 'spouse', 'stranger', 'staff', 'admin'),
    { freq: 2 },
  );
  const aStory = fc.array(fc.tuple(anAction, anActor), {
    minLength: 50,
    maxLength: 50,
  });

  async function playStory(story) {
    server.clock.set('2026-03-02T12:00+09:00');
    const site = await withSpouse(server);
    const people = { ...site, admin, stranger };
    let contract = await contractAt(server, site, 'sent', SHORT_TERMS);
    let request = { id: contract.id };
    const state = firstState();

    const showing = result => () => {
      server.idVerifier.script(result);
      return showingId(site.customer, contract);
    };
    const requests = {
      consentToAll: () => consenting(contract),
      consentToSome: () => consenting(contract, 1),
      showGoodId: showing('pass'),
      showSuspectId: showing('suspect'),
      showBlurredId: showing('error'),
      passReview: () => reviewing(contract, 'pass'),
      rejectReview: () => reviewing(contract, 'reject'),
      sign: () => signing(contract),
      askRewrite: () => askingRewrite(contract),
      accept: () => accepting(site, request),
      decline: () => deciding(request, DECLINE),
      reissue: () => reissuing(site),
    };

    for (const [name, anyone] of story) {
      const actor = anyone ?? actions[name].by;
      const expected = play(state, name, actor);
      if (actions[name].days) {
        server.clock.advance(actions[name].days * DAY);
        await server.runJob('lapse-id-passes');
      } else {
        const { status } = await people[actor].request(
          ...(await requests[name]()),
        );
        assert.equal(status, expected, `${name} by ${actor}`);
        answered.add(`${name} ${status}`);
      }
      const [newest, ...older] = await versionsOf(site);
      assert.deepEqual(
        [newest.status, newest.version, newest.reviewCause !== null],
        [state.status, state.version, state.inInbox],
        `after ${name} by ${actor}`,
      );
      assert.ok(older.every(({ status }) => status === 'superseded'));
      contract = newest;
      request = newest.rewriteRequest ?? request;
    }
  }

  await fc.assert(fc.asyncProperty(aStory, playStory), {
    seed: 5,
    numRuns: 12,
    unbiased: true,
    endOnFailure: true,
  });
  const hardToReach = [
    'sign 200',
    'accept 200',
    'decline 200',
    'rejectReview 200',
    'showSuspectId 429',
  ];
  assert.deepEqual(
    hardToReach.filter(outcome => !answered.has(outcome)),
    [],
  );
});

/** Sends requests together, each named by the status that its win leaves, and checks that exactly one won. */
async function race(site, contract, entrants: [string, unknown, unknown][]) {
  const replies = await Promise.all(
    entrants.map(([, person, step]) => person.request(...step)),
  );
  const statuses = replies.map(reply => reply.status);
  assert.deepEqual(
    statuses.filter(status => status >= 300),
    Array(entrants.length - 1).fill(409),
  );
  const [left] = entrants[statuses.findIndex(status => status < 300)];
  assert.equal((await reread(site.staff, contract)).status, left);
  assert.equal((await versionsOf(site)).length, left === 'superseded' ? 2 : 1);
}

const onThreeSites = (status, run) =>
  Promise.all(
    [1, 2, 3].map(async () => {
      const site = await server.site();
      await run(site, await contractAt(server, site, status, SHORT_TERMS));
    }),
  );

test('of signing, asking for a rewrite and reissuing at once, exactly one wins', async () => {
  server.idVerifier.script();
  await onThreeSites('id_verified', (site, contract) =>
    race(site, contract, [
      ['signed', site.customer, signing(contract)],
      ['rewrite_requested', site.customer, askingRewrite(contract)],
      ['rewrite_requested', site.customer, askingRewrite(contract)],
    ]),
  );
  await onThreeSites('id_verified', (site, contract) =>
    race(site, contract, [
      ['superseded', site.staff, reissuing(site)],
      ['signed', site.customer, signing(contract)],
    ]),
  );
});

test('of answers to one rewrite request, exactly one wins', async () => {
  await onThreeSites('rewrite_requested', (site, contract) =>
    race(site, contract, [
      ['superseded', site.staff, accepting(site, contract.rewriteRequest)],
      ['superseded', admin, accepting(site, contract.rewriteRequest)],
    ]),
  );
  await onThreeSites('rewrite_requested', (site, contract) =>
    race(site, contract, [
      ['superseded', site.staff, accepting(site, contract.rewriteRequest)],
      ['sent', site.staff, deciding(contract.rewriteRequest, DECLINE)],
      ['sent', admin, deciding(contract.rewriteRequest, DECLINE)],
    ]),
  );
});
