import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_MS } from '@/design-system/tokens';
import { clampMonth, monthOf, plusMonths } from '@/domain/dates';

import { MonthPages, type PagerProps } from './month-pages';

/** The share of a page that a swipe, with its momentum, must cover to turn it. */
const TURN_SHARE = 0.2;

export default function SwipePager({ month, range, onChange }: PagerProps): ReactNode {
  // A swipe moves the track and the month's slot together, so no page jumps when it ends.
  const [slot, setSlot] = useState(0);
  const position = useSharedValue(0);
  const width = useSharedValue(1);
  const back = month > monthOf(range.first) ? -1 : 0;
  const ahead = month < monthOf(range.last) ? 1 : 0;

  const turn = (step: number): void => {
    setSlot(slot + step);
    onChange(clampMonth(plusMonths(month, step), range));
  };

  const pan = Gesture.Pan()
    .activeOffsetX([-12, 12])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      position.set(slot + Math.min(ahead, Math.max(back, -translationX / width.get())));
    })
    .onEnd(({ translationX, velocityX }, succeeded) => {
      const reach = succeeded ? -(translationX + velocityX * 0.1) / width.get() : 0;
      const step = reach > TURN_SHARE ? ahead : reach < -TURN_SHARE ? back : 0;
      position.set(withTiming(slot + step, { duration: SLIDE_MS }));
      if (step !== 0) scheduleOnRN(turn, step);
    });

  const track = useAnimatedStyle(() => ({ transform: [{ translateX: `${-position.get() * 100}%` }] }));

  return (
    <GestureHandlerRootView style={styles.grow}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={styles.grow}
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width || width.get())}
        >
          <Animated.View style={[styles.grow, track]}>
            <MonthPages month={month} range={range} slot={slot} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
