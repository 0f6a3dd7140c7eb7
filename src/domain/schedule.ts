import { plusHours, type WallTime } from './clock';
import { plusDays, type IsoDate } from './dates';
import { sumHours } from './hours';
import type { DayOverride, Records, Rotation, ShiftCode } from './records';
import { patternShift, resolveRotation } from './rotation';
import { rotationOn } from './rotation-history';
import { CYCLE_LENGTH } from './templates';

export type Schedule = Pick<Records, 'rotation' | 'overrides'>;

type ScheduledDay = {
  date: IsoDate;
  /** The rotation in force. Before the first begins there is none, and no pattern shift. */
  rotation?: Rotation;
  pattern?: ShiftCode;
  override?: DayOverride;
  /** The effective shift. */
  shift?: ShiftCode;
};

export type ShiftSpan = { start: WallTime; end: WallTime };

export const isDuty = (shift: ShiftCode | undefined): boolean =>
  shift === 'day' || shift === 'night' || shift === 't24' || shift === 'training';

export function scheduledDay(schedule: Schedule, date: IsoDate): ScheduledDay {
  const rotation = rotationOn(schedule.rotation, date);
  const pattern = rotation && patternShift(rotation, date);
  const override = schedule.overrides[date];
  return { date, rotation, pattern, override, shift: override?.shift ?? pattern };
}

export const effectiveShift = (schedule: Schedule, date: IsoDate): ShiftCode | undefined =>
  scheduledDay(schedule, date).shift;

// An edit made before the first rotation begins borrows that rotation's times and hours.
const timingRotation = (schedule: Schedule, date: IsoDate): Rotation | undefined =>
  rotationOn(schedule.rotation, date) ?? schedule.rotation[0];

export function shiftHours(schedule: Schedule, date: IsoDate, shift: ShiftCode | undefined): number {
  const rotation = timingRotation(schedule, date);
  return rotation && shift ? resolveRotation(rotation).template.shiftHours[shift] : 0;
}

/** When a shift on this date would start and end. Off, training and vacation have no clock times. */
export function shiftSpan(
  schedule: Schedule,
  date: IsoDate,
  shift: ShiftCode | undefined,
): ShiftSpan | undefined {
  const rotation = timingRotation(schedule, date);
  const time = rotation && shift && resolveRotation(rotation).starts[shift];
  if (!time) return undefined;
  const start = { date, time };
  return { start, end: plusHours(start, shiftHours(schedule, date, shift)) };
}

export type ScheduledTotals = { shifts: number; hours: number };

export function scheduledTotals(schedule: Schedule, dates: readonly IsoDate[]): ScheduledTotals {
  const worked = dates
    .map((date) => scheduledDay(schedule, date))
    .filter(({ shift }) => isDuty(shift))
    .map(({ date, shift }) => ({ hours: shiftHours(schedule, date, shift) }));
  return { shifts: worked.length, hours: sumHours(worked) };
}

type TourPlace = { day: number; of: number };

/** The date's place among back-to-back 24-hour tours, if it is one of them. */
export function tourPlace(schedule: Schedule, date: IsoDate): TourPlace | undefined {
  if (effectiveShift(schedule, date) !== 't24') return undefined;
  const toursInARow = (step: number): number => {
    let count = 0;
    while (count < CYCLE_LENGTH.max && effectiveShift(schedule, plusDays(date, step * (count + 1))) === 't24')
      count++;
    return count;
  };
  const day = toursInARow(-1) + 1;
  const of = day + toursInARow(1);
  // A run longer than any cycle never ends.
  return of > 1 && of <= CYCLE_LENGTH.max ? { day, of } : undefined;
}
