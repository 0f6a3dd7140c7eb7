import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, showMessage, type MessageOptions } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIVE_REGION } from './announce';
import { typeStyles } from './text';
import { color, radius, space } from './tokens';

/** Clears the tab bar and the save bar. */
const BAR_ROOM = 80;

function showToast(options: MessageOptions, borderColor: string): void {
  showMessage({ ...options, style: [styles.toast, { borderColor }] });
  AccessibilityInfo.announceForAccessibility(options.message);
}

// At the top, where an open keyboard cannot cover it.
export const showProblem = (message: string): void =>
  showToast({ message, backgroundColor: color.dangerFill, position: 'top', duration: 6000 }, color.danger);

export const showConfirmation = (message: string): void =>
  showToast({ message, backgroundColor: color.mintFill, duration: 3000 }, color.mint);

export const hideToast = (): void => hideMessage();

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View {...LIVE_REGION} style={styles.host}>
      <FlashMessage
        floating
        animated={false}
        position={{ bottom: bottom + BAR_ROOM }}
        statusBarHeight={top + space.sm}
        titleStyle={typeStyles.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  toast: { minHeight: 0, borderRadius: radius.control, borderWidth: 1 },
});
