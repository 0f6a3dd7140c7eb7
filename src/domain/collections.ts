import { datesOfMonth, type IsoDate, type IsoMonth } from './dates';

type Dated = { date: IsoDate };

/** Works a value out once for each object. Records are never changed in place, so it cannot go stale. */
export function oncePer<Key extends object, Value>(derive: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, derive(key));
    return known.get(key) as Value;
  };
}

export function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

const indexByDate = oncePer((records: readonly Dated[]) => groupBy(records, (record) => record.date));
const NOTHING: readonly never[] = [];

export const onDate = <Item extends Dated>(records: readonly Item[], date: IsoDate): readonly Item[] =>
  (indexByDate(records).get(date) as Item[] | undefined) ?? NOTHING;

export const inMonth = <Item extends Dated>(records: readonly Item[], month: IsoMonth): Item[] =>
  datesOfMonth(month).flatMap((date) => onDate(records, date));

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** By date, and within a date the last one added first. */
export const newestFirst = <Item extends Dated>(records: readonly Item[]): Item[] =>
  [...records].reverse().sort((a, b) => compareText(b.date, a.date));

/** Adds a record, or lays it over the one with its id so that fields unknown to this version survive. */
export function withRecord<Item extends { id: string }>(records: readonly Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((stored) => (stored.id === record.id ? { ...stored, ...record } : stored))
    : [...records, record];
}

export const withoutRecord = <Item extends { id: string }>(records: readonly Item[], id: string): Item[] =>
  records.filter((record) => record.id !== id);
