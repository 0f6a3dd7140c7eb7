import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { color } from './tokens';

const RING = 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18z';

const OUTLINES = {
  back: 'M15 5l-7 7l7 7',
  forward: 'M9 5l7 7l-7 7',
  down: 'M6 9l6 6l6-6',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  filter: 'M4 6h16M7 12h10M10 18h4',
  box: 'M5 3h14a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2z',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  sun: 'M12 8a4 4 0 1 0 0 8a4 4 0 0 0 0-8zM12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5',
  moon: 'M10 3.5A8.8 8.8 0 1 0 20.5 14A8 8 0 0 1 10 3.5z',
  halfDisc: `${RING}M12 3v18M13.7 3.5v17M15.4 4v16M17.1 5v14M18.8 7v10M20 9v6`,
  book: 'M12 6.5C10 5 6.5 4.5 3 5v13c3.5-.5 7 0 9 1.5c2-1.5 5.5-2 9-1.5V5c-3.5-.5-7 0-9 1.5v13',
  parasol: 'M3 12a9 9 0 0 1 18 0zM12 12v9M8 21h8',
  clock: `${RING}M12 7v5l3.5 2`,
  court: 'M3 9l9-5.5L21 9zM6 12v5M12 12v5M18 12v5M3 20.5h18',
  swap: 'M4 8h16l-4-4M20 16H4l4 4',
  calendar: 'M6 5h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v4M16 3v4',
  bars: 'M6 20v-7M12 20V4M18 20V9',
  sliders: 'M4 7h16M4 17h16M9 4v6M15 14v6',
  info: `${RING}M12 11v5.5M12 7.5v.2`,
  tag: 'M4 4h8l9 9l-8 8l-9-9zM8.5 8.5v.2',
  undo: 'M8 4L4 8l4 4M4 8h10a6 6 0 0 1 0 12H8',
  trash: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13',
} as const;

export type IconName = keyof typeof OUTLINES;

export function Icon({
  name,
  size = 20,
  tint = color.text,
}: {
  name: IconName;
  size?: number;
  tint?: string;
}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path
        d={OUTLINES[name]}
        fill="none"
        stroke={tint}
        strokeWidth={size < 14 ? 2.4 : 1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
