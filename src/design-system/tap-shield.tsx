import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

import { size } from './tokens';

const DOUBLE_TAP_MS = 300;

type Spot = { left: number; top: number };

let lastTouch: Spot | undefined;
let lifting: ReturnType<typeof setTimeout> | undefined;
const useShield = create<{ spot?: Spot }>(() => ({}));

/** For the root view's `onStartShouldSetResponderCapture`. It leaves the touch to whatever was touched. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
  lastTouch = { left: nativeEvent.pageX, top: nativeEvent.pageY };
  return false;
}

/** Keeps the second half of a double tap from pressing whatever the first half uncovers. */
export function absorbRepeatTap(): void {
  useShield.setState({ spot: lastTouch });
  clearTimeout(lifting);
  lifting = setTimeout(() => useShield.setState({ spot: undefined }), DOUBLE_TAP_MS);
}

export function TapShield(): ReactNode {
  const spot = useShield((shield) => shield.spot);
  return spot && <View collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: size.touch * 2, height: size.touch * 2, margin: -size.touch },
});
