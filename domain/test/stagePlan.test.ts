import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../src/seoul';
import {
  stepWeekdays,
  daysOverdue,
  layOut,
  weekdaysBetween,
} from '../src/stagePlan';
import { actualSpan, timeAxis } from '../src/timeAxis';

const runs = { seed: 1, numRuns: 300 };
const anyDay = fc.nat(900).map(count => addDays('2026-01-01', count));
const isWeekend = day => /Sat|Sun/.test(new Date(day).toUTCString());
const weekdaysIn = (first, last) =>
  first > last
    ? 0
    : Number(!isWeekend(first)) + weekdaysIn(addDays(first, 1), last);

test('laid-out stages take their working days, with no weekday idle or shared', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.array(fc.integer({ min: 1, max: 30 })),
      (start, lengths) => {
        let free = start;
        layOut(
          start,
          lengths.map(days => ({ name: '공정', days })),
        ).forEach(({ plannedStart, plannedEnd }, place) => {
          assert(!isWeekend(plannedStart) && !isWeekend(plannedEnd));
          assert.equal(weekdaysIn(free, plannedStart), 1);
          assert.equal(weekdaysIn(plannedStart, plannedEnd), lengths[place]);
          free = addDays(plannedEnd, 1);
        });
      },
    ),
    runs,
  );
});

test('a shift never puts an end before its start, and from a weekday it can be undone', () => {
  fc.assert(
    fc.property(
      anyDay,
      fc.nat(9),
      fc.integer({ min: -40, max: 40 }),
      (start, length, days) => {
        const moved = stepWeekdays(start, days);
        assert(moved <= stepWeekdays(addDays(start, length), days));
        if (!isWeekend(start)) {
          assert.equal(stepWeekdays(moved, -days), start);
          assert.equal(weekdaysBetween(start, moved), days);
        }
      },
    ),
    runs,
  );
});

test('a stage is overdue from the day after its planned end, until it is done', () => {
  const overdue = (status, today) =>
    daysOverdue({ status, plannedEnd: '2026-03-06' }, today);
  assert.deepEqual(
    [
      overdue('in_progress', '2026-03-06'),
      overdue('not_started', '2026-03-09'),
      overdue('done', '2026-03-09'),
    ],
    [0, 3, 0],
  );
});

test('the axis stretches to today for a running stage, and is ruled on Mondays', () => {
  const stage = {
    plannedStart: '2026-03-04',
    plannedEnd: '2026-03-05',
    actualStart: '2026-03-06',
    actualEnd: null,
  };
  const axis = timeAxis([stage], '2026-03-13');
  assert.deepEqual(
    [
      axis.barOf([stage.plannedStart, stage.plannedEnd]),
      axis.barOf(actualSpan(stage, '2026-03-13')),
      axis.rules,
      axis.todayAt,
    ],
    [{ left: 0, width: 20 }, { left: 20, width: 80 }, [50], 95],
  );
});

test('every bar and rule lies on the axis', () => {
  const span = fc.tuple(anyDay, anyDay).map(days => days.sort());
  const stage = fc
    .tuple(span, span, fc.nat(2))
    .map(([plan, actual, known]) => ({
      plannedStart: plan[0],
      plannedEnd: plan[1],
      actualStart: known > 0 ? actual[0] : null,
      actualEnd: known > 1 ? actual[1] : null,
    }));
  fc.assert(
    fc.property(fc.array(stage, { minLength: 1 }), anyDay, (stages, today) => {
      const { barOf, rules } = timeAxis(stages, today);
      const bars = stages
        .flatMap(one => [
          [one.plannedStart, one.plannedEnd],
          actualSpan(one, today),
        ])
        .filter(Boolean)
        .map(barOf);
      assert(
        bars.every(
          ({ left, width }) => left >= 0 && width > 0 && left + width < 100.001,
        ),
      );
      assert(rules.length <= 12 && rules.every(at => at > 0 && at < 100));
    }),
    runs,
  );
});
