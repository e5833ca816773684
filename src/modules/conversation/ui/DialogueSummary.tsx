import { router } from 'expo-router';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { ListGroup, ListRow } from '@/components/ListRow';
import { createXpStat } from '@/components/StatTile';
import { SummaryScreen } from '@/components/SummaryScreen';
import { navigateBack } from '@/lib/navigation';
import { DailyGoalCard } from '@/modules/motivation/ui/DailyGoalCard';
import { useAppData } from '@/state/store';

import { CONVERSATION_XP, type Dialogue } from '../logic/dialogue';
import { findNextConversation } from '../logic/progress';

interface DialogueSummaryProps {
  dialogue: Dialogue;
  onRestart: () => void;
}

export function DialogueSummary({
  dialogue: { conversation, turns },
  onRestart,
}: DialogueSummaryProps) {
  const nextConversation = useAppData((data) => findNextConversation(data, conversation.id));
  return (
    <SummaryScreen
      gradient="games"
      icon="chatbubbles"
      title="Ağzına sağlık!"
      subtitle="Well said. Conversation complete."
      stats={[
        createXpStat(CONVERSATION_XP),
        { icon: 'chatbubble', tone: 'blue', label: 'Replies', value: turns.length },
        {
          icon: 'create',
          tone: 'violet',
          label: 'Typed',
          value: turns.filter((turn) => turn.typed).length,
        },
      ]}
      actions={
        <>
          <Button label="Continue" tone="violet" onPress={navigateBack} hasTapGuard />
          <Button
            label="Try another path"
            tone="violet"
            variant="outline"
            onPress={onRestart}
            hasTapGuard
          />
        </>
      }
    >
      <DailyGoalCard />
      {nextConversation && (
        <ListGroup>
          <ListRow
            icon={nextConversation.icon as IconName}
            tone="violet"
            title={nextConversation.title}
            subtitle={`Next conversation · ${nextConversation.level}`}
            onPress={() => router.replace(`/conversations/${nextConversation.id}`)}
          />
        </ListGroup>
      )}
    </SummaryScreen>
  );
}
