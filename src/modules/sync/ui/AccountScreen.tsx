import { openURL } from 'expo-linking';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Footer } from '@/components/Footer';
import { GradientHeader } from '@/components/GradientPanel';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Star } from '@/components/Star';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { fixedColors } from '@/lib/theme';
import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { signOut, type DeletionOutcome } from '../account';
import { requestSync, useSyncStatus } from '../syncStatus';
import { DeleteProfileSheet } from './DeleteProfileSheet';
import { GradientTopBar } from './GradientTopBar';
import { describeLastSync, describeSyncStatus } from './syncTexts';
import { countQueuedRecords } from '../logic/queue';
import { summarizeProgress } from '../logic/summary';

interface AccountScreenProps {
  websiteUrl: string;
  onDeletionFinished: (outcome: DeletionOutcome) => void;
  /** Given when the learner signed in during onboarding and needs a way into the app. */
  onContinue?: () => void;
}

export function AccountScreen({ websiteUrl, onDeletionFinished, onContinue }: AccountScreenProps) {
  const { secureStore } = useAdapters();
  const isCompact = useIsCompactScreen();
  const today = useToday();
  const data = useAppData();
  const { email, lastSyncAt } = data.sync;
  const queuedCount = countQueuedRecords(data);
  const { streak, lessonCount, wordCount } = summarizeProgress(data, today);
  const status = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete'>();
  const [hasBrowserFailed, setHasBrowserFailed] = useState(false);
  const closeSheet = () => setOpenSheet(undefined);
  const { icon, tone, title, message } = describeSyncStatus(status, queuedCount);
  useAnnouncement(title);

  return (
    <Screen hasGradientHeader>
      <GradientScrollArea>
        <GradientHeader style={styles.header}>
          <GradientTopBar title="Profile & Sync" />
          <View style={styles.identity}>
            {!isCompact && (
              <Star size={88} fill={fixedColors.gold}>
                <Icon name="person" size={38} color="onGold" />
              </Star>
            )}
            <Text variant="heading" color="white" isCentered style={styles.email}>
              {email}
            </Text>
          </View>
        </GradientHeader>
        <View style={styles.content}>
          <Card style={styles.statusCard}>
            <View style={styles.statusRow}>
              <IconBadge icon={icon} tone={tone} size={48} />
              <View style={styles.statusText}>
                <Text role="heading" variant="strong">
                  {title}
                </Text>
                <Text variant="secondary" color="secondary">
                  {describeLastSync(lastSyncAt, today)}
                </Text>
              </View>
            </View>
            <Text color="secondary">{message}</Text>
          </Card>
          <View style={styles.stats}>
            <StatTile icon="flame" tone="amber" label="Day streak" value={streak} />
            <StatTile icon="book" tone="green" label="Lessons" value={lessonCount} />
            <StatTile icon="albums" tone="blue" label="Words" value={wordCount} />
          </View>
          <ListGroup>
            <ListRow
              icon="globe-outline"
              tone="blue"
              title="Progress page"
              subtitle={
                hasBrowserFailed ? `Visit ${websiteUrl} in a browser` : 'Opens in your browser'
              }
              onPress={() => void openURL(websiteUrl).catch(() => setHasBrowserFailed(true))}
            />
            <ListRow
              icon="log-out-outline"
              tone="amber"
              title="Sign out"
              onPress={() => setOpenSheet('signOut')}
            />
            <ListRow
              icon="trash-outline"
              tone="red"
              title="Delete profile"
              onPress={() => setOpenSheet('delete')}
            />
          </ListGroup>
        </View>
      </GradientScrollArea>
      <Footer>
        {onContinue && <Button label="Continue" onPress={onContinue} />}
        <Button
          label="Sync now"
          icon="sync"
          variant={onContinue ? 'link' : 'solid'}
          isBusy={status.isSyncing}
          onPress={() => void requestSync(secureStore)}
        />
      </Footer>
      {openSheet === 'signOut' && (
        <ConfirmSheet
          icon="log-out"
          tone="amber"
          title="Sign out?"
          message={
            queuedCount > 0
              ? 'Your progress stays on this phone. Your latest changes will reach your profile when you sign in again.'
              : 'Your progress stays on this phone and in your profile.'
          }
          primaryAction={{
            label: 'Sign out of this phone',
            onPress: () => void signOut(secureStore),
          }}
          secondaryAction={{ label: 'Stay signed in', onPress: closeSheet }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteProfileSheet onFinished={onDeletionFinished} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { padding: 0, paddingBottom: 52 },
  identity: { alignItems: 'center', gap: 12, paddingHorizontal: 20, paddingTop: 4 },
  email: { maxWidth: '100%' },
  content: { gap: 12, marginTop: -32, paddingHorizontal: 16, paddingBottom: 16 },
  statusCard: { gap: 12 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  statusText: { flex: 1 },
  stats: { flexDirection: 'row', gap: 10 },
});
