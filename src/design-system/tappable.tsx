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

export function Tappable({ style, role = 'button', onPress, ...props }: Props): ReactNode {
  // react-native-web lets the space bar press buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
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
