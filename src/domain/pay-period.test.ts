import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { after, SEEDED } from '../../tests/fixtures/builders';
import { rangeTitle } from './date-text';
import { isPeriodOf, periodAround } from './pay-period';

const range = (text: string) => ({ first: text.slice(0, 10), last: text.slice(11) });

it.each([
  ['two weeks', '2027-01-03 2027-01-16', '2027-03-14', '2027-03-14 2027-03-27'],
  ['two weeks, backwards', '2027-01-03 2027-01-16', '2027-01-02', '2026-12-20 2027-01-02'],
  ['one day', '2027-01-03 2027-01-03', '2027-05-09', '2027-05-09 2027-05-09'],
  ['half months', '2027-01-01 2027-01-15', '2027-02-20', '2027-02-16 2027-02-28'],
  ['half months, from a second half', '2027-04-16 2027-04-30', '2026-12-15', '2026-12-01 2026-12-15'],
  ['months', '2027-01-01 2027-01-31', '2027-12-05', '2027-12-01 2027-12-31'],
  ['months from the 21st', '2026-11-21 2026-12-20', '2027-03-20', '2027-02-21 2027-03-20'],
  ['months from the 28th', '2026-11-28 2026-12-27', '2027-02-28', '2027-02-28 2027-03-27'],
  ['four weeks that fill a February', '2027-02-01 2027-02-28', '2027-03-01', '2027-03-01 2027-03-28'],
  ['two weeks that end a leap February', '2028-02-16 2028-02-29', '2028-03-01', '2028-03-01 2028-03-14'],
])('repeats %s', (_, sample, date, expected) => {
  expect(periodAround(range(sample), date)).toEqual(range(expected));
});

it('tells half months from 15 days that happen to start on the 1st', () => {
  expect(isPeriodOf(range('2026-12-17 2026-12-31'), range('2027-01-01 2027-01-15'))).toBe(false);
});

it('finds the period any number of lengths away, and no other', () => {
  fc.assert(
    fc.property(
      // 31 days from 4 March are a month.
      fc.integer({ min: 2, max: 56 }).filter((length) => length !== 31),
      fc.integer({ min: -300, max: 300 }),
      fc.nat(),
      (length, turns, day) => {
        const period = (start: number) => ({
          first: after('2026-03-04', start),
          last: after('2026-03-04', start + length - 1),
        });
        const expected = period(turns * length);
        expect(periodAround(period(0), after(expected.first, day % length))).toEqual(expected);
        const [from, next] = [expected.first, after(expected.last, 1)].map((date) => Number(date.slice(8)));
        const isMonth = length > 28 && length <= 31 && from === next && from! <= 28;
        const isHalfMonth = [13, 15, 16].includes(length) && ['1 16', '16 1'].includes(`${from} ${next}`);
        expect(isPeriodOf(period(0), expected)).toBe(!isMonth && !isHalfMonth);
        expect(isPeriodOf(period(0), period(turns * length + 1))).toBe(false);
      },
    ),
    SEEDED,
  );
});

it.each([
  ['2027-01-03 2027-01-03', 'Jan 3, 2027'],
  ['2027-01-17 2027-02-13', 'Jan 17 – Feb 13, 2027'],
  ['2026-12-20 2027-01-02', 'Dec 20, 2026 – Jan 2, 2027'],
])('titles %s', (period, title) => {
  expect(rangeTitle(range(period)).replace(/\s/g, ' ')).toBe(title);
});
