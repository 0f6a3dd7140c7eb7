import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { placeAmong, SectionTitle, type RowPlace } from '@/design-system/card-row';
import { Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';

import { KEYBOARD_SCROLL_PROPS, useFieldAboveKeyboard } from './keyboard';
import { ListCell, ListHost } from './list-host';

type RecordGroup<Item> = { title: string; total?: string; records: readonly Item[] };

type Line<Item> = { group: RecordGroup<Item> } | { record: Item; place: RowPlace };
type Props<Item> = {
  groups: RecordGroup<Item>[];
  Row: ComponentType<RowPlace & { record: Item; showDate: boolean }>;
  header?: ReactElement;
  /** Opens the screen without waiting for the rows, which follow at once. */
  headerFirst?: boolean;
  emptyHint: string;
};

export function RecordList<Item extends { id: string }>({
  groups,
  Row,
  header,
  headerFirst,
  emptyHint,
}: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Line<Item>>>(null);
  useFieldAboveKeyboard(() => list.current?.getNativeScrollRef(), { toTop: true });
  const showsRows = useDeferredValue(true, !headerFirst);
  const lines = groups
    .filter(({ records }) => records.length > 0)
    .flatMap((group): Line<Item>[] => [
      { group },
      ...group.records.map((record, index, all) => ({ record, place: placeAmong(index, all) })),
    ]);
  return (
    <ListHost>
      <FlashList
        data={showsRows ? lines : []}
        ref={list}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={styles.content}
        drawDistance={120}
        // Each batch costs a layout pass before the list shows, and the default batch is two rows.
        overrideProps={{ initialDrawBatchSize: 6 }}
        // Otherwise an entry added at the top would be hidden above the fold.
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(line) => ('group' in line ? line.group.title : line.record.id)}
        getItemType={(line) => ('group' in line ? 'group' : 'record')}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListEmptyComponent={
          lines.length > 0 ? null : (
            <Text centered tint={color.quiet} style={styles.hint}>
              {emptyHint}
            </Text>
          )
        }
        renderItem={({ item }) =>
          'group' in item ? (
            <View style={styles.group}>
              <SectionTitle title={item.group.title}>
                {!!item.group.total && <Text kind="label">{item.group.total}</Text>}
              </SectionTitle>
            </View>
          ) : (
            <Row showDate record={item.record} {...item.place} />
          )
        }
      />
    </ListHost>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  group: { paddingTop: space.lg, paddingBottom: space.sm },
  hint: { paddingVertical: space.xxl },
});
