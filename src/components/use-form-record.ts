import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { isIsoDate, type IsoDate } from '@/domain/dates';
import type { Records } from '@/domain/records';
import { newId } from '@/infrastructure/ids';
import { useToday } from '@/store/clock';
import { currentRecords } from '@/store/records';

type FormRecord<Item> = { id: string; date: IsoDate; stored?: Item; isMissing: boolean };

/** What the route asks a form to edit, fixed when it opens so that nothing moves under the user's input. */
export function useFormRecord<Key extends 'overtime' | 'court' | 'swaps' | 'categories'>(
  key: Key,
): FormRecord<Records[Key][number]> {
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const today = useToday();
  const [record] = useState(() => {
    const all: Records[Key][number][] = currentRecords()[key];
    const stored = all.find((each) => each.id === id);
    return { id: id ?? newId(), date: isIsoDate(date) ? date : today, stored, isMissing: !!id && !stored };
  });
  return record;
}
