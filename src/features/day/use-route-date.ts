import { useLocalSearchParams } from 'expo-router';

import type { IsoDate } from '@/domain/dates';
import { dateRule } from '@/domain/input-rules';
import { useToday } from '@/store/clock';

/** The route's date, if it is one that the calendar has. */
export function useRouteDate(): IsoDate | undefined {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  return dateRule(useToday())(date) ? undefined : date;
}
