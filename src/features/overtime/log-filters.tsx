import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import { Button, IconButton } from '@/design-system/button';
import { ChipGroup } from '@/design-system/choices';
import { closeDialog, openDialog } from '@/design-system/dialog';
import { Input } from '@/design-system/field';
import { size } from '@/design-system/tokens';
import { categoryName } from '@/domain/categories';
import type { OvertimeEntry } from '@/domain/records';
import { useRecords } from '@/store/records';

/** Keeps the typed text to itself, so that a keystroke shows before the list is redrawn. */
export function NoteSearch({ onChange }: { onChange: (search: string) => void }): ReactNode {
  const [text, setText] = useState('');
  const input = useRef<TextInput>(null);
  const { fontScale } = useWindowDimensions();
  const search = (typed: string): void => {
    setText(typed);
    // Not a transition: FlashList throws if a row is measured while a shorter list is half drawn.
    setTimeout(() => onChange(typed));
  };
  const clear = (): void => {
    search('');
    input.current?.focus();
  };
  return (
    <View style={{ flexGrow: 1, flexBasis: 150 * fontScale, maxWidth: '100%' }}>
      <Input
        ref={input}
        label="Search notes"
        placeholder="Search notes"
        inputMode="search"
        autoCorrect={false}
        value={text}
        onChange={search}
        style={[styles.input, text !== '' && styles.besideClear]}
      />
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton bare icon="close" label="Clear search" onPress={clear} />
        </View>
      )}
    </View>
  );
}

type FilterProps = {
  entries: readonly OvertimeEntry[];
  value: string | undefined;
  onChange: (categoryId: string | undefined) => void;
};

/** Offers the categories that the entries use. */
export function CategoryFilter({ entries, value, onChange }: FilterProps): ReactNode {
  const categories = useRecords((records) => records.categories);
  const name = value === undefined ? undefined : categoryName(categories, value);

  function choose(): void {
    const used = new Set([undefined, value, ...entries.map(({ categoryId }) => categoryId)]);
    const inOrder = new Set([undefined, ...categories.map(({ id }) => id), ...used]);
    const choices = [...inOrder]
      .filter((id) => used.has(id))
      .map((id) => ({ value: id, label: id === undefined ? 'All' : categoryName(categories, id) }));
    const pick = (id: string | undefined): void => {
      closeDialog();
      onChange(id);
    };
    void openDialog({
      title: 'Choose a category',
      content: <ChipGroup hideLabel label="Category" choices={choices} value={value} onChange={pick} />,
    });
  }

  return (
    <Button
      compact
      icon="filter"
      tone={name ? 'primary' : 'plain'}
      label={name ?? 'Category'}
      spokenLabel={`Category: ${name ?? 'all'}`}
      onPress={choose}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.touch, paddingVertical: 10 },
  besideClear: { paddingRight: size.touch },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
