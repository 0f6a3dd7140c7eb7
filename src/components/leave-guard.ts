import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';

import { openDialog } from '@/design-system/dialog';

type Props = {
  hasUnsavedInput: boolean;
  /** While there is one, going back takes it instead. */
  stepBack?: () => void;
  /** Set it to leave without being asked. */
  isDone: RefObject<boolean>;
};

/** Asks before unsaved input is left behind. As a hook it would draw its form again whenever it changed. */
export function LeaveGuard({ hasUnsavedInput, stepBack, isDone }: Props): null {
  const navigation = useNavigation();
  const isGuarded = hasUnsavedInput || !!stepBack;

  usePreventRemove(isGuarded, async ({ data }) => {
    if (isDone.current) return navigation.dispatch(data.action);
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
    const ask = (event: Event): void => {
      if (!isDone.current) event.preventDefault();
    };
    // The router lets the browser's Back button past `usePreventRemove`, so it is turned into our own Back.
    const askOnBack = (event: NavigateEvent): void => {
      if (isDone.current) return;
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
  }, [isGuarded, isDone, navigation]);

  return null;
}
