import { afterEach, describe, expect, it, vi } from 'vitest';

import { rotation, schedule, strip } from '../../tests/fixtures/builders';
import { wallTimeOf } from './clock';
import { dayFromToday, shortDate, weekdayHeadings } from './date-text';
import {
  atLocalNoon,
  clampMonth,
  consecutiveDates,
  datesOfMonth,
  inWeeks,
  isIsoDate,
  localDateOf,
  monthOf,
  plusMonths,
} from './dates';
import { scheduledTotals, shiftSpan } from './schedule';

afterEach(() => vi.unstubAllEnvs());

describe('time zones', () => {
  it.each([
    ['America/New_York', '2026-01-14', '22:00'],
    ['America/Santiago', '2026-01-15', '00:00'],
    ['Australia/Lord_Howe', '2026-01-15', '14:00'],
    ['Pacific/Kiritimati', '2026-01-15', '17:00'],
    ['UTC', '2026-01-15', '03:00'],
  ])('gives the same days for 40 years in %s', (zone, date, time) => {
    vi.stubEnv('TZ', zone);
    expect(wallTimeOf(new Date('2026-01-15T03:00:00Z'))).toEqual({ date, time });
    const dates = consecutiveDates('1990-01-01', 14_610);
    expect([new Set(dates).size, dates.at(-1)]).toEqual([14_610, '2029-12-31']);
    for (const [id, cycle] of [
      ['24-48', 'T..'],
      ['48-96', 'TT....'],
      ['kelly', 'T.T.T....'],
      ['pitman', 'DD..DDD..DD...'],
      ['4on4off', 'DDDD....'],
    ] as const)
      expect(strip(schedule(rotation(id, '1990-01-01')), '1990-01-01', 14_610)).toBe(
        ''.padEnd(14_610, cycle),
      );
  });

  it('keeps 15 January on the 15th in Toronto', () => {
    vi.stubEnv('TZ', 'America/Toronto');
    expect(localDateOf(atLocalNoon('2026-01-15'))).toBe('2026-01-15');
    expect(localDateOf(new Date(2026, 0, 15, 23, 59))).toBe('2026-01-15');
    expect(shortDate('2026-01-15')).toBe('Thu, Jan 15, 2026');
  });

  it('starts the cycle on the day picked in Los Angeles', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    expect(strip(schedule(rotation('24-48', localDateOf(new Date(2026, 0, 1, 18)))), '2026-01-01', 2)).toBe(
      'T.',
    );
  });

  it('moves nothing when New York’s clocks change', () => {
    vi.stubEnv('TZ', 'America/New_York');
    expect(new Set(datesOfMonth('2026-03')).size).toBe(31);
    expect(strip(schedule(), '2026-03-08', 4)).toBe('T..T');
    expect(shiftSpan(schedule(), '2026-10-31', 't24')).toEqual({
      start: { date: '2026-10-31', time: '07:00' },
      end: { date: '2026-11-01', time: '07:00' },
    });
    expect(scheduledTotals(schedule(), ['2026-10-31'])).toEqual({ shifts: 1, hours: 24 });
  });
});

describe('the wall calendar', () => {
  it('steps by whole months and stops at the ends of the range', () => {
    expect(plusMonths(monthOf('2027-01-31'), 1)).toBe('2027-02');
    expect(plusMonths('2027-01', -1)).toBe('2026-12');
    const range = { first: '2026-03-15', last: '2028-12-31' };
    expect(['2026-02', '2027-05', '2029-01'].map((month) => clampMonth(month, range))).toEqual([
      '2026-03',
      '2027-05',
      '2028-12',
    ]);
  });

  it('lays out November 2026 for either week start', () => {
    const weeks = inWeeks(datesOfMonth('2026-11'), 1);
    expect(weeks).toHaveLength(6);
    expect(weeks[0]).toEqual([null, null, null, null, null, null, '2026-11-01']);
    expect(inWeeks(datesOfMonth('2026-11'), 0)[0]![0]).toBe('2026-11-01');
    expect([weekdayHeadings(0)[0], weekdayHeadings(1)[0]]).toEqual(['Sun', 'Mon']);
  });

  it('knows which dates exist', () => {
    expect(
      ['2028-02-29', '2027-02-29', '2100-02-29', '2026-04-31', '2026-13-01', '2026-1-1', '', 5].filter(
        isIsoDate,
      ),
    ).toEqual(['2028-02-29']);
  });

  it('names days from today', () => {
    expect(
      ['2027-01-06', '2027-01-07', '2027-01-12', '2027-01-13'].map((date) =>
        dayFromToday(date, '2027-01-06'),
      ),
    ).toEqual(['today', 'tomorrow', 'Tuesday', 'Wed, Jan 13']);
  });
});
