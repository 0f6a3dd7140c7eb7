import { daysBetween, plusDays, wrap, type IsoDate } from './dates';
import { TEMPLATES, type Crew, type Template } from './templates';

/** No two positions in any of the five cycles look alike for this many days. */
export const DAYS_TO_MARK = 14;

/** The place in the cycle of the first marked day, if one gives exactly these marks. */
export function positionMatching({ cycle }: Template, worked: readonly boolean[]): number | undefined {
  const position = cycle.findIndex((_, start) =>
    worked.every((works, day) => works === (cycle[(start + day) % cycle.length] !== 'off')),
  );
  return position < 0 ? undefined : position;
}

export const templateMatching = (worked: readonly boolean[]): Template | undefined =>
  Object.values(TEMPLATES).find((template) => positionMatching(template, worked) !== undefined);

/** The latest cycle start, on or before `latest`, that puts the crew at `position` on `date`. */
export function cycleStartFor(
  { cycle }: Template,
  { offset }: Crew,
  { date, position }: { date: IsoDate; position: number },
  latest: IsoDate,
): IsoDate {
  const someStart = plusDays(date, offset - position);
  return plusDays(latest, -wrap(daysBetween(someStart, latest), cycle.length));
}
