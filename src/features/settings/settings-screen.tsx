import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openForm } from '@/components/navigation';
import { PageBody, TabPage } from '@/components/page';
import { reportSave } from '@/components/report-save';
import { joined } from '@/content/wording';
import { ChipGroup } from '@/design-system/choices';
import { openDialog } from '@/design-system/dialog';
import { layout } from '@/design-system/layout';
import { CardRow, SectionTitle } from '@/design-system/card-row';
import { Heading, Text } from '@/design-system/text';
import { color } from '@/design-system/tokens';
import { mediumDate } from '@/domain/date-text';
import { plusDays } from '@/domain/dates';
import type { Rotation } from '@/domain/records';
import { rotationName } from '@/domain/rotation';
import { firstDayOf } from '@/domain/rotation-history';
import { actions, useRecords } from '@/store/records';

const WEEK_STARTS = [
  { value: 0, label: 'Sunday' },
  { value: 1, label: 'Monday' },
] as const;

async function undoChange(latest: Rotation): Promise<void> {
  const message = `${rotationName(latest)}, from ${mediumDate(firstDayOf(latest))}, is removed and the rotation before it carries on. Edited days and records are kept.`;
  if (await openDialog({ title: 'Undo the latest change?', message, confirm: 'Undo', destructive: true }))
    await reportSave(actions.undoRotationChange(latest.id));
}

function Rotations(): ReactNode {
  const history = useRecords(({ rotation }) => rotation);
  const canUndo = history.length > 1;
  return (
    <View>
      {history.map((rotation, index) => {
        const next = history[index + 1];
        const dates = joined(
          [`From ${mediumDate(firstDayOf(rotation))}`, next && mediumDate(plusDays(firstDayOf(next), -1))],
          ' to ',
        );
        return (
          <CardRow
            key={rotation.id}
            isFirst={index === 0}
            icon="calendar"
            title={rotationName(rotation)}
            detail={`${dates} · starts ${rotation.startTime}`}
          />
        );
      })}
      <CardRow
        isLast={!canUndo}
        icon="swap"
        title="Change rotation"
        onPress={() => router.navigate('/change-rotation')}
      />
      {canUndo && (
        <CardRow
          isLast
          icon="undo"
          title="Undo the latest change"
          onPress={() => undoChange(history.at(-1)!)}
        />
      )}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const settings = useRecords((records) => records.settings);
  return (
    <TabPage title="Settings">
      <PageBody>
        <View style={layout.stack}>
          <SectionTitle title="Rotation" />
          <Rotations />
        </View>
        <View>
          <CardRow
            isFirst
            icon="tag"
            title="Overtime categories"
            onPress={() => router.navigate('/categories')}
          />
          <CardRow
            isLast
            icon="court"
            title="Morning-after window"
            detail={`Ends at ${settings.morningCutoff}`}
            onPress={() => openForm('cutoff')}
          />
        </View>
        <View style={layout.card}>
          <ChipGroup
            label="Week starts on"
            choices={WEEK_STARTS}
            value={settings.weekStartsOn}
            onChange={(weekStartsOn) => reportSave(actions.changeSettings({ weekStartsOn }))}
          />
        </View>
        <View style={layout.card}>
          <Heading>About</Heading>
          <Text tint={color.secondary}>
            Police Shift Calendar keeps records only. It does not calculate pay and does not give legal
            advice.
          </Text>
          <Text tint={color.secondary}>
            Everything stays on this phone and is never backed up. Uninstalling the app or losing the phone
            loses the records.
          </Text>
        </View>
        <CardRow
          isFirst
          isLast
          icon="trash"
          tint={color.danger}
          title="Delete all data"
          onPress={() => router.navigate('/delete-all')}
        />
      </PageBody>
    </TabPage>
  );
}
