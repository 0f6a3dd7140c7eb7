import { minutesBetween, type WallTime } from './clock';
import { lastCalendarDate, plusDays, type IsoDate } from './dates';
import type { ShiftCode } from './records';
import { effectiveShift, isDuty, shiftSpan, type Schedule, type ShiftSpan } from './schedule';

/** Training has no span. */
type DutyShift = { date: IsoDate; shift: ShiftCode; span?: ShiftSpan };
type TimedShift = Required<DutyShift>;

type DutyStatus =
  | { state: 'onDuty'; current: TimedShift; until: WallTime }
  | { state: 'off' | 'training' | 'vacation'; next?: DutyShift };

const HOLDOVER_WINDOW_MINUTES = 6 * 60;

function dutyOn(schedule: Schedule, date: IsoDate): DutyShift | undefined {
  const shift = effectiveShift(schedule, date);
  return shift && isDuty(shift) ? { date, shift, span: shiftSpan(schedule, date, shift) } : undefined;
}

const hasPassed = (moment: WallTime, now: WallTime): boolean => minutesBetween(moment, now) >= 0;

/** The shifts of the last three dates that have started, latest first. None lasts over 24 hours. */
const startedShifts = (schedule: Schedule, now: WallTime): TimedShift[] =>
  [0, -1, -2]
    .map((days) => dutyOn(schedule, plusDays(now.date, days)))
    .filter((duty): duty is TimedShift => !!duty?.span && hasPassed(duty.span.start, now));

const runningShifts = (schedule: Schedule, now: WallTime): TimedShift[] =>
  startedShifts(schedule, now).filter(({ span }) => !hasPassed(span.end, now));

/** Follows shifts that touch or overlap, so that a 48-hour tour ends once. */
function endOfStretch(schedule: Schedule, first: TimedShift, lastDate: IsoDate): WallTime {
  let { end } = first.span;
  for (let date = plusDays(first.date, 1); date <= end.date && date <= lastDate; date = plusDays(date, 1)) {
    const span = dutyOn(schedule, date)?.span;
    if (span && hasPassed(span.start, end) && hasPassed(end, span.end)) end = span.end;
  }
  return end;
}

function nextShift(schedule: Schedule, now: WallTime, lastDate: IsoDate): DutyShift | undefined {
  for (let date = now.date; date <= lastDate; date = plusDays(date, 1)) {
    const duty = dutyOn(schedule, date);
    if (duty && (duty.span ? !hasPassed(duty.span.start, now) : date > now.date)) return duty;
  }
  return undefined;
}

export function dutyStatus(schedule: Schedule, now: WallTime): DutyStatus {
  const lastDate = lastCalendarDate(now.date);
  const [current, overlapped] = runningShifts(schedule, now);
  if (current)
    return { state: 'onDuty', current, until: endOfStretch(schedule, overlapped ?? current, lastDate) };
  const today = effectiveShift(schedule, now.date);
  const state = today === 'training' || today === 'vacation' ? today : 'off';
  return { state, next: nextShift(schedule, now, lastDate) };
}

/** Overtime logged now belongs to the shift that is running or just ended, and otherwise to today. */
export function quickOvertimeDate(schedule: Schedule, now: WallTime): IsoDate {
  const justEnded = ({ span }: TimedShift): boolean =>
    minutesBetween(span.end, now) <= HOLDOVER_WINDOW_MINUTES;
  return (runningShifts(schedule, now)[0] ?? startedShifts(schedule, now).find(justEnded))?.date ?? now.date;
}
