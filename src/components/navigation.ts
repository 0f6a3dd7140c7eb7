import { router } from 'expo-router';

import type { IsoDate, IsoMonth } from '@/domain/dates';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// `navigate` ignores a second tap, where `push` would open the screen twice.
export const openDay = (date: IsoDate): void => router.navigate(`/day/${date}`);
export const openOvertimeLog = (month: IsoMonth): void =>
  router.navigate({ pathname: '/overtime', params: { month } });

/** With an id the form edits that record; otherwise it adds one. */
export const openForm = (
  form: 'overtime' | 'court' | 'swap' | 'day' | 'category' | 'cutoff',
  params: { id?: string; date?: IsoDate } = {},
): void => router.navigate({ pathname: `/edit/${form}`, params });
