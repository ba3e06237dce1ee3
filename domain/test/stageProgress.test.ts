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

test('an actual date given alone is kept, and starts or finishes the stage', () => {
  const started = settleProgress(
    untouched,
    { actualStart: '2026-03-02' },
    '2026-03-09',
  );
  assert.deepEqual(
    [started.status, started.actualStart],
    ['in_progress', '2026-03-02'],
  );
  assert.deepEqual(
    settleProgress(started, { actualEnd: '2026-03-04' }, '2026-03-09'),
    {
      status: 'done',
      pct: 100,
      actualStart: '2026-03-02',
      actualEnd: '2026-03-04',
    },
  );
});
