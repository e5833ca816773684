import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { LEVEL_NAMES, type Level } from '@/modules/course/data/levels';
import { LevelStar } from '@/modules/course/ui/LevelStar';
import { useAppData } from '@/state/store';

import { CONVERSATIONS, type ConversationOutline } from '../data/outline';
import { isConversationDone } from '../logic/progress';

const CONVERSATION_LEVELS = [...new Set(CONVERSATIONS.map(({ level }) => level))];

function ConversationRow({ conversation }: { conversation: ConversationOutline }) {
  const { id, icon, title, setting } = conversation;
  const isDone = useAppData((data) => isConversationDone(data, id));
  return (
    <ListRow
      icon={icon as IconName}
      tone={isDone ? 'green' : 'violet'}
      title={title}
      subtitle={isDone ? 'Done · try another path' : setting}
      trailing={isDone ? <Icon name="checkmark-circle" size={24} color="green" /> : undefined}
      onPress={() => router.navigate(`/conversations/${id}`)}
    />
  );
}

function LevelSection({ level }: { level: Level }) {
  const conversations = CONVERSATIONS.filter((conversation) => conversation.level === level);
  const doneCount = useAppData(
    (data) => conversations.filter(({ id }) => isConversationDone(data, id)).length
  );
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <LevelStar level={level} size={40} />
        <Text
          role="heading"
          accessibilityLabel={`${level} ${LEVEL_NAMES[level]}`}
          variant="heading"
          style={styles.title}
        >
          {LEVEL_NAMES[level]}
        </Text>
        <Text variant="label" color="secondary">
          {doneCount} of {conversations.length}
        </Text>
      </View>
      <ListGroup>
        {conversations.map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
      </ListGroup>
    </View>
  );
}

export function ConversationListScreen() {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TopBar title="Conversations" />
      <ScrollArea contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
        {CONVERSATION_LEVELS.map((level) => (
          <LevelSection key={level} level={level} />
        ))}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingHorizontal: 16, paddingTop: 8 },
  section: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 4 },
  title: { flex: 1 },
});
