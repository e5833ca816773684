import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { PopIn } from './PopIn';
import { Star } from './Star';

/** Offsets from the centre, as fractions of the main star's size. */
const SPARKLES = [
  { x: -1.0, y: -0.42, size: 14, fill: fixedColors.gold },
  { x: -0.55, y: -0.56, size: 20, fill: fixedColors.white },
  { x: -0.8, y: 0.36, size: 26, fill: fixedColors.mint },
  { x: 0.66, y: -0.52, size: 26, fill: fixedColors.mint },
  { x: 1.02, y: -0.22, size: 20, fill: fixedColors.white },
  { x: 0.8, y: 0.4, size: 14, fill: fixedColors.gold },
];

interface CelebrationStarProps {
  icon: IconName;
  size: number;
  /** A muted star has no gold and no sparkles. */
  isMuted?: boolean;
}

/** The gold star that springs onto a gradient panel. */
export function CelebrationStar({ icon, size, isMuted = false }: CelebrationStarProps) {
  return (
    <View style={styles.container}>
      <PopIn>
        <Star size={size} fill={isMuted ? fixedColors.white : fixedColors.gold}>
          <Icon name={icon} size={size * 0.42} color={isMuted ? 'ink' : 'onGold'} />
        </Star>
      </PopIn>
      {!isMuted &&
        SPARKLES.map((sparkle, index) => (
          <PopIn
            key={index}
            delayMs={150 + index * 50}
            style={[
              styles.sparkle,
              {
                left: size * (0.5 + sparkle.x) - sparkle.size / 2,
                top: size * (0.5 + sparkle.y) - sparkle.size / 2,
              },
            ]}
          >
            <Star size={sparkle.size} fill={sparkle.fill} />
          </PopIn>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  sparkle: { position: 'absolute' },
});
