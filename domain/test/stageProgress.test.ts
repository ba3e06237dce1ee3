import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../src/seoul';
import { settleProgress } from '../src/stageProgress';
import { stageStatuses } from '../src/stages';

const untouched = {
  status: 'not_started',
  pct: 0,
  actualStart: null,
  actualEnd: null,
};

test('status, percent and actual dates agree after any changes', () => {
  const change = fc.oneof(
    fc.record({ status: fc.constantFrom(...stageStatuses) }),
    fc.record({ pct: fc.integer({ min: 0, max: 100 }) }),
  );
  fc.assert(
    fc.property(fc.array(change), changes => {
      changes.reduce((before, next, day) => {
        const stage = settleProgress(before, next, addDays('2026-03-02', day));
        assert.deepEqual({ ...stage, ...next }, stage);
        assert.equal(stage.status === 'done', stage.pct === 100);
        assert.equal(stage.status === 'done', stage.actualEnd !== null);
        assert(
          stage.pct === 0 ||
            (stage.actualStart && stage.status !== 'not_started'),
        );
        return stage;
      }, untouched);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a status and a percent that contradict each other are refused', () => {
  assert.throws(
    () => settleProgress(untouched, { status: 'done', pct: 40 }, '2026-03-02'),
    { fields: { pct: 'pct_conflicts_status' } },
  );
});
