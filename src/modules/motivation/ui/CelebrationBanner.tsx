import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { PopIn } from '@/components/PopIn';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { darkTheme, fixedColors } from '@/lib/theme';

import { AchievementBadge } from './AchievementBadge';
import { describeCelebration, type Celebration } from '../logic/celebration';

const VISIBLE_MS = 3200;
const SLIDE_MS = 250;
const SLIDE_DISTANCE = 24;
const BADGE_SIZE = 42;
const MAX_BADGE_COUNT = 2;
/** Keeps the banner about as tall as the top bar that it covers. */
const MAX_FONT_SCALE = 1.3;
const SPARKLES = [
  { right: 12, top: 7, size: 14, fill: fixedColors.gold },
  { right: 30, top: 22, size: 8, fill: fixedColors.white },
  { right: 13, top: 33, size: 10, fill: fixedColors.mint },
];

/** VoiceOver drops what it is saying unless asked to queue, and it may be reading a result. */
function announceAfterSpeech(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

interface CelebrationBannerProps {
  celebration: Celebration;
  onHidden: () => void;
}

/** Slides over the top bar for a few seconds. It takes neither touches nor focus. */
export function CelebrationBanner({ celebration, onHidden }: CelebrationBannerProps) {
  const insets = useSafeAreaInsets();
  const { title, detail, announcement } = describeCelebration(celebration);
  const isGoalMet = celebration.streak !== undefined;
  const achievements = celebration.achievements.slice(0, MAX_BADGE_COUNT - Number(isGoalMet));
  // A second badge takes the width of the sparkles.
  const hasSparkles = achievements.length + Number(isGoalMet) === 1;
  const visibility = useSharedValue(0);

  useEffect(() => announceAfterSpeech(announcement), [announcement]);
  useEffect(() => {
    visibility.set(withTiming(1, { duration: SLIDE_MS }));
    // Timers, because reduced motion skips Reanimated's delays.
    const timers = [
      setTimeout(() => visibility.set(withTiming(0, { duration: SLIDE_MS })), VISIBLE_MS),
      setTimeout(onHidden, VISIBLE_MS + SLIDE_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [celebration, onHidden, visibility]);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (visibility.get() - 1) * SLIDE_DISTANCE }],
  }));

  return (
    <View testID="celebration" style={[styles.overlay, { top: insets.top + 4 }]}>
      <Animated.View role="status" style={[styles.banner, slideStyle]}>
        <View style={styles.badges}>
          {isGoalMet && (
            <PopIn delayMs={100} style={styles.badge}>
              <Star size={BADGE_SIZE} fill={fixedColors.gold}>
                <Icon name="flame" size={22} color="onGold" />
              </Star>
            </PopIn>
          )}
          {achievements.map((achievement, index) => (
            <PopIn key={achievement.id} delayMs={200 + index * 100} style={styles.badge}>
              <AchievementBadge achievement={achievement} isUnlocked size={BADGE_SIZE} />
            </PopIn>
          ))}
        </View>
        <View style={[styles.text, hasSparkles && styles.textBesideSparkles]}>
          <Text
            variant="strong"
            color="white"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            variant="secondary"
            color="gold"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {detail}
          </Text>
        </View>
        {hasSparkles &&
          SPARKLES.map(({ right, top, size, fill }, index) => (
            <PopIn key={index} delayMs={350 + index * 80} style={[styles.sparkle, { right, top }]}>
              <Star size={size} fill={fill} />
            </PopIn>
          ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 8, right: 8, pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: 18,
    borderWidth: 1.5,
    borderColor: fixedColors.gold,
    backgroundColor: fixedColors.ink,
    boxShadow: darkTheme.cardShadow,
  },
  badges: { flexDirection: 'row' },
  badge: { marginRight: -8 },
  text: { flex: 1 },
  textBesideSparkles: { marginRight: 32 },
  sparkle: { position: 'absolute' },
});
