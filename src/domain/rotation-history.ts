import { earlierOf, lastCalendarDate, type DateRange, type IsoDate } from './dates';
import type { Rotation, RotationPlan } from './records';

export const firstDayOf = (plan: RotationPlan): IsoDate => plan.effectiveFrom ?? plan.cycleStart;

/** The rotation in force on a date; none before the first has begun. */
export const rotationOn = (history: readonly Rotation[], date: IsoDate): Rotation | undefined =>
  history.findLast((rotation) => firstDayOf(rotation) <= date);

/** The rotation in force today, or the first if none has begun. */
export const presentRotation = (history: readonly Rotation[], today: IsoDate): Rotation | undefined =>
  rotationOn(history, today) ?? history[0];

/** The dates that the calendar can be moved through. */
export function calendarRange(history: readonly Rotation[], today: IsoDate): DateRange {
  const last = lastCalendarDate(today);
  return { first: history.map(firstDayOf).reduce(earlierOf, history.length > 0 ? last : today), last };
}

/** The rotations whose place a change from this date would take. */
export const displacedBy = (history: readonly Rotation[], from: IsoDate): Rotation[] =>
  history.filter((rotation) => firstDayOf(rotation) >= from);

export function withChange(history: readonly Rotation[], rotation: Rotation, from: IsoDate): Rotation[] {
  const kept = history.filter((earlier) => firstDayOf(earlier) < from);
  // A first rotation begins at its cycle start, so it needs a date of its own only when the two differ.
  const beginsByItself = kept.length === 0 && rotation.cycleStart === from;
  return [...kept, { ...rotation, effectiveFrom: beginsByItself ? undefined : from }];
}

export function withPresentReplaced(
  history: readonly Rotation[],
  rotation: Rotation,
  today: IsoDate,
): Rotation[] {
  const present = presentRotation(history, today);
  if (!present) return [rotation];
  const next = history[history.indexOf(present) + 1];
  // Left to begin at its cycle start, a first rotation could begin after the next and never apply.
  const isOvertaken = next && rotation.cycleStart >= firstDayOf(next);
  const effectiveFrom = isOvertaken ? firstDayOf(present) : present.effectiveFrom;
  return history.map((each) => (each === present ? { ...rotation, effectiveFrom } : each));
}

/** Undoes the latest change, if it is still the one with this id. The only rotation always stays. */
export const withoutLatestChange = (history: Rotation[], id: string): Rotation[] =>
  history.length > 1 && history.at(-1)?.id === id ? history.slice(0, -1) : history;
