import { categoryNamed, withoutCategory } from '@/domain/categories';
import { withoutRecord, withRecord } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import { tidyName } from '@/domain/names';
import type {
  CollectionKey,
  CourtDate,
  DayOverride,
  OvertimeEntry,
  Records,
  Rotation,
  RotationPlan,
  Settings,
  SwapEntry,
} from '@/domain/records';
import { withChange, withoutLatestChange, withPresentReplaced } from '@/domain/rotation-history';
import { Refusal, type Vault } from '@/infrastructure/vault';

import type { RecordsStore, SaveResult } from './records-store';

type Action<Input extends unknown[] = []> = (...input: Input) => Promise<SaveResult>;

/** A record's id comes from its form, so that saving the form twice makes one record. */
export type Actions = {
  load: Action;
  dismissRepairNotice: Action;
  deleteAll: Action;
  setUp: Action<[plan: RotationPlan]>;
  changeRotation: Action<[plan: RotationPlan, from: IsoDate]>;
  replaceRotation: Action<[plan: RotationPlan, today: IsoDate]>;
  undoRotationChange: Action<[id: string]>;
  editDay: Action<[edit: Omit<DayOverride, 'updatedAt'>]>;
  revertDay: Action<[date: IsoDate]>;
  /** With `newCategory`, the entry goes into the category of that name, which is made if need be. */
  saveOvertime: Action<[entry: Omit<OvertimeEntry, 'createdAt'>, newCategory?: string]>;
  saveCourtDate: Action<[court: CourtDate]>;
  saveSwap: Action<[swap: SwapEntry]>;
  deleteRecord: Action<[key: 'overtime' | 'court' | 'swaps', id: string]>;
  /** Restores an archived category of that name. */
  addCategory: Action<[name: string]>;
  renameCategory: Action<[id: string, name: string]>;
  deleteCategory: Action<[id: string]>;
  changeSettings: Action<[change: Partial<Settings>]>;
};

export function createActions({ enqueue, load, deleteAll }: RecordsStore, newId: () => string): Actions {
  const timestamp = (): string => new Date().toISOString();
  const stamped = (plan: RotationPlan): Rotation => ({ ...plan, id: newId(), createdAt: timestamp() });
  const update = <Key extends CollectionKey>(
    key: Key,
    change: (data: Records[Key]) => Records[Key],
  ): Promise<SaveResult> => enqueue((vault) => vault.update(key, change));

  async function ensureCategory(vault: Vault, name: string): Promise<string> {
    let id = newId();
    await vault.update('categories', (categories) => {
      const category = categoryNamed(categories, name) ?? { id, name: tidyName(name) };
      id = category.id;
      return withRecord(categories, { ...category, archived: false });
    });
    return id;
  }

  return {
    load,
    dismissRepairNotice: () => enqueue((vault) => vault.repaired.clear()),
    deleteAll,

    setUp: (plan) =>
      update('rotation', (history) => {
        if (history.length > 0) throw new Refusal('alreadySetUp');
        return [stamped(plan)];
      }),
    changeRotation: (plan, from) => update('rotation', (history) => withChange(history, stamped(plan), from)),
    replaceRotation: (plan, today) =>
      update('rotation', (history) => withPresentReplaced(history, stamped(plan), today)),
    undoRotationChange: (id) => update('rotation', (history) => withoutLatestChange(history, id)),

    editDay: (edit) =>
      update('overrides', (all) => ({
        ...all,
        [edit.date]: { ...all[edit.date], ...edit, updatedAt: timestamp() },
      })),
    revertDay: (date) => update('overrides', ({ [date]: _reverted, ...others }) => others),

    saveOvertime: (entry, newCategory) =>
      enqueue(async (vault) => {
        const categoryId =
          newCategory === undefined ? entry.categoryId : await ensureCategory(vault, newCategory);
        await vault.update('overtime', (entries) => {
          const createdAt = entries.find(({ id }) => id === entry.id)?.createdAt ?? timestamp();
          return withRecord(entries, { ...entry, categoryId, createdAt });
        });
      }),
    saveCourtDate: (court) => update('court', (dates) => withRecord(dates, court)),
    saveSwap: (swap) => update('swaps', (swaps) => withRecord(swaps, swap)),
    deleteRecord: (key, id) =>
      update(key, (records) => withoutRecord<{ id: string }>(records, id) as typeof records),

    addCategory: (name) => enqueue(async (vault) => void (await ensureCategory(vault, name))),
    renameCategory: (id, name) =>
      update('categories', (categories) => {
        if (categoryNamed(withoutRecord(categories, id), name)) throw new Refusal('nameTaken');
        const category = categories.find((each) => each.id === id) ?? { id, archived: false };
        return withRecord(categories, { ...category, name: tidyName(name) });
      }),
    deleteCategory: (id) =>
      enqueue(async (vault) => {
        const entries = await vault.read('overtime');
        await vault.update('categories', (categories) => withoutCategory(categories, entries, id));
      }),

    changeSettings: (change) => update('settings', (settings) => ({ ...settings, ...change })),
  };
}
