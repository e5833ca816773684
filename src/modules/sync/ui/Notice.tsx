import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTheme } from '@/lib/theme';

export interface NoticeProps {
  tone: 'green' | 'amber' | 'red';
  message: string;
}

export function Notice({ tone, message }: NoticeProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.notice, { backgroundColor }]}>
      <Icon name={tone === 'green' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
      <Text variant="secondary" color={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: 12 },
  message: { flex: 1 },
});
