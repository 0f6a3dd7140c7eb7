import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/design-system/button';
import { layout } from '@/design-system/layout';
import { Heading } from '@/design-system/text';
import { color, size, space } from '@/design-system/tokens';

import { KEYBOARD_SCROLL_PROPS, useFieldAboveKeyboard } from './keyboard';
import { goBack } from './navigation';
import { StorageNotice } from './storage-notice';

type FrameProps = { bar?: ReactNode; testID?: string; children: ReactNode };

export function TabPage({
  title,
  actions,
  children,
}: {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layout.fill, layout.column, { paddingTop: top }]}>
      <StorageNotice />
      <View style={[layout.spread, styles.tabHeader]}>
        <Heading level={1} kind="title">
          {title}
        </Heading>
        <View style={layout.row}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** Keeps its content, and a bar fixed below it, clear of the safe areas and the keyboard. */
export function PageFrame({ bar, testID, children }: FrameProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      testID={testID}
      style={layout.fill}
    >
      <View style={[layout.fill, layout.column, { paddingTop: top, paddingBottom: bar ? 0 : bottom }]}>
        <StorageNotice />
        {children}
      </View>
      {bar && (
        <View testID="bottom-bar" style={[styles.bar, { paddingBottom: bottom + space.md }]}>
          <View style={[layout.column, styles.barContent]}>{bar}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function PushedPage({
  title,
  action,
  children,
  ...frame
}: FrameProps & { title: string; action?: ReactNode }): ReactNode {
  return (
    <PageFrame {...frame}>
      <View style={styles.pushedHeader}>
        <IconButton bare icon="back" label="Back" onPress={goBack} />
        <Heading level={1} kind="heading" centered maxFontSizeMultiplier={1.4} style={styles.pushedTitle}>
          {title}
        </Heading>
        {action ?? <View style={styles.balance} />}
      </View>
      {children}
    </PageFrame>
  );
}

export function PageBody({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  useFieldAboveKeyboard(() => scroller.current);
  return (
    <ScrollView ref={scroller} {...KEYBOARD_SCROLL_PROPS} contentContainerStyle={styles.body}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 64,
    alignContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  pushedHeader: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  pushedTitle: { flexGrow: 1 },
  // Centres the title, and gives way before the title would wrap.
  balance: { flexGrow: 1000, maxWidth: size.touch },
  body: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
  bar: { paddingTop: space.md, borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.card },
  barContent: { paddingHorizontal: space.lg, gap: space.sm },
});
