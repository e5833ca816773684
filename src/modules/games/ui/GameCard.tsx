import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { StarRow } from '@/components/StarRow';
import { Text } from '@/components/Text';
import { solidColors, type Tone } from '@/lib/theme';

interface GameCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  /** A decorative picture above the title. */
  banner?: ReactNode;
  children: ReactNode;
}

export function GameCard({ icon, tone, title, description, banner, children }: GameCardProps) {
  return (
    <Card style={styles.card}>
      {banner && <View style={styles.banner}>{banner}</View>}
      <StarRow icon={icon} fill={solidColors[tone].fill}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="secondary" color="secondary">
          {description}
        </Text>
      </StarRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  banner: {
    height: 128,
    margin: -16,
    marginBottom: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: 15,
    borderTopRightRadius: 15,
  },
});
