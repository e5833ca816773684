import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { HaloIcon } from './HaloIcon';
import type { IconName } from './Icon';
import { ScrollArea } from './ScrollArea';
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
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <HaloIcon icon={icon} tone={tone} />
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
