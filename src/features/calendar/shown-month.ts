import { createStore, useStore } from 'zustand';

import { clampMonth, monthOf, plusMonths, type DateRange, type IsoMonth } from '@/domain/dates';
import { calendarRange } from '@/domain/rotation-history';
import { useToday } from '@/store/clock';
import { useRecords } from '@/store/records';

/** With no month chosen, the calendar follows today. */
const chosen = createStore<IsoMonth | undefined>(() => undefined);

export const showMonth = (month?: IsoMonth): void => chosen.setState(month);

export type ShownMonth = {
  month: IsoMonth;
  range: DateRange;
  show: (month: IsoMonth) => void;
  turn: (step: number) => void;
};

export function useShownMonth(): ShownMonth {
  const today = useToday();
  const rotations = useRecords(({ rotation }) => rotation);
  const month = useStore(chosen);
  const range = calendarRange(rotations, today);
  const shown = (asked: IsoMonth | undefined): IsoMonth => clampMonth(asked ?? monthOf(today), range);
  const show = (next: IsoMonth): void => showMonth(next === monthOf(today) ? undefined : next);
  // It reads the store, so that the swipe gesture need not be built again for each month.
  const turn = (step: number): void => show(plusMonths(shown(chosen.getState()), step));
  return { month: shown(month), range, show, turn };
}
