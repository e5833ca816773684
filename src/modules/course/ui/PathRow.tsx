import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, fixedColors, solidColors, useTheme } from '@/lib/theme';

import type { LessonStatus } from '../logic/progress';

const STAR_SIZE = 48;

interface PathRowProps {
  title: string;
  subtitle: string;
  subtitleLanguage?: 'tr';
  status: LessonStatus;
  icon: IconName;
  /** Shown as a button on the row that the learner should do next. */
  actionLabel?: string;
  position: 'first' | 'middle' | 'last';
  onPress: () => void;
}

/** A lesson or the review on a unit's path: a star joined by a line to its neighbours. */
export function PathRow({
  title,
  subtitle,
  subtitleLanguage,
  status,
  icon,
  actionLabel,
  position,
  onPress,
}: PathRowProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { fill, iconColor } = (
    {
      done: { fill: solidColors.green.fill, iconColor: 'white' },
      available: { fill: fixedColors.flame, iconColor: 'onGold' },
      locked: { fill: theme.border, iconColor: 'secondary' },
    } as const
  )[status];
  return (
    <Touchable
      accessibilityLabel={`${title}, ${status === 'done' ? subtitle : status}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      {position !== 'first' && (
        <View style={[styles.line, styles.upperLine, status !== 'locked' && styles.reachedLine]} />
      )}
      {position !== 'last' && (
        <View style={[styles.line, styles.lowerLine, status === 'done' && styles.reachedLine]} />
      )}
      <Star size={STAR_SIZE} fill={fill}>
        <Icon name={icon} size={20} color={iconColor} />
      </Star>
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="secondary" language={subtitleLanguage}>
          {subtitle}
        </Text>
      </View>
      {actionLabel && (
        <View style={styles.action}>
          <Text variant="label" color="white" maxFontSizeMultiplier={1.2}>
            {actionLabel}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { position: 'absolute', left: STAR_SIZE / 2 - 2, width: 4, backgroundColor: theme.border },
  upperLine: { top: 0, bottom: '50%' },
  lowerLine: { top: '50%', bottom: 0 },
  reachedLine: { backgroundColor: theme.progress },
  text: { flex: 1, paddingVertical: 8 },
  action: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 20,
    backgroundColor: solidColors.green.fill,
  },
}));
