import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { openDay } from '@/components/navigation';
import { shiftLook } from '@/components/shift-look';
import { SHIFT_ABBREVIATIONS } from '@/content/wording';
import { Icon } from '@/design-system/icon';
import { Tappable } from '@/design-system/tappable';
import { Text } from '@/design-system/text';
import { color, radius, space } from '@/design-system/tokens';
import { dayOfMonth } from '@/domain/dates';

import type { DayPresentation } from './day-presentation';

export function ConflictMark(): ReactNode {
  return (
    <View style={[styles.mark, styles.conflict]}>
      <Icon name="court" size={11} tint={color.page} />
      <Text kind="tiny" tint={color.page}>
        !
      </Text>
    </View>
  );
}

export function EditedMark({ style }: Pick<ViewProps, 'style'>): ReactNode {
  return <View style={[styles.edited, style]} />;
}

type Props = DayPresentation & { isToday: boolean; isNarrow: boolean; isSkipped: boolean };

export const DayCell = memo(function DayCell({
  date,
  shift,
  isEdited,
  overtimeHours,
  court,
  hasSwap,
  spokenLabel,
  isToday,
  isNarrow,
  isSkipped,
}: Props): ReactNode {
  const { ink, fill, icon } = shiftLook(shift);
  return (
    <Tappable
      testID={`day-${date}`}
      aria-label={spokenLabel}
      aria-current={isToday ? 'date' : undefined}
      accessibilityHint={isToday ? 'Today' : undefined}
      {...(isSkipped && { accessible: false, focusable: false, tabIndex: -1 })}
      style={[cellStyles.cell, { backgroundColor: fill }]}
      onPress={() => openDay(date)}
    >
      <Text kind="label" centered style={isToday && styles.today}>
        {dayOfMonth(date)}
      </Text>
      {shift && (
        <View style={styles.mark}>
          {icon && !isNarrow && <Icon name={icon} size={11} tint={ink} />}
          <Text kind="tiny" tint={ink}>
            {SHIFT_ABBREVIATIONS[shift]}
          </Text>
        </View>
      )}
      {(overtimeHours > 0 || !!court || hasSwap) && (
        <View style={styles.marks}>
          {overtimeHours > 0 && (
            <View style={styles.mark}>
              <Icon name="clock" size={10} />
              <Text kind="tiny">{overtimeHours}</Text>
            </View>
          )}
          {court === 'conflict' && <ConflictMark />}
          {court === 'date' && <Icon name="court" size={12} />}
          {hasSwap && <Icon name="swap" size={12} />}
        </View>
      )}
      {isEdited && <EditedMark style={styles.atFoot} />}
    </Tappable>
  );
});

export const cellStyles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    paddingTop: 3,
    paddingBottom: 6,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderColor: color.rule,
  },
});

const styles = StyleSheet.create({
  today: {
    minWidth: 26,
    borderRadius: radius.xs,
    overflow: 'hidden',
    color: color.page,
    backgroundColor: color.mint,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 3,
    marginTop: 1,
  },
  conflict: { paddingHorizontal: space.xs, borderRadius: radius.xs, backgroundColor: color.danger },
  atFoot: { position: 'absolute', bottom: 2 },
  edited: { width: 16, height: 3, borderRadius: 2, backgroundColor: color.mint },
});
