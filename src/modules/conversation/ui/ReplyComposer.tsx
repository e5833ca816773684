import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerField, type AnswerFieldHandle } from '@/components/AnswerField';
import { IconButton } from '@/components/IconButton';
import { LetterBar } from '@/components/LetterBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { useHapticFeedback } from '@/modules/settings/ui/useHapticFeedback';

import type { ConversationNode } from '../data/content';
import type { Turn } from '../logic/dialogue';
import { matchReply, type RejectionReason } from '../logic/matchReply';

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  noMatch: 'They didn’t catch that. Try again, or choose a reply.',
  ambiguous: 'That could be either of two replies. Check your spelling.',
  replacedWord: 'Close, but one word may change the meaning. Try again, or choose a reply.',
  negation: 'Close, but that may mean the opposite. Check for a negative.',
  existence: 'Close, but check var (there is) and yok (there isn’t).',
  number: 'Close, but check the number, and write it in words.',
};

interface ReplyComposerProps {
  node: ConversationNode;
  draft: string;
  onChangeDraft: (draft: string) => void;
  onSend: (turn: Turn) => void;
}

/** The field for a typed reply. A rejected reply stays in it, with the reason above. */
export function ReplyComposer({ node, draft, onChangeDraft, onSend }: ReplyComposerProps) {
  const fieldRef = useRef<AnswerFieldHandle>(null);
  const isCompact = useIsCompactScreen();
  const playHapticFeedback = useHapticFeedback();
  const [rejectionMessage, setRejectionMessage] = useState<string>();
  useAnnouncement(rejectionMessage);
  const input = draft.trim();

  function changeDraft(text: string): void {
    setRejectionMessage(undefined);
    onChangeDraft(text);
  }

  function sendDraft(): void {
    if (!input) return;
    const match = matchReply(input, node.replies);
    playHapticFeedback(match.isAccepted);
    if (match.isAccepted)
      onSend({ node, reply: match.reply, typed: { input, grade: match.grade } });
    else setRejectionMessage(REJECTION_MESSAGES[match.reason]);
  }

  return (
    <>
      {rejectionMessage && (
        <Text role="alert" variant="label" color="red" maxFontSizeMultiplier={1.4}>
          {rejectionMessage}
        </Text>
      )}
      <View style={styles.row}>
        <AnswerField
          ref={fieldRef}
          accessibilityLabel="Your reply"
          accessibilityLanguage="tr"
          placeholder="Type in Turkish"
          value={draft}
          // On a short phone the keyboard would cover the prompts before they are read.
          autoFocus={!isCompact}
          multiline
          // Sending closes the keyboard, which makes room for the answer and any correction.
          blurOnSubmit
          enterKeyHint="send"
          onChangeText={changeDraft}
          onSubmitEditing={sendDraft}
          style={[styles.field, isCompact && styles.compactField]}
        />
        <IconButton
          icon="send"
          tone="blue"
          accessibilityLabel="Send"
          isDisabled={!input}
          onPress={sendDraft}
        />
      </View>
      <LetterBar onInsert={(letter) => fieldRef.current?.insertText(letter)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1, maxHeight: 112, fontSize: 17, textAlignVertical: 'top' },
  compactField: { minHeight: 48, maxHeight: 68, paddingVertical: 8 },
});
