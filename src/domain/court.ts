import type { ClockTime } from './clock';
import { compareText } from './collections';
import { plusDays, type IsoDate } from './dates';
import type { CourtDate, Records } from './records';
import { effectiveShift, isDuty, type Schedule } from './schedule';

export type CourtConflict = 'duty' | 'rest';
export type CourtSlot = Pick<CourtDate, 'date' | 'time' | 'status'>;

export const isAppearance = ({ status }: Pick<CourtDate, 'status'>): boolean => status !== 'cancelled';

export function courtConflicts(
  schedule: Schedule,
  court: CourtSlot,
  morningCutoff: ClockTime,
): CourtConflict[] {
  if (!isAppearance(court)) return [];
  const conflicts: CourtConflict[] = [];
  if (isDuty(effectiveShift(schedule, court.date))) conflicts.push('duty');
  const dayBefore = effectiveShift(schedule, plusDays(court.date, -1));
  if ((dayBefore === 'night' || dayBefore === 't24') && court.time < morningCutoff) conflicts.push('rest');
  return conflicts;
}

export const isInConflict = (records: Records, court: CourtSlot): boolean =>
  courtConflicts(records, court, records.settings.morningCutoff).length > 0;

export const inTimeOrder = (dates: readonly CourtDate[]): CourtDate[] =>
  [...dates].sort((a, b) => compareText(a.date, b.date) || compareText(a.time, b.time));

/** Each half starts with the date nearest today. Today's dates stay upcoming all day. */
export function upcomingAndPast(
  dates: readonly CourtDate[],
  today: IsoDate,
): Record<'upcoming' | 'past', CourtDate[]> {
  const ordered = inTimeOrder(dates);
  return {
    upcoming: ordered.filter(({ date }) => date >= today),
    past: ordered.filter(({ date }) => date < today).reverse(),
  };
}
