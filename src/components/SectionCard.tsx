import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface SectionCardProps {
  title: string;
  detail: string;
  children: ReactNode;
}

export function SectionCard({ title, detail, children }: SectionCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="secondary" color="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
