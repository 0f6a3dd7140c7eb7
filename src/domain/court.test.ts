import { describe, expect, it } from 'vitest';

import { court, rotation, schedule } from '../../tests/fixtures/builders';
import { courtConflicts, upcomingAndPast } from './court';
import { ALL_SHIFTS } from './records';

const ON_DUTY = { off: [], day: ['duty'], night: ['duty'], t24: ['duty'], training: ['duty'], vacation: [] };
const MORNING_AFTER = { off: [], day: [], night: ['rest'], t24: ['rest'], training: [], vacation: [] };

describe('court conflicts', () => {
  it.each(ALL_SHIFTS.flatMap((yesterday) => ALL_SHIFTS.map((today) => [yesterday, today] as const)))(
    'after %s, on %s',
    (yesterday, today) => {
      const days = schedule(rotation(), { '2026-01-14': yesterday, '2026-01-15': today });
      const at = (time: string, cutoff = '12:00') => courtConflicts(days, court('c', { time }), cutoff);
      expect(at('11:59')).toEqual([...ON_DUTY[today], ...MORNING_AFTER[yesterday]]);
      expect(at('12:00')).toEqual(ON_DUTY[today]);
      expect(at('12:01')).toEqual(ON_DUTY[today]);
      expect(at('12:01', '14:00')).toEqual(at('11:59'));
      expect(courtConflicts(days, court('c', { status: 'cancelled' }), '12:00')).toEqual([]);
    },
  );

  it.each([
    ['2026-01-07', '09:00', ['rest']],
    ['2026-01-07', '14:00', []],
    ['2026-01-06', '09:00', ['duty', 'rest']],
    ['2026-01-06', '14:00', ['duty']],
  ])('on Pitman nights, %s at %s gives %j', (date, time, conflicts) => {
    expect(
      courtConflicts(schedule(rotation('pitman', '2026-01-05', 'C')), court('c', { date, time }), '12:00'),
    ).toEqual(conflicts);
  });

  it('looks across a change of rotation', () => {
    const changed = schedule([
      rotation(),
      { ...rotation('pitman', '2026-06-01', 'B'), effectiveFrom: '2026-06-01' },
    ]);
    expect(courtConflicts(changed, court('c', { date: '2026-06-01' }), '12:00')).toEqual(['rest']);
  });
});

it('lists upcoming and past court dates, each from the nearest', () => {
  const [old, recent, early, late] = [
    court('a', { date: '2026-01-01' }),
    court('b', { date: '2026-01-14' }),
    court('c'),
    court('d', { time: '15:00' }),
  ];
  expect(upcomingAndPast([late, old, early, recent], '2026-01-15')).toEqual({
    upcoming: [early, late],
    past: [recent, old],
  });
});
