import { expect, it } from 'vitest';

import { court, overtime, schedule, rotation, swap } from '../../tests/fixtures/builders';
import { filterOvertime, overtimeWithin } from './overtime';
import { DEFAULT_RECORDS } from './records';
import { monthSummary, recordedRange } from './summary';

const records = {
  ...DEFAULT_RECORDS,
  ...schedule(rotation(), { '2026-01-04': 'vacation', '2026-01-05': 'training', '2026-01-08': 'day' }),
  overtime: [
    overtime('a', { date: '2025-12-29' }),
    overtime('b', { date: '2026-01-01', hours: 2.5, note: 'Late call on Main' }),
    overtime('c', { date: '2026-01-31', hours: 4, categoryId: 'gone', note: 'Main' }),
  ],
  court: [
    court('both', { date: '2026-01-08' }),
    court('clear', { status: 'attended' }),
    court('cancelled', { date: '2026-01-01', status: 'cancelled' }),
  ],
  swaps: [
    swap('a', { date: '2025-12-31' }),
    swap('b', { hours: 6 }),
    swap('c', { date: '2026-01-31', direction: 'iCovered', hours: 12 }),
    swap('d', { date: '2026-02-01' }),
  ],
};

it('brings a month together', () => {
  expect(monthSummary(records, '2026-01')).toEqual({
    scheduled: { shifts: 12, hours: 10 * 24 + 8 + 12 },
    overtime: {
      hours: 6.5,
      count: 2,
      byCategory: [
        { id: 'gone', name: 'Unknown category', hours: 4 },
        { id: 'holdover', name: 'Holdover', hours: 2.5 },
      ],
    },
    court: { appearances: 2, conflicts: 1 },
    swaps: { coveredMe: 6, iCovered: 12, balanceAtEnd: 18 },
  });
});

it('shows zeros with no data', () => {
  expect(monthSummary(DEFAULT_RECORDS, '2026-01')).toEqual({
    scheduled: { shifts: 0, hours: 0 },
    overtime: { hours: 0, count: 0, byCategory: [] },
    court: { appearances: 0, conflicts: 0 },
    swaps: { coveredMe: 0, iCovered: 0, balanceAtEnd: 0 },
  });
});

it('reaches back to overtime from before the cycle start', () => {
  expect(recordedRange(records, '2026-06-01')).toEqual({ first: '2025-12-29', last: '2027-12-31' });
  expect(monthSummary(records, '2025-12').overtime).toMatchObject({ hours: 2, count: 1 });
});

it('narrows overtime by period, category and words of the note', () => {
  const [, b, c] = records.overtime;
  expect(overtimeWithin(records.overtime, { first: '2026-01-01', last: '2026-01-31' })).toEqual([b, c]);
  expect(filterOvertime(records.overtime, { search: ' MAIN late' })).toEqual([b]);
  expect(filterOvertime(records.overtime, { search: 'main', categoryId: 'gone' })).toEqual([c]);
});
