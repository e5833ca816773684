import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Pill } from '@/components/Pill';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import type { Tone } from '@/lib/theme';
import type { Exercise, ExerciseType } from '@/modules/course/data/schema';

const INSTRUCTIONS: Record<ExerciseType, { text: string; tone: Tone }> = {
  mc: { text: 'Choose the answer', tone: 'blue' },
  fill: { text: 'Fill in the blank', tone: 'blue' },
  transTrEn: { text: 'Write in English', tone: 'blue' },
  transEnTr: { text: 'Write in Turkish', tone: 'blue' },
  tiles: { text: 'Build the sentence', tone: 'green' },
  suffix: { text: 'Build the word', tone: 'violet' },
  conjugation: { text: 'Complete the table', tone: 'violet' },
  match: { text: 'Turkish and English', tone: 'green' },
  listening: { text: 'Listen', tone: 'amber' },
  reading: { text: 'Read and answer', tone: 'amber' },
};

interface ExerciseLayoutProps {
  exercise: Exercise;
  isTest?: boolean;
  prompt: ReactNode;
  children: ReactNode;
  /**
   * The offset within the input that must stay in view when the keyboard or the feedback sheet
   * shrinks the viewport. Infinity keeps the end in view.
   */
  visibleInputOffset?: number;
  /** Pinned under the scrolling content. */
  accessory?: ReactNode;
}

export function ExerciseLayout({
  exercise,
  isTest,
  prompt,
  children,
  visibleInputOffset,
  accessory,
}: ExerciseLayoutProps) {
  const isCompact = useIsCompactScreen();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [inputTop, setInputTop] = useState(0);
  useEffect(() => {
    if (visibleInputOffset === Infinity) scrollRef.current?.scrollToEnd();
    else if (visibleInputOffset !== undefined) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, inputTop + visibleInputOffset - viewportHeight),
      });
    }
  }, [visibleInputOffset, inputTop, viewportHeight]);

  const instruction = INSTRUCTIONS[exercise.type];
  const glossary = isTest ? [] : Object.entries(exercise.glossary ?? {});
  return (
    <>
      <ScrollArea
        ref={scrollRef}
        testID={`exercise-${exercise.id}`}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <View style={styles.prompt}>
          <Text role="heading" variant="label" color={isTest ? 'blue' : instruction.tone}>
            {instruction.text}
          </Text>
          {prompt}
          {glossary.length > 0 && (
            <View style={styles.glossary}>
              {glossary.map(([word, meaning]) => (
                <Pill key={word} tone="amber" label={`${word}: ${meaning}`} />
              ))}
            </View>
          )}
        </View>
        <View style={styles.input} onLayout={(event) => setInputTop(event.nativeEvent.layout.y)}>
          {children}
        </View>
      </ScrollArea>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 20, paddingTop: 12, paddingBottom: 12 },
  compactContent: { gap: 12, paddingHorizontal: 16, paddingTop: 0 },
  prompt: { gap: 8 },
  glossary: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  input: { gap: 12 },
  accessory: { paddingHorizontal: 16, paddingVertical: 6 },
});
