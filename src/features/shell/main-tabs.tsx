import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/design-system/icon';
import { TabBar } from '@/design-system/tab-bar';

const TABS: [name: string, title: string, icon: IconName][] = [
  ['index', 'Calendar', 'calendar'],
  ['court', 'Court', 'court'],
  ['swaps', 'Swaps', 'swap'],
  ['summary', 'Summary', 'bars'],
  ['settings', 'Settings', 'sliders'],
];

export function MainTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(([name, title, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ color, size }) => <Icon name={icon} size={size} tint={String(color)} />,
          }}
        />
      ))}
    </Tabs>
  );
}
