import { expect, it } from 'vitest';

import { DEFAULT_RECORDS } from '@/domain/records';

import { court, overtime, rotation, schedule, swap } from '../../../tests/fixtures/builders';
import { presentDay } from './day-presentation';
import { presentStatus } from './status-presentation';

it('speaks the date, the shift, and then what else applies', () => {
  const records = {
    ...DEFAULT_RECORDS,
    ...schedule(rotation(), { '2026-01-15': 'night' }),
    overtime: [overtime('a'), overtime('b', { hours: 0.5 })],
    court: [
      court('a'),
      court('b', { date: '2026-01-18' }),
      court('c', { date: '2026-01-19', status: 'cancelled' }),
    ],
    swaps: [swap('a')],
  };
  const dates = ['2025-12-31', '2026-01-15', '2026-01-18', '2026-01-19'];
  expect(dates.map((date) => presentDay(records, date).spokenLabel)).toEqual([
    'Wednesday, December 31, 2025, No rotation yet',
    'Thursday, January 15, 2026, Night shift, edited, 2.5 h overtime, court conflict, swap',
    'Sunday, January 18, 2026, Off, court date',
    'Monday, January 19, 2026, 24-hour tour',
  ]);
});

it.each([
  ['24-48', '2025-12-31', '12:00', 'Rotation not begun', 'Next: 24-hour tour, tomorrow at 07:00'],
  ['24-48', '2026-01-01', '08:00', 'On duty until 07:00 tomorrow', '24-hour tour, started 07:00'],
  ['24-48', '2026-01-02', '03:00', 'On duty until 07:00', '24-hour tour, started Thursday'],
  ['24-48', '2026-01-02', '07:00', 'Off duty', 'Next: 24-hour tour, Sunday at 07:00'],
  ['48-96', '2026-01-01', '08:00', 'On duty until 07:00 Saturday', '24-hour tour, day 1 of 2'],
] as const)('on %s, %s at %s reads "%s"', (templateId, date, time, headline, detail) => {
  expect(presentStatus(schedule(rotation(templateId)), { date, time })).toMatchObject({ headline, detail });
});
