import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_RECORDS, type CollectionKey, type Records } from '@/domain/records';
import { aloneAmongTabs } from '@/infrastructure/other-tabs';
import type { Storage } from '@/infrastructure/storage';
import { Refusal, Vault, type RefusalReason } from '@/infrastructure/vault';

export type SaveResult = 'saved' | RefusalReason;

export type RecordsState = Records & {
  isLoaded: boolean;
  hasUnread: boolean;
  hasNewer: boolean;
  repaired: CollectionKey[];
};

type Work = (vault: Vault) => Promise<void> | void;

export type RecordsStore = {
  state: StoreApi<RecordsState>;
  /** Runs after all earlier work, and shows the outcome only once it is stored. */
  enqueue(work: Work): Promise<SaveResult>;
  load(): Promise<SaveResult>;
  deleteAll(): Promise<SaveResult>;
};

export function createRecordsStore(storage: Storage): RecordsStore {
  const vault = new Vault(storage);
  const state = createStore<RecordsState>(() => ({
    ...DEFAULT_RECORDS,
    isLoaded: false,
    hasUnread: false,
    hasNewer: false,
    repaired: [],
  }));
  let queue: Promise<unknown> = Promise.resolve();
  let timesCleared = 0;
  let deleting: Promise<SaveResult> | undefined;

  function inTurn(work: () => Promise<void>): Promise<SaveResult> {
    const clearedWhenAsked = timesCleared;
    const result = queue.then(async (): Promise<SaveResult> => {
      // Work that waited behind "Delete all data" would bring records back.
      if (timesCleared !== clearedWhenAsked) return 'storage';
      try {
        await work();
        return 'saved';
      } catch (error) {
        return error instanceof Refusal ? error.reason : 'storage';
      } finally {
        const { records, hasUnread, hasNewer, repaired } = vault;
        state.setState({ ...records, isLoaded: true, hasUnread, hasNewer, repaired: [...repaired] });
      }
    });
    queue = result;
    return result;
  }

  const enqueue = (work: Work): Promise<SaveResult> => inTurn(() => aloneAmongTabs(async () => work(vault)));
  const load = (): Promise<SaveResult> =>
    inTurn(async () => {
      await vault.look();
      // A repair writes, so it waits for other tabs and reads again.
      if (vault.needsRepair) await aloneAmongTabs(() => vault.refresh());
    });

  // A second tap shares the first one's outcome. Queued behind it, it would be reported as a failure.
  const deleteAll = (): Promise<SaveResult> =>
    (deleting ??= enqueue(async () => {
      await vault.clear();
      timesCleared++;
    }).finally(() => (deleting = undefined)));

  return { state, enqueue, load, deleteAll };
}
