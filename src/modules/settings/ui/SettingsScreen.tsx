import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ListRow';
import { BackupRows } from '@/modules/backup/ui/BackupRows';
import { ReminderRows } from '@/modules/reminders/ui/ReminderRows';
import { ProfileRow } from '@/modules/sync/ui/ProfileRow';

import { LearningRows } from './LearningRows';
import { Section } from './Section';
import { SectionScreen } from './SectionScreen';
import { APP_VERSION } from '../data/about';

export function SettingsScreen() {
  return (
    <SectionScreen title="Settings">
      <Section title="Learning">
        <LearningRows />
      </Section>
      <Section title="Reminder">
        <ReminderRows />
      </Section>
      <Section title="Your progress">
        <ListGroup>
          <ProfileRow />
        </ListGroup>
        <BackupRows />
      </Section>
      <ListGroup>
        <ListRow
          icon="information-circle"
          tone="green"
          title="About Adım"
          subtitle={`Version ${APP_VERSION}, privacy and credits`}
          onPress={() => router.navigate('/about')}
        />
      </ListGroup>
    </SectionScreen>
  );
}
