import { Fragment, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Conversation } from '@/modules/course/data/schema';
import { joinSegments } from '@/modules/exercise/ui/MarkedAnswer';

import { ChatBubble } from './ChatBubble';
import { Correction } from './Correction';
import type { Dialogue, Turn } from '../logic/dialogue';

const ITEM_GAP = 12;

function SettingCard({ conversation }: { conversation: Conversation }) {
  return (
    <Card tone="violet" style={styles.setting}>
      <IconBadge icon={conversation.icon as IconName} tone="violet" />
      <View style={styles.settingText}>
        <Text variant="secondary">{conversation.setting}</Text>
        <Text variant="caption" color="violet">
          Tap a message to translate it.
        </Text>
      </View>
    </Card>
  );
}

/** A typed variant may say less than the listed reply, so its translation is marked as loose. */
function ReplyBubble({ turn: { reply, typed } }: { turn: Turn }) {
  if (!typed) return <ChatBubble text={reply.text} translation={reply.translation} />;
  const answer = joinSegments(typed.grade.correctAnswer);
  const translation = answer === reply.text ? reply.translation : `Roughly: ${reply.translation}`;
  return <ChatBubble text={typed.input} translation={translation} spokenText={answer} />;
}

function findCorrection(turn: Turn | undefined) {
  return turn?.typed?.grade.isCorrect === false ? turn.typed.grade : undefined;
}

interface TranscriptProps {
  dialogue: Dialogue;
  /** Keeps the end of `children` in view instead of the start of the latest line. */
  isPinnedToEnd: boolean;
  children: ReactNode;
}

/** The conversation so far, then `children`. It scrolls to each new line and keeps it in view. */
export function Transcript({ dialogue, isPinnedToEnd, children }: TranscriptProps) {
  const { conversation, turns, currentNode } = dialogue;
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const latestOffsetRef = useRef(0);
  const [measuredTurnCount, setMeasuredTurnCount] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => {
    const animated = !isMotionReduced;
    if (isPinnedToEnd) scrollRef.current?.scrollToEnd({ animated });
    else scrollRef.current?.scrollTo({ y: latestOffsetRef.current, animated });
  }, [measuredTurnCount, viewportHeight, isPinnedToEnd, isMotionReduced]);

  const latestCorrection = findCorrection(turns.at(-1));
  const correctionText = latestCorrection
    ? `Understood as: ${joinSegments(latestCorrection.correctAnswer)} `
    : '';
  useAnnouncement(`${correctionText}${currentNode.speaker}: ${currentNode.text}`);

  function measureLatestSection({ nativeEvent }: LayoutChangeEvent): void {
    latestOffsetRef.current = turns.length === 0 ? 0 : nativeEvent.layout.y - ITEM_GAP;
    setMeasuredTurnCount(turns.length);
  }

  // A section is a line with the correction before it. The last one is the scroll target.
  const nodes = [...turns.map((turn) => turn.node), currentNode];
  return (
    <ScrollArea
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    >
      <SettingCard conversation={conversation} />
      {nodes.map(({ speaker, text, translation }, index) => {
        const turn = turns[index];
        const correction = findCorrection(turns[index - 1]);
        return (
          <Fragment key={index}>
            <View onLayout={turn ? undefined : measureLatestSection} style={styles.section}>
              {correction && <Correction grade={correction} />}
              <ChatBubble speaker={speaker} text={text} translation={translation} />
            </View>
            {turn && <ReplyBubble turn={turn} />}
          </Fragment>
        );
      })}
      {children}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: ITEM_GAP, padding: 16, paddingTop: 4 },
  section: { gap: ITEM_GAP },
  setting: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  settingText: { flex: 1, gap: 4 },
});
