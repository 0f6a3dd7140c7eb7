import { AppState } from 'react-native';
import { create } from 'zustand';

import { wallTimeOf, type WallTime } from '@/domain/clock';
import type { IsoDate } from '@/domain/dates';

const useClock = create<WallTime>(() => wallTimeOf(new Date()));

export function useWallTime(): WallTime {
  return useClock();
}

export function useToday(): IsoDate {
  return useClock((now) => now.date);
}

/** Reads the clock on each minute while the app is in front. Returns the function that stops it. */
export function watchClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const follow = (): void => {
    clearTimeout(timer);
    if (AppState.currentState === 'background') return;
    const now = new Date();
    useClock.setState(wallTimeOf(now));
    timer = setTimeout(follow, (60 - now.getSeconds()) * 1000);
  };
  follow();
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
