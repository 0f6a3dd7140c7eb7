import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openForm } from '@/components/navigation';
import { PageBody, PushedPage } from '@/components/page';
import { reportSave } from '@/components/report-save';
import { entryCount } from '@/content/wording';
import { Button } from '@/design-system/button';
import { CardRow, placeAmong, SectionTitle } from '@/design-system/card-row';
import { Text } from '@/design-system/text';
import { categoryUseCount } from '@/domain/categories';
import type { OvertimeCategory } from '@/domain/records';
import { actions, useAllRecords } from '@/store/records';

export function CategoriesScreen(): ReactNode {
  const { categories, overtime } = useAllRecords();
  const active = categories.filter(({ archived }) => !archived);
  const archived = categories.filter((category) => category.archived);
  const rows = (list: OvertimeCategory[]): ReactNode => (
    <View>
      {list.map(({ id, name, archived: isArchived }, index) => (
        <CardRow
          key={id}
          icon="tag"
          title={name}
          detail={entryCount(categoryUseCount(overtime, id))}
          onPress={isArchived ? undefined : () => openForm('category', { id })}
          action={
            isArchived && (
              <Button
                compact
                label="Restore"
                spokenLabel={`Restore ${name}`}
                onPress={() => reportSave(actions.addCategory(name))}
              />
            )
          }
          {...placeAmong(index, list)}
        />
      ))}
    </View>
  );
  return (
    <PushedPage
      title="Overtime categories"
      bar={<Button tone="primary" icon="plus" label="Add category" onPress={() => openForm('category')} />}
    >
      <PageBody>
        {active.length > 0 ? (
          rows(active)
        ) : (
          <Text centered>No categories. Add one to sort your overtime.</Text>
        )}
        {archived.length > 0 && (
          <>
            <SectionTitle title="Archived" />
            {rows(archived)}
          </>
        )}
      </PageBody>
    </PushedPage>
  );
}
