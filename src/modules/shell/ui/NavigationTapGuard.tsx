import { usePathname, useSegments } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapGuard } from '@/components/useTapGuard';

function TouchShield() {
  const isGuarding = useTapGuard();
  return (
    isGuarding && <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}

/**
 * Blocks touches briefly after each navigation, so that the second tap of a double tap does not
 * press whatever the next screen has in that spot. Switching tabs is not guarded.
 */
export function NavigationTapGuard() {
  const pathname = usePathname();
  const [rootSegment] = useSegments();
  const screenKey = rootSegment === '(tabs)' ? rootSegment : pathname;
  const [navigation, setNavigation] = useState({ screenKey, count: 0 });
  if (navigation.screenKey !== screenKey) setNavigation({ screenKey, count: navigation.count + 1 });
  return navigation.count > 0 && <TouchShield key={navigation.count} />;
}
