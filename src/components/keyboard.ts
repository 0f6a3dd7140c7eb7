import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Room for the header, the bottom bar and a field's error. */
const CLEARANCE = 230;

/** iOS's number pads have no key that closes them, so a drag does. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} satisfies ScrollViewProps;

/** Scrolls the focused field clear of the keyboard when that opens. */
export function useFieldAboveKeyboard(getScroller: () => ScrollView | null | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // None has focus when the keyboard belongs to a native picker.
      const input = TextInput.State.currentlyFocusedInput();
      if (input && navigation.isFocused())
        getScroller()?.scrollResponderScrollNativeHandleToKeyboard(input, CLEARANCE, true);
    });
    return () => subscription.remove();
  }, [getScroller, navigation]);
}
