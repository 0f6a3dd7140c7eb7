import { groupBy, oncePer, withoutRecord, withRecord } from './collections';
import { matchKey } from './names';
import type { OvertimeCategory, OvertimeEntry } from './records';

export const categoryName = (categories: readonly OvertimeCategory[], id: string): string =>
  categories.find((category) => category.id === id)?.name ?? 'Unknown category';

export const categoryNamed = (
  categories: readonly OvertimeCategory[],
  name: string,
): OvertimeCategory | undefined => categories.find((category) => matchKey(category.name) === matchKey(name));

const entriesByCategory = oncePer((entries: readonly OvertimeEntry[]) =>
  groupBy(entries, (entry) => entry.categoryId),
);

export const categoryUseCount = (entries: readonly OvertimeEntry[], id: string): number =>
  entriesByCategory(entries).get(id)?.length ?? 0;

/** A category that entries use is archived, so that they keep its name. */
export function withoutCategory(
  categories: OvertimeCategory[],
  entries: readonly OvertimeEntry[],
  id: string,
): OvertimeCategory[] {
  const category = categories.find((each) => each.id === id);
  return category && categoryUseCount(entries, id) > 0
    ? withRecord(categories, { ...category, archived: true })
    : withoutRecord(categories, id);
}

/** The category of the latest entry that can still be chosen, or else the first. */
export function lastUsedCategoryId(
  categories: readonly OvertimeCategory[],
  entries: readonly OvertimeEntry[],
): string | undefined {
  const activeIds = categories.filter(({ archived }) => !archived).map(({ id }) => id);
  let latest: OvertimeEntry | undefined;
  for (const entry of entries) {
    if ((!latest || entry.createdAt >= latest.createdAt) && activeIds.includes(entry.categoryId))
      latest = entry;
  }
  return latest?.categoryId ?? activeIds[0];
}
