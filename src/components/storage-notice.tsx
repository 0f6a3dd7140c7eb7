import { router, useIsFocused, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Alert } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import type { CollectionKey } from '@/domain/records';
import { actions, useAllRecords, useRecords } from '@/store/records';

const COLLECTION_NAMES: Record<CollectionKey, string> = {
  rotation: 'rotation',
  overrides: 'edited days',
  overtime: 'overtime',
  categories: 'categories',
  court: 'court dates',
  swaps: 'swaps',
  settings: 'settings',
};

export function StorageNotice(): ReactNode {
  const hasProblem = useRecords(
    ({ hasUnread, hasNewer, repaired }) => hasUnread || hasNewer || repaired.length > 0,
  );
  return hasProblem && <Problem />;
}

function Problem(): ReactNode {
  const { hasUnread, hasNewer, repaired } = useAllRecords();
  const isDeleting = usePathname() === '/delete-all';
  if (!useIsFocused() || isDeleting) return null;
  const wasRepaired = !hasUnread && repaired.length > 0;
  let message = 'Some records were saved by a newer version. Update the app to see them.';
  if (hasUnread)
    message =
      'Some records could not be read. Nothing is saved until they can be, so that none are lost. If Retry does not help, close the app and open it again.';
  if (wasRepaired)
    message = `Some saved data was damaged and has been set aside: ${repaired.map((key) => COLLECTION_NAMES[key]).join(', ')}. The rest is unchanged.`;
  return (
    <View style={[layout.card, styles.notice]}>
      <Alert kind="caption" tint={color.text} message={message} />
      <View style={layout.wrap}>
        {wasRepaired && <Button compact label="OK" onPress={actions.dismissRepairNotice} />}
        {hasUnread && <Button compact label="Retry" onPress={actions.load} />}
        {!wasRepaired && (hasUnread || hasNewer) && (
          <Button
            compact
            tone="danger"
            label="Delete all data"
            onPress={() => router.navigate('/delete-all')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { margin: space.sm, borderColor: color.selectedBorder, backgroundColor: color.raised },
});
