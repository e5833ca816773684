import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GradientName } from '@/lib/theme';

import { CelebrationStar } from './CelebrationStar';
import { Footer } from './Footer';
import { GradientHeader } from './GradientPanel';
import { GradientScrollArea } from './GradientScrollArea';
import type { IconName } from './Icon';
import { Screen } from './Screen';
import { StatTile, type StatTileProps } from './StatTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompactScreen } from './useIsCompactScreen';

interface SummaryScreenProps {
  gradient?: GradientName;
  icon: IconName;
  isMuted?: boolean;
  /** A Turkish exclamation, which `subtitle` translates. */
  title: string;
  subtitle: string;
  stats: StatTileProps[];
  children?: ReactNode;
  actions: ReactNode;
}

/** The screen that ends a lesson, a study run or a game. */
export function SummaryScreen({
  gradient,
  icon,
  isMuted,
  title,
  subtitle,
  stats,
  children,
  actions,
}: SummaryScreenProps) {
  const isCompact = useIsCompactScreen();
  useAnnouncement(subtitle);
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea gradient={gradient}>
        <GradientHeader
          gradient={gradient}
          style={[styles.header, isCompact && styles.compactHeader]}
        >
          <CelebrationStar icon={icon} size={isCompact ? 88 : 136} isMuted={isMuted} />
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="white"
            language="tr"
            isCentered
            style={styles.title}
          >
            {title}
          </Text>
          <Text variant="strong" color="white" isCentered>
            {subtitle}
          </Text>
        </GradientHeader>
        <View style={styles.content}>
          <View style={styles.stats}>
            {stats.map((stat) => (
              <StatTile key={stat.label} {...stat} />
            ))}
          </View>
          {children}
        </View>
      </GradientScrollArea>
      <Footer>{actions}</Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 56, paddingBottom: 68 },
  compactHeader: { paddingTop: 24, paddingBottom: 52 },
  title: { marginTop: 12 },
  content: { gap: 12, marginTop: -36, paddingHorizontal: 16, paddingBottom: 16 },
  stats: { flexDirection: 'row', gap: 10 },
});
