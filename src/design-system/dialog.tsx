import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Button } from './button';
import { layout } from './layout';
import { Overlay } from './overlay';
import { absorbRepeatTap, TapShield } from './tap-shield';
import { Heading, Text } from './text';
import { color, radius, space } from './tokens';

type Question = {
  title: string;
  message?: string;
  content?: ReactNode;
  confirm?: string;
  cancel?: string;
  destructive?: boolean;
};

const useDialog = create<{ open?: Question & { resolve: (confirmed: boolean) => void } }>(() => ({}));

export function closeDialog(confirmed = false): void {
  const { open } = useDialog.getState();
  if (!open) return;
  useDialog.setState({ open: undefined });
  absorbRepeatTap();
  open.resolve(confirmed);
}

/** Resolves to whether the user confirmed. */
export function openDialog(question: Question): Promise<boolean> {
  closeDialog();
  absorbRepeatTap();
  return new Promise((resolve) => useDialog.setState({ open: { ...question, resolve } }));
}

export function DialogHost(): ReactNode {
  const open = useDialog((dialog) => dialog.open);
  const insets = useSafeAreaInsets();
  if (!open) return null;
  const { title, message, content, confirm, cancel = confirm ? 'Cancel' : 'Close', destructive } = open;
  return (
    <Overlay label={title} onClose={() => closeDialog()}>
      <View
        style={[styles.scrim, { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md }]}
      >
        {/* Not a Pressable, which would take the dialog's first focus. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => closeDialog()}
        />
        <View
          collapsable={false}
          style={[layout.column, styles.sheet]}
          onAccessibilityEscape={() => closeDialog()}
        >
          <ScrollView tabIndex={content ? 0 : undefined} contentContainerStyle={layout.stack}>
            <Heading kind="heading">{title}</Heading>
            {!!message && <Text tint={color.secondary}>{message}</Text>}
            {content}
          </ScrollView>
          <View style={layout.wrap}>
            <Button label={cancel} style={styles.answer} onPress={() => closeDialog()} />
            {!!confirm && (
              <Button
                label={confirm}
                tone={destructive ? 'danger' : 'primary'}
                style={styles.answer}
                onPress={() => closeDialog(true)}
              />
            )}
          </View>
        </View>
      </View>
      <TapShield />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: space.md, backgroundColor: color.scrim },
  sheet: {
    flexShrink: 1,
    padding: 20,
    gap: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
  answer: { flexGrow: 1 },
});
