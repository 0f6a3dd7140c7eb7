import { isClockTime } from './clock';
import { mediumDate } from './date-text';
import { allowedDates, isIsoDate, isWithin, type IsoDate } from './dates';
import { toSeconds } from './hours';
import { tidyName } from './names';
import { parseHours } from './parse-hours';
import { CYCLE_LENGTH } from './templates';

/** Says what is wrong with typed text, or nothing if it is fine. */
export type InputRule = (typed: string) => string | undefined;

export const OVERTIME_HOURS = { max: 24, step: 0.25 } as const;
export const TEXT_LIMITS = {
  note: 500,
  dayLabel: 40,
  location: 80,
  caseRef: 60,
  colleague: 40,
  category: 30,
} as const;

export const atMostCharacters =
  (limit: number): InputRule =>
  (typed) => {
    const length = [...typed.trim().normalize('NFC')].length;
    return length > limit ? `Use at most ${limit} characters. This has ${length}.` : undefined;
  };

export const requiredName =
  (what: string, limit: number): InputRule =>
  (typed) => {
    const name = tidyName(typed);
    // Marks that take no room, such as a soft hyphen, do not make a name.
    return /^[\s\p{Cf}]*$/u.test(name) ? `Enter ${what}.` : atMostCharacters(limit)(name);
  };

export const categoryNameRule = requiredName('a category name', TEXT_LIMITS.category);

export const dateRule =
  (today: IsoDate): InputRule =>
  (typed) => {
    const { first, last } = allowedDates(today);
    if (typed === '') return 'Choose a date.';
    if (isIsoDate(typed) && isWithin(typed, { first, last })) return undefined;
    return `Choose a date from ${mediumDate(first)} to ${mediumDate(last)}.`;
  };

export const timeRule: InputRule = (typed) => (isClockTime(typed) ? undefined : 'Choose a time.');

const hoursRule =
  (max: number, checkStep: (hours: number) => string | undefined = () => undefined): InputRule =>
  (typed) => {
    const { hours, problem } = parseHours(typed);
    if (hours === undefined) return problem;
    if (hours <= 0) return 'Hours must be more than 0.';
    return hours > max ? `Hours must be ${max} or less.` : checkStep(hours);
  };

/** The next valid overtime value above or below, which also brings an in-between value onto a quarter. */
export function steppedOvertime(hours: number, direction: 1 | -1): number {
  const { max, step } = OVERTIME_HOURS;
  const steps = direction > 0 ? Math.floor(hours / step) + 1 : Math.ceil(hours / step) - 1;
  return Math.min(max, Math.max(step, steps * step));
}

export const overtimeHoursRule = hoursRule(OVERTIME_HOURS.max, (hours) => {
  if (hours % OVERTIME_HOURS.step === 0) return undefined;
  const nearest = new Set([steppedOvertime(hours, -1), steppedOvertime(hours, 1)]);
  return `Overtime goes in quarter hours. Try ${[...nearest].join(' or ')}.`;
});

export const swapHoursRule = hoursRule(48);

export const shiftLengthRule = hoursRule(24, (hours) =>
  toSeconds(hours) % 60 === 0 ? undefined : 'A shift lasts a whole number of minutes.',
);

/** The number of days typed for a cycle, if it is an allowed one. */
export function parseCycleLength(typed: string): number | undefined {
  const days = Number(/^\s*(\d+)\s*(d|days?)?\s*$/i.exec(typed)?.[1]);
  return days >= CYCLE_LENGTH.min && days <= CYCLE_LENGTH.max ? days : undefined;
}

export const cycleLengthRule: InputRule = (typed) =>
  parseCycleLength(typed)
    ? undefined
    : `A cycle has a whole number of days, from ${CYCLE_LENGTH.min} to ${CYCLE_LENGTH.max}.`;
