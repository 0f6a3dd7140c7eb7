import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Tappable } from './tappable';
import { Heading, Text } from './text';
import { color, radius, space } from './tokens';

/** Rows join into one card, whose corners the first and last round off. */
export type RowPlace = { isFirst?: boolean; isLast?: boolean };

export const placeAmong = (index: number, rows: readonly unknown[]): RowPlace => ({
  isFirst: index === 0,
  isLast: index === rows.length - 1,
});

type Props = RowPlace & {
  icon: IconName;
  title: string;
  detail?: string;
  value?: string;
  tint?: string;
  action?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
};

export function CardRow({
  icon,
  title,
  detail,
  value,
  tint,
  action,
  isFirst,
  isLast,
  onPress,
  children,
}: Props): ReactNode {
  const style = [styles.row, !!action && styles.wraps, isFirst && styles.first, isLast && styles.last];
  const content = (
    <>
      <View style={styles.tile}>
        <Icon name={icon} tint={tint} />
      </View>
      <View style={action ? styles.besideAction : layout.fill}>
        <View style={styles.titleLine}>
          <Text kind="label" tint={tint}>
            {title}
          </Text>
          {!!value && <Text kind="label">{value}</Text>}
        </View>
        {!!detail && <Text kind="caption">{detail}</Text>}
        {children}
      </View>
      {action}
      {onPress && <Icon name="forward" size={16} tint={color.quiet} />}
    </>
  );
  return onPress ? (
    <Tappable style={style} onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

export function SectionTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={layout.spread}>
      <Heading tint={color.secondary}>{title}</Heading>
      {children}
    </View>
  );
}

export function Figure({ label, value }: { label: string; value: string | number }): ReactNode {
  return (
    <View accessible style={layout.spread}>
      <Text tint={color.secondary}>{label}</Text>
      <Text kind="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  wraps: { flexWrap: 'wrap' },
  besideAction: { flexGrow: 1, maxWidth: '100%' },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: color.raised,
  },
});
