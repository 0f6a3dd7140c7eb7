import { create } from 'zustand';

import type { IsoMonth } from '@/domain/dates';

/** With no month chosen, the calendar follows today. */
export const useShownMonth = create<{ month?: IsoMonth }>(() => ({}));

export const showMonth = (month?: IsoMonth): void => useShownMonth.setState({ month });
