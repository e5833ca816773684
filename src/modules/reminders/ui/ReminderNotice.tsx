import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

import type { ReminderProblem } from '../reminderProblem';

const MESSAGES: Record<ReminderProblem, { title: string; advice: string }> = {
  permissionDenied: {
    title: 'Notifications are off for Adım',
    advice: 'Allow them in your phone’s settings, then switch the reminder on again.',
  },
  schedulingFailed: {
    title: 'The reminder could not be set',
    advice: 'Try switching it on again. If that doesn’t help, restart the app.',
  },
};

export function ReminderNotice({ problem }: { problem: ReminderProblem }) {
  const { notifier } = useAdapters();
  const { title, advice } = MESSAGES[problem];
  useAnnouncement(title);
  // If the link fails, `advice` already describes the manual route.
  const openSystemSettings = () => void notifier.openSystemSettings().catch(() => undefined);
  return (
    <Card role="alert" tone="amber" style={styles.card}>
      <Text variant="strong" color="amber">
        {title}
      </Text>
      <Text variant="secondary">{advice}</Text>
      {problem === 'permissionDenied' && (
        <Button
          label="Open phone settings"
          variant="outline"
          tone="amber"
          onPress={openSystemSettings}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 }, button: { marginTop: 8 } });
