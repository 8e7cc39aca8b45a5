import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/common/Icon';
import { useColors } from '@/components/theme/useTheme';

function TabIcon({ name, focused }: { name: IconName; focused: boolean }): ReactElement {
  return <Icon name={name} size={24} color={focused ? 'accent' : 'textMuted'} />;
}

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontWeight: '600' },
      }}
    >
      <Tabs.Screen
        name="(panels)"
        options={{ title: 'Panels', tabBarIcon: ({ focused }) => <TabIcon name="view-grid" focused={focused} /> }}
      />
      <Tabs.Screen
        name="about"
        options={{
          title: 'About',
          tabBarIcon: ({ focused }) => <TabIcon name="information-outline" focused={focused} />,
        }}
      />
    </Tabs>
  );
}
