import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Heading, Text } from '@/design-system/text';
import { color, space } from '@/design-system/tokens';
import { currentRecords } from '@/store/records';

type Props = { title: string; message: string; action?: string; onAction?: () => void };

// The calendar's route does not exist until a rotation does.
const goHome = (): void => router.dismissTo(currentRecords().rotation.length > 0 ? '/' : '/setup');

export function DeadEnd({
  title,
  message,
  action = 'Go to the calendar',
  onAction = goHome,
}: Props): ReactNode {
  return (
    <View style={styles.page}>
      <View style={[layout.column, layout.sections]}>
        <Heading level={1} kind="title" centered>
          {title}
        </Heading>
        <Text centered tint={color.secondary}>
          {message}
        </Text>
        <Button tone="primary" label={action} onPress={onAction} />
      </View>
    </View>
  );
}

export function NoSuchDate(): ReactNode {
  return (
    <DeadEnd title="No such date" message="The calendar has the dates from 1970 to the end of next year." />
  );
}

export function MissingRecord(): ReactNode {
  return <DeadEnd title="Not found" message="This entry has been deleted." />;
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.xl, backgroundColor: color.page },
});
