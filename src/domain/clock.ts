import { daysBetween, localDateOf, plusDays, twoDigits, wrap, type IsoDate } from './dates';

/** `HH:mm` on the wall clock. Such strings sort in time order. */
export type ClockTime = string;
/** A reading of the wall calendar and clock. It is not an instant, so travel and daylight saving move nothing. */
export type WallTime = { date: IsoDate; time: ClockTime };

const DAY_MINUTES = 24 * 60;

export const isClockTime = (value: unknown): value is ClockTime =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

const minutesOf = (time: ClockTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

function timeAt(minutes: number): ClockTime {
  const ofDay = wrap(minutes, DAY_MINUTES);
  return `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}`;
}

export const twelveHoursFrom = (time: ClockTime): ClockTime => timeAt(minutesOf(time) + DAY_MINUTES / 2);

export function plusHours({ date, time }: WallTime, hours: number): WallTime {
  const minutes = minutesOf(time) + Math.round(hours * 60);
  return { date: plusDays(date, Math.floor(minutes / DAY_MINUTES)), time: timeAt(minutes) };
}

export const minutesBetween = (from: WallTime, to: WallTime): number =>
  daysBetween(from.date, to.date) * DAY_MINUTES + minutesOf(to.time) - minutesOf(from.time);

export const wallTimeOf = (instant: Date): WallTime => ({
  date: localDateOf(instant),
  time: timeAt(instant.getHours() * 60 + instant.getMinutes()),
});
