import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, fixedColors } from '@/lib/theme';

interface TestBannerProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The dark invitation to a placement or skip test. */
export function TestBanner({ title, subtitle, onPress }: TestBannerProps) {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={`${title} ${subtitle}`}
      onPress={() => onPress()}
      style={styles.banner}
    >
      <View style={styles.badge}>
        <Icon name="play-skip-forward" color="gold" />
      </View>
      <View style={styles.text}>
        <Text variant="strong" color="white">
          {title}
        </Text>
        <Text variant="secondary" color="white">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" color="white" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 16,
    backgroundColor: theme.isDark ? theme.tones.blue.tint : fixedColors.ink,
  },
  badge: {
    width: 40,
    height: 40,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.headerPattern,
  },
  text: { flex: 1 },
}));
