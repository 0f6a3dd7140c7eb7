import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { shiftLook } from '@/components/shift-look';
import { color } from '@/design-system/tokens';
import type { CycleShift } from '@/domain/records';

/** Tours are tall, 12-hour shifts half as tall, and days off a dash. */
const HEIGHTS: Record<CycleShift, number> = { t24: 22, day: 14, night: 14, off: 4 };
const PITCH = 18;

export function PatternStrip({ cycle }: { cycle: readonly CycleShift[] }): ReactNode {
  return (
    <Svg aria-hidden width={cycle.length * PITCH} height={HEIGHTS.t24}>
      {cycle.map((shift, index) => (
        <Rect
          key={index}
          x={index * PITCH}
          y={HEIGHTS.t24 - HEIGHTS[shift]}
          width={PITCH - 3}
          height={HEIGHTS[shift]}
          rx={3}
          fill={shift === 'off' ? color.control : shiftLook(shift).ink}
        />
      ))}
    </Svg>
  );
}
