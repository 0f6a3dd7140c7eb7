import { categoryName } from './categories';
import { groupBy, oncePer } from './collections';
import { isWithin, monthOf, type DateRange, type IsoMonth } from './dates';
import { sumHours } from './hours';
import { matchKey } from './names';
import type { OvertimeCategory, OvertimeEntry } from './records';

export type CategoryTotal = { id: string; name: string; hours: number };
export type MonthOfOvertime = { month: IsoMonth; hours: number; entries: OvertimeEntry[] };
type OvertimeFilter = { categoryId?: string; search: string };

/** Largest first. */
export const totalsByCategory = (
  entries: readonly OvertimeEntry[],
  categories: readonly OvertimeCategory[],
): CategoryTotal[] =>
  [...groupBy(entries, (entry) => entry.categoryId)]
    .map(([id, group]) => ({ id, name: categoryName(categories, id), hours: sumHours(group) }))
    .sort((a, b) => b.hours - a.hours);

/** In the order of the entries. */
export const overtimeByMonth = (entries: readonly OvertimeEntry[]): MonthOfOvertime[] =>
  [...groupBy(entries, (entry) => monthOf(entry.date))].map(([month, group]) => ({
    month,
    hours: sumHours(group),
    entries: group,
  }));

export const overtimeWithin = (entries: readonly OvertimeEntry[], period: DateRange): OvertimeEntry[] =>
  entries.filter(({ date }) => isWithin(date, period));

const searchableNote = oncePer((entry: OvertimeEntry) => matchKey(entry.note ?? ''));

/** A note matches when it has every word of the search, in any order. */
export function filterOvertime(
  entries: readonly OvertimeEntry[],
  { categoryId, search }: OvertimeFilter,
): OvertimeEntry[] {
  const words = matchKey(search).split(' ').filter(Boolean);
  return entries.filter(
    (entry) =>
      (categoryId === undefined || entry.categoryId === categoryId) &&
      words.every((word) => searchableNote(entry).includes(word)),
  );
}
