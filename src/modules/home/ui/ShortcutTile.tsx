import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/lib/theme';

interface ShortcutTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  href: Href;
}

export function ShortcutTile({ icon, tone, title, detail, href }: ShortcutTileProps) {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      accessibilityLabel={`${title}, ${detail}`}
      onPress={() => router.navigate(href)}
      style={[cardStyles.card, styles.tile]}
    >
      <IconBadge icon={icon} tone={tone} />
      <Text variant="strong" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="secondary" maxFontSizeMultiplier={1.4}>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 12, paddingRight: 4 },
  title: { marginTop: 8 },
});
