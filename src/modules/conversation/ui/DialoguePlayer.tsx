import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import type { Conversation } from '@/modules/course/data/schema';

import { DialogueSummary } from './DialogueSummary';
import { ReplyChoices } from './ReplyChoices';
import { ReplyComposer } from './ReplyComposer';
import { ReplyPrompts } from './ReplyPrompts';
import { Transcript } from './Transcript';
import { useDialogue } from './useDialogue';
import { CONVERSATION_XP, isFinished, type Turn } from '../logic/dialogue';

interface DialoguePlayerProps {
  conversation: Conversation;
  onRestart: () => void;
}

/** Plays one run of a conversation, from its first line to the summary. */
export function DialoguePlayer({ conversation, onRestart }: DialoguePlayerProps) {
  const { dialogue, submitTurn } = useDialogue(conversation);
  const [isTyping, setIsTyping] = useState(false);
  const [draft, setDraft] = useState('');
  const [isSummaryVisible, setIsSummaryVisible] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { turns, currentNode: node } = dialogue;
  const hasEnded = isFinished(dialogue);

  function sendTurn(turn: Turn): void {
    Keyboard.dismiss();
    setDraft('');
    submitTurn(turn);
  }

  function renderReplies() {
    if (hasEnded) {
      return (
        <View style={styles.ending}>
          <Pill tone="amber" icon="flash" label={`The end · +${CONVERSATION_XP} XP`} />
        </View>
      );
    }
    if (isTyping) return <ReplyPrompts replies={node.replies} />;
    return (
      <ReplyChoices
        key={turns.length}
        replies={node.replies}
        onSelect={(reply) => sendTurn({ node, reply })}
      />
    );
  }

  function renderActions() {
    if (hasEnded) {
      return (
        <Button
          key="finish"
          label="Finish"
          tone="violet"
          onPress={() => setIsSummaryVisible(true)}
          hasTapGuard
        />
      );
    }
    if (!isTyping) {
      return (
        <Button
          key="type"
          label="Type a reply"
          icon="create"
          tone="blue"
          variant="link"
          onPress={() => setIsTyping(true)}
          hasTapGuard
        />
      );
    }
    return (
      <>
        <ReplyComposer node={node} draft={draft} onChangeDraft={setDraft} onSend={sendTurn} />
        {!isKeyboardVisible && (
          <Button
            label="Choose a reply"
            icon="list"
            tone="blue"
            variant="link"
            onPress={() => setIsTyping(false)}
            hasTapGuard
          />
        )}
      </>
    );
  }

  if (isSummaryVisible) return <DialogueSummary dialogue={dialogue} onRestart={onRestart} />;
  return (
    <Screen>
      <TopBar
        action="close"
        title={conversation.title}
        trailing={
          <Text variant="label" color="secondary">
            {conversation.level}
          </Text>
        }
      />
      <Transcript
        dialogue={dialogue}
        isPinnedToEnd={isTyping && (isKeyboardVisible || draft !== '' || turns.length === 0)}
      >
        {renderReplies()}
      </Transcript>
      <Footer>{renderActions()}</Footer>
      {!hasEnded && (turns.length > 0 || draft !== '') && (
        <LeaveGuard
          title="Leave this conversation?"
          message={`It will start from the beginning next time. Reach an ending to earn ${CONVERSATION_XP} XP.`}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ ending: { alignItems: 'center', marginTop: 4 } });
