import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { FONTS } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'tools', title: 'Tools', icon: 'leaf' },
  { name: 'journal', title: 'Journal', icon: 'journal' },
  { name: 'patterns', title: 'Patterns', icon: 'stats-chart' },
  { name: 'learn', title: 'Learn', icon: 'book' },
] as const;

export default function TabsLayout(): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: theme.background },
        tabBarActiveTintColor: theme.primary,
        tabBarInactiveTintColor: theme.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: theme.surface,
          borderTopColor: theme.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: `${title} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? theme.primary : theme.textMuted}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
