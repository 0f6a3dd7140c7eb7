import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_MS } from '@/design-system/tokens';

export type SwipeProps = {
  isFirst: boolean;
  isLast: boolean;
  onTurn: (step: number) => void;
  children: ReactNode;
};

/** The share of a page that a swipe, with its momentum, must cover to turn it. */
const TURN_SHARE = 0.2;

/** Slides its children one width for each turn, and leaves them there. */
export default function SwipeTrack({ isFirst, isLast, onTurn, children }: SwipeProps): ReactNode {
  const slot = useSharedValue(0);
  const position = useSharedValue(0);
  const width = useSharedValue(1);
  const back = isFirst ? 0 : -1;
  const ahead = isLast ? 0 : 1;

  const pan = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      position.set(slot.get() + Math.min(ahead, Math.max(back, -translationX / width.get())));
    })
    .onEnd(({ translationX, velocityX }, succeeded) => {
      const reach = succeeded ? -(translationX + velocityX * 0.1) / width.get() : 0;
      const step = reach > TURN_SHARE ? ahead : reach < -TURN_SHARE ? back : 0;
      slot.set(slot.get() + step);
      position.set(withTiming(slot.get(), { duration: SLIDE_MS }));
      if (step !== 0) scheduleOnRN(onTurn, step);
    });

  const track = useAnimatedStyle(() => ({ transform: [{ translateX: `${-position.get() * 100}%` }] }));

  return (
    <GestureHandlerRootView style={styles.grow}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={styles.grow}
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width || width.get())}
        >
          <Animated.View style={[styles.grow, track]}>{children}</Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
