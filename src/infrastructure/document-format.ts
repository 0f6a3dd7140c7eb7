import { DEFAULT_RECORDS, type CollectionKey, type Records } from '@/domain/records';

import * as shapes from './record-shapes';
import { isFields, type Fields, type ShapeCheck } from './record-shapes';

const FORMAT_VERSION = 1;

export type Document<Key extends CollectionKey = CollectionKey> = {
  data: Records[Key];
  /** The fields stored beside `data`, which a save writes back. */
  envelope?: Fields;
  /** Text that could not be used. It must be set aside before the document is written over. */
  damage?: string;
  /** Written by a later release, so it is neither read nor written. */
  isNewer?: boolean;
};

/** Parts the good records from the bad. Gives nothing if the whole has the wrong shape. */
type Sieve = (data: unknown) => { good: unknown; bad: unknown[] } | undefined;

const listOf =
  (isGood: ShapeCheck): Sieve =>
  (data) => {
    if (!Array.isArray(data)) return undefined;
    const good: unknown[] = [];
    const bad: unknown[] = [];
    // Two records with one id would be edited and deleted as one.
    const ids = new Set<string>();
    for (const record of data) {
      if (isFields(record) && typeof record.id === 'string' && !ids.has(record.id) && isGood(record)) {
        ids.add(record.id);
        good.push(record);
      } else bad.push(record);
    }
    return { good, bad };
  };

const overridesByDate: Sieve = (data) => {
  if (!isFields(data)) return undefined;
  const good: Fields = {};
  const bad: unknown[] = [];
  for (const [date, record] of Object.entries(data)) {
    if (isFields(record) && record.date === date && shapes.isOverride(record)) good[date] = record;
    else bad.push({ [date]: record });
  }
  return { good, bad };
};

const SIEVES: Record<CollectionKey, Sieve> = {
  rotation: listOf(shapes.isRotation),
  overrides: overridesByDate,
  overtime: listOf(shapes.isOvertime),
  categories: listOf(shapes.isCategory),
  court: listOf(shapes.isCourtDate),
  swaps: listOf(shapes.isSwap),
  settings: (data) => (isFields(data) && shapes.isSettings(data) ? { good: data, bad: [] } : undefined),
};

function parseObject(text: string): Fields {
  try {
    const value: unknown = JSON.parse(text);
    return isFields(value) ? value : {};
  } catch {
    return {};
  }
}

export function decodeDocument<Key extends CollectionKey>(key: Key, text: string | null): Document<Key> {
  const empty = { data: DEFAULT_RECORDS[key] };
  if (text === null) return empty;
  const { data, ...envelope } = parseObject(text);
  if (typeof envelope.version === 'number' && envelope.version > FORMAT_VERSION)
    return { ...empty, isNewer: true };
  const sieved = envelope.version === FORMAT_VERSION ? SIEVES[key](data) : undefined;
  if (!sieved) return { ...empty, damage: text };
  const damage = sieved.bad.length > 0 ? JSON.stringify(sieved.bad) : undefined;
  return { data: sieved.good as Records[Key], envelope, damage };
}

export const encodeDocument = ({ envelope, data }: Document): string =>
  JSON.stringify({ ...envelope, version: FORMAT_VERSION, data });

/** In UTF-8. A document is nearly all ASCII, which is much faster to count than to encode. */
export function byteLength(text: string): number {
  const wide = text.replace(/[ -~]+/g, '');
  return text.length - wide.length + new TextEncoder().encode(wide).length;
}
