import type { CourtConflict } from '@/domain/court';
import { dayFromToday, weekdayName } from '@/domain/date-text';
import { hoursText } from '@/domain/hours';
import type { CourtDate, ShiftCode, SwapEntry } from '@/domain/records';
import { shiftHours, shiftSpan, type Schedule } from '@/domain/schedule';

export const SHIFT_NAMES: Record<ShiftCode, string> = {
  off: 'Off',
  day: 'Day shift',
  night: 'Night shift',
  t24: '24-hour tour',
  training: 'Training',
  vacation: 'Vacation',
};
export const SHIFT_ABBREVIATIONS: Record<ShiftCode, string> = {
  off: 'Off',
  day: 'Day',
  night: 'Night',
  t24: '24h',
  training: 'Trng',
  vacation: 'Vac',
};
export const CONFLICT_MESSAGES: Record<CourtConflict, string> = {
  duty: 'On duty this day',
  rest: 'Morning after night/24h tour',
};
export const COURT_STATUS_NAMES: Record<CourtDate['status'], string> = {
  scheduled: 'Scheduled',
  attended: 'Attended',
  cancelled: 'Cancelled',
};
export const SWAP_DIRECTION_NAMES: Record<SwapEntry['direction'], string> = {
  coveredMe: 'They covered me',
  iCovered: 'I covered them',
};

export const shiftName = (shift: ShiftCode | undefined): string =>
  shift ? SHIFT_NAMES[shift] : 'No rotation yet';

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;
export const entryCount = (count: number): string => counted(count, 'entry', 'entries');

export const joined = (parts: (string | false | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);

export function relativeDay(date: string, today: string): string {
  const day = dayFromToday(date, today);
  return day.charAt(0).toUpperCase() + day.slice(1);
}

export const balanceText = (balance: number): string =>
  balance === 0 ? 'Even' : `${balance > 0 ? 'You owe' : 'Owed to you'} ${hoursText(Math.abs(balance))}`;

/** "19:00 to 07:00 Tuesday · 12 h"; empty for a day off. */
export function shiftTimes(schedule: Schedule, date: string, shift: ShiftCode | undefined): string {
  const span = shiftSpan(schedule, date, shift);
  const hours = shiftHours(schedule, date, shift);
  const clock =
    span &&
    joined(
      [`${span.start.time} to ${span.end.time}`, span.end.date !== date && weekdayName(span.end.date)],
      ' ',
    );
  return joined([clock, hours > 0 && hoursText(hours)]);
}
