import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { solidColors, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { ScrollArea } from './ScrollArea';
import { Star } from './Star';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Fills the free space with a star, what happened and what to do next. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  const theme = useTheme();
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <Star size={148} fill={theme.tones[tone].badge}>
        <Star size={96} fill={solidColors[tone].fill}>
          <Icon name={icon} size={40} color="white" />
        </Star>
      </Star>
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  text: { gap: 8, maxWidth: 340 },
});
