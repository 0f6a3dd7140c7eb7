import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Schedule } from '@/domain/schedule';
import { deviceStorage } from '@/infrastructure/device-storage';
import { newId } from '@/infrastructure/ids';
import { onOtherTabWrite } from '@/infrastructure/other-tabs';

import { createActions, type Actions } from './actions';
import { createRecordsStore, type RecordsState } from './records-store';

const store = createRecordsStore(deviceStorage);

export const actions: Actions = createActions(store, newId);

/** The records at this moment, for a form's first values. */
export const currentRecords = (): RecordsState => store.state.getState();

export function useRecords<Selected>(select: (records: RecordsState) => Selected): Selected {
  return useStore(store.state, select);
}

export function useAllRecords(): RecordsState {
  return useStore(store.state);
}

export function useSchedule(): Schedule {
  return useRecords(useShallow(({ rotation, overrides }) => ({ rotation, overrides })));
}

/** Loads the records and follows other tabs. Returns the function that stops it. */
export function watchRecords(): () => void {
  const load = (): void => void actions.load();
  load();
  return onOtherTabWrite(load);
}
