import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

import { openDialog } from '@/design-system/dialog';

/**
 * Asks before unsaved input is left behind. While there is a `stepBack`, going back takes it instead.
 * Returns the way to leave without being asked.
 */
export function useLeaveGuard(hasUnsavedInput: boolean, stepBack?: () => void): (leave: () => void) => void {
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ leave: () => void }>();
  const isGuarded = (hasUnsavedInput || !!stepBack) && !exit;

  usePreventRemove(isGuarded, async ({ data }) => {
    if (stepBack) return stepBack();
    const discard = await openDialog({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isGuarded) return;
    const ask = (event: Event): void => event.preventDefault();
    // The router lets the browser's Back button past `usePreventRemove`, so it is turned into our own Back.
    const askOnBack = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.cancelable || !navigation.isFocused()) return;
      event.preventDefault();
      navigation.goBack();
    };
    window.addEventListener('beforeunload', ask);
    window.navigation?.addEventListener('navigate', askOnBack);
    return () => {
      window.removeEventListener('beforeunload', ask);
      window.navigation?.removeEventListener('navigate', askOnBack);
    };
  }, [isGuarded, navigation]);

  // Leaving waits for the render that lifts the guard.
  const leaveNow = useEffectEvent(() => exit?.leave());
  useLayoutEffect(() => void leaveNow(), [exit]);
  return (leave) => setExit({ leave });
}
