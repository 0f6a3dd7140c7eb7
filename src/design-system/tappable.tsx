import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** The space bar and the arrows, which react-native-web leaves out of radios, checkboxes and tabs. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const step = event.key === ' ' ? 0 : ARROW_STEPS[event.key];
  const control = event.currentTarget;
  if (step === undefined || event.altKey || event.metaKey || (step !== 0 && control.role === 'checkbox'))
    return;
  event.preventDefault();
  const group = [...control.parentElement!.querySelectorAll<HTMLElement>(`[role=${control.role}]`)];
  const next = group.at((group.indexOf(control) + step) % group.length)!;
  next.focus();
  // A choice closes a dialog, so there the arrows only move.
  if (step === 0 || !control.closest('dialog')) next.click();
}

export function Tappable({ style, role = 'button', onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
