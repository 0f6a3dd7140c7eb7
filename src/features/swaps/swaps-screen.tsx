import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openForm } from '@/components/navigation';
import { TabPage } from '@/components/page';
import { RecordList } from '@/components/record-list';
import { SwapRow } from '@/components/record-rows';
import { balanceText } from '@/content/wording';
import { Button } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Figure } from '@/design-system/card-row';
import { Text } from '@/design-system/text';
import { newestFirst } from '@/domain/collections';
import { colleagueBalances, swapBalance } from '@/domain/swaps';
import { useRecords } from '@/store/records';

export function SwapsScreen(): ReactNode {
  const swaps = useRecords((records) => records.swaps);
  const balances = (
    <View style={layout.card}>
      <Text kind="caption">Overall balance</Text>
      <Text kind="title">{balanceText(swapBalance(swaps))}</Text>
      {colleagueBalances(swaps).map(({ name, balance }) => (
        <Figure key={name} label={name} value={balanceText(balance)} />
      ))}
    </View>
  );
  return (
    <TabPage
      title="Swaps"
      actions={<Button compact icon="plus" label="Add swap" onPress={() => openForm('swap')} />}
    >
      <RecordList
        Row={SwapRow}
        header={balances}
        groups={[{ title: 'Entries', records: newestFirst(swaps) }]}
        emptyHint="No swaps yet. Add one when a colleague covers for you, or you for them."
      />
    </TabPage>
  );
}
