import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room for the header, the bottom bar and a field's error. */
const CLEARANCE = 290;
const FIELD_ROOM = 100;

/** iOS's number pads have no key that closes them, so a drag does. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'android' ? 'on-drag' : 'interactive',
} satisfies ScrollViewProps;

/** When the keyboard opens, scrolls the focused field clear of it, or to the top so that what follows shows. */
export function useFieldAboveKeyboard(
  getScroller: () => ScrollView | null | undefined,
  { toTop }: { toTop?: boolean } = {},
): void {
  const navigation = useNavigation();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      const gap = Math.min(endCoordinates.screenY - FIELD_ROOM, toTop ? Infinity : CLEARANCE);
      // None has focus when the keyboard belongs to a native picker.
      const input = TextInput.State.currentlyFocusedInput();
      if (input && navigation.isFocused())
        getScroller()?.scrollResponderScrollNativeHandleToKeyboard(input, gap, true);
    });
    return () => subscription.remove();
  }, [getScroller, navigation, toTop]);
}
