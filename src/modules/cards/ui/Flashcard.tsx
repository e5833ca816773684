import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCardStyles } from '@/components/Card';
import { ScrollArea } from '@/components/ScrollArea';
import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useTapGuard } from '@/components/useTapGuard';
import type { Word } from '@/modules/course/data/schema';

import { Headword, WordDetails, WordHeader } from './WordDetails';
import { getWord } from '../data/words';
import type { CardState } from '../logic/cards';

const HALF_FLIP_MS = 120;

interface FlashcardProps {
  card: CardState;
  isRevealed: boolean;
  onReveal: () => void;
}

/** Turns the card edge-on once `isRevealed` is true, swaps the face there, and turns it flat again. */
function useFlip(isRevealed: boolean) {
  const angle = useSharedValue(0);
  const [isBackShown, setIsBackShown] = useState(false);
  useEffect(() => {
    if (isBackShown) {
      angle.set(-90);
      angle.set(withTiming(0, { duration: HALF_FLIP_MS, easing: Easing.out(Easing.quad) }));
    } else if (isRevealed) {
      const timing = { duration: HALF_FLIP_MS, easing: Easing.in(Easing.quad) };
      angle.set(withTiming(90, timing, () => scheduleOnRN(setIsBackShown, true)));
    }
  }, [angle, isBackShown, isRevealed]);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1600 }, { rotateY: `${angle.get()}deg` }],
  }));
  return { isBackShown, flipStyle };
}

function FrontFace({ card, word, onReveal }: Omit<FlashcardProps, 'isRevealed'> & { word: Word }) {
  const isGuarding = useTapGuard();
  const language = card.direction === 'trEn' ? 'tr' : 'en';
  const question = language === 'tr' ? 'What does it mean?' : 'How do you say it in Turkish?';
  useAnnouncement(`${word[language]}. ${question}`);
  return (
    <>
      <WordHeader word={word}>{language === 'tr' && <SpeakButton text={word.tr} />}</WordHeader>
      <Touchable
        accessibilityLabel={word[language]}
        accessibilityLanguage={language}
        accessibilityHint="Reveals the answer"
        disabled={isGuarding}
        onPress={() => onReveal()}
        style={styles.prompt}
      >
        {card.state === 'new' && (
          <Text variant="label" color="blue">
            New card
          </Text>
        )}
        <Headword text={word[language]} language={language} />
        <Text color="secondary" isCentered>
          {question}
        </Text>
      </Touchable>
    </>
  );
}

function BackFace({ card, word }: { card: CardState; word: Word }) {
  useAnnouncement(card.direction === 'trEn' ? word.en : word.tr);
  return (
    <>
      <WordHeader word={word}>
        <SpeakButton text={word.tr} />
      </WordHeader>
      <WordDetails word={word} />
    </>
  );
}

export function Flashcard({ card, isRevealed, onReveal }: FlashcardProps) {
  const cardStyles = useCardStyles();
  const { isBackShown, flipStyle } = useFlip(isRevealed);
  const word = getWord(card.wordId);
  return (
    <Animated.View style={[cardStyles.card, styles.card, flipStyle]}>
      <ScrollArea contentContainerStyle={styles.face}>
        {isBackShown ? (
          <BackFace card={card} word={word} />
        ) : (
          <FrontFace card={card} word={word} onReveal={onReveal} />
        )}
      </ScrollArea>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, borderRadius: 24 },
  face: { flexGrow: 1, paddingHorizontal: 20, paddingVertical: 16 },
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingBottom: 44,
  },
});
