import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { color, space } from './tokens';

/** It looks afloat but has its own room, so nothing hides beneath it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={[layout.column, styles.room, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]!.options;
          const focused = index === state.index;
          const ink = focused ? color.text : color.quiet;
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={focused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              style={[styles.tab, focused && styles.active]}
              onPress={() => navigation.navigate(route.name)}
            >
              {tabBarIcon?.({ focused, color: ink, size: 22 })}
              <Text kind="tiny" tint={ink}>
                {title}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { paddingHorizontal: space.md, paddingTop: space.xs },
  bar: {
    height: 68,
    flexDirection: 'row',
    padding: 5,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs, borderRadius: 16 },
  active: { backgroundColor: color.activeTab },
});
