import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientPanel } from '@/components/GradientPanel';
import { Pill } from '@/components/Pill';
import { PopIn } from '@/components/PopIn';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import type { Word } from '@/modules/course/data/schema';

import { MeaningButton } from './MeaningButton';
import type { Question } from '../logic/questions';
import type { Answer } from '../logic/round';

interface RoundQuestionProps {
  question: Question;
  /** Set while the feedback shows. */
  answer?: Answer;
  /** The time left of the feedback, rounded up. */
  feedbackSeconds: number;
  score: number;
  onSelect: (word: Word) => void;
}

function getOptionResult(option: Word, answer?: Answer): 'correct' | 'wrong' | undefined {
  if (option === answer?.word) return 'correct';
  return option === answer?.selectedWord ? 'wrong' : undefined;
}

export function RoundQuestion({
  question,
  answer,
  feedbackSeconds,
  score,
  onSelect,
}: RoundQuestionProps) {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const { word, options } = question;
  const isMissed = answer?.isCorrect === false;
  useAnnouncement(isMissed ? `Not quite: ${word.en}` : word.tr);
  return (
    <ScrollArea
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
    >
      <GradientPanel gradient="games" style={styles.panel}>
        <View style={styles.status}>
          <Pill tone="translucent" icon="flash" label={`Score ${score}`} />
          {isMissed && (
            <PopIn>
              <Pill tone="red" icon="hourglass" label={`Next in ${feedbackSeconds}`} />
            </PopIn>
          )}
        </View>
        <View style={styles.prompt}>
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="white"
            language="tr"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {word.tr}
          </Text>
        </View>
      </GradientPanel>
      <View role="group" accessibilityLabel="Meanings" style={styles.options}>
        {options.map((option) => (
          <MeaningButton
            key={option.id}
            label={option.en}
            result={getOptionResult(option, answer)}
            isDisabled={answer !== undefined}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 16, paddingTop: 4 },
  panel: { flexGrow: 1, padding: 12, borderRadius: 24 },
  status: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  prompt: { flexGrow: 1, justifyContent: 'center', paddingBottom: 28 },
  options: { gap: 10 },
});
