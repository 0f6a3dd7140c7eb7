import type { ReactNode } from 'react';

import { openForm } from '@/components/navigation';
import { TabPage } from '@/components/page';
import { RecordList } from '@/components/record-list';
import { CourtRow } from '@/components/record-rows';
import { Button } from '@/design-system/button';
import { upcomingAndPast } from '@/domain/court';
import { useToday } from '@/store/clock';
import { useRecords } from '@/store/records';

export function CourtScreen(): ReactNode {
  const { upcoming, past } = upcomingAndPast(
    useRecords(({ court }) => court),
    useToday(),
  );
  return (
    <TabPage
      title="Court"
      actions={<Button compact icon="plus" label="Add court date" onPress={() => openForm('court')} />}
    >
      <RecordList
        Row={CourtRow}
        groups={[
          { title: 'Upcoming', records: upcoming },
          { title: 'Past', records: past },
        ]}
        emptyHint="No court dates yet. Add one to see whether it clashes with a shift or your rest."
      />
    </TabPage>
  );
}
