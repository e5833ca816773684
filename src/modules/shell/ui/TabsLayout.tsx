import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { fontFamilies } from '@/lib/fonts';
import { useTheme } from '@/lib/theme';

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'course', title: 'Course', icon: 'map' },
  { name: 'cards', title: 'Cards', icon: 'albums' },
  { name: 'games', title: 'Games', icon: 'game-controller' },
  { name: 'me', title: 'Me', icon: 'person' },
] as const;

export function TabsLayout() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: theme.tones.green.text,
        tabBarInactiveTintColor: theme.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: theme.card,
          borderColor: theme.border,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'green' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
});
