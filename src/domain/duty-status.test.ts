import { describe, expect, it } from 'vitest';

import { ownRotation, rotation, schedule } from '../../tests/fixtures/builders';
import { dutyStatus, quickOvertimeDate } from './duty-status';

const nights = schedule(rotation('pitman', '2026-01-05', 'C'));
const at = (day: string, time: string) => ({ date: `2026-01-${day}`, time });

describe('duty status', () => {
  it('is on duty at 03:00 in a shift that began yesterday', () => {
    expect(dutyStatus(nights, at('07', '03:00'))).toMatchObject({
      state: 'onDuty',
      current: { date: '2026-01-06', shift: 'night' },
      until: at('07', '07:00'),
    });
  });

  it('changes on the minute that a shift starts or ends', () => {
    expect(dutyStatus(nights, at('07', '07:00'))).toMatchObject({
      state: 'off',
      next: { span: { start: at('09', '19:00') } },
    });
    expect(dutyStatus(nights, at('09', '18:59'))).toMatchObject({
      state: 'off',
      next: { date: '2026-01-09' },
    });
    expect(dutyStatus(nights, at('09', '19:00')).state).toBe('onDuty');
  });

  it.each([at('01', '07:00'), at('02', '03:00'), at('02', '07:00'), at('03', '06:59')])(
    'ends a 48-hour tour once, seen on $date at $time',
    (now) => {
      expect(dutyStatus(schedule(rotation('48-96')), now)).toMatchObject({ until: at('03', '07:00') });
    },
  );

  it('follows edited days', () => {
    const edited = schedule(rotation('48-96'), {
      '2026-01-02': 'vacation',
      '2026-01-04': 'training',
      '2026-01-09': 'day',
    });
    expect(dutyStatus(edited, at('02', '03:00'))).toMatchObject({ until: at('02', '07:00') });
    expect(dutyStatus(edited, at('02', '12:00'))).toMatchObject({
      state: 'vacation',
      next: { shift: 'training' },
    });
    expect(dutyStatus(edited, at('04', '12:00'))).toMatchObject({
      state: 'training',
      next: { date: '2026-01-07' },
    });
    expect(dutyStatus(edited, at('07', '12:00'))).toMatchObject({ until: at('09', '19:00') });
  });

  it('comes to an answer for cycles that are never on or never off', () => {
    expect(dutyStatus(schedule(ownRotation('..')), at('07', '12:00'))).toEqual({ state: 'off' });
    expect(dutyStatus(schedule(ownRotation('TT')), at('07', '12:00')).state).toBe('onDuty');
  });
});

describe('quick overtime', () => {
  it.each([
    ['07', '03:00', '06'],
    ['07', '09:30', '06'],
    ['07', '13:00', '06'],
    ['07', '13:01', '07'],
    ['06', '19:00', '06'],
    ['09', '12:00', '09'],
  ])('on the %sth at %s is dated the %sth', (day, time, dated) => {
    expect(quickOvertimeDate(nights, at(day, time))).toBe(`2026-01-${dated}`);
  });

  it('prefers the running tour to the one that just ended', () => {
    expect(quickOvertimeDate(schedule(rotation('48-96')), at('02', '08:00'))).toBe('2026-01-02');
  });
});
