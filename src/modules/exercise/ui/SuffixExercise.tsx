import { Text as NativeText, View } from 'react-native';

import { Card } from '@/components/Card';
import { PopIn } from '@/components/PopIn';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { createThemedStyles, useTheme, type Tone } from '@/lib/theme';
import { getSuffixSegments } from '@/modules/grading/logic/suffixWord';

import { ExerciseLayout } from './ExerciseLayout';
import { PromptText } from './PromptText';
import { Tile, TileSlot } from './Tile';
import type { ExerciseProps } from './types';
import { useTileSelection } from './useTileSelection';
import { toggleTile } from '../logic/tiles';

const SUFFIX_TONES: Tone[] = ['blue', 'violet', 'amber', 'green'];

function getSuffixTone(index: number): Tone {
  return SUFFIX_TONES[index % SUFFIX_TONES.length] ?? 'blue';
}

/** The word so far, with each suffix in its colour. It shrinks to stay on one line. */
function BuiltWord({ segments }: { segments: string[] }) {
  const theme = useTheme();
  const [stem, ...suffixes] = segments;
  useAnnouncement(suffixes.length > 0 ? segments.join('') : undefined);
  const availableWidth = useIsCompactScreen() ? 240 : 300;
  const fontSize = Math.min(38, availableWidth / (segments.join('').length * 0.58));
  return (
    <Text variant="display" language="tr" isCentered allowFontScaling={false} style={{ fontSize }}>
      {stem}
      {suffixes.map((suffix, index) => (
        <NativeText key={index} style={{ color: theme.tones[getSuffixTone(index)].text }}>
          {suffix}
        </NativeText>
      ))}
    </Text>
  );
}

function Meaning({ text }: { text?: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="secondary"
      color="secondary"
      isCentered
      maxFontSizeMultiplier={1.4}
      style={styles.meaning}
    >
      {text}
    </Text>
  );
}

export function SuffixExercise(props: ExerciseProps<'suffix'>) {
  const { exercise, feedback, isTest } = props;
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  const { bank, placedIds, placedTexts, changePlacedIds } = useTileSelection(
    Object.keys(exercise.chips),
    props
  );
  const segments = getSuffixSegments(exercise, placedTexts);
  const isDisabled = feedback !== undefined;
  const resultTone = feedback && (feedback.isCorrect ? 'green' : 'red');
  return (
    <ExerciseLayout
      exercise={exercise}
      isTest={isTest}
      prompt={<PromptText text={exercise.prompt} language="en" />}
    >
      <Card tone={resultTone} style={[styles.word, isCompact && styles.compactWord]}>
        <BuiltWord segments={segments} />
        <View role="group" accessibilityLabel="Your answer" style={styles.parts}>
          <View style={styles.part}>
            <View style={styles.stem}>
              <Text variant="strong" language="tr" style={styles.stemText}>
                {segments[0]}
              </Text>
            </View>
            {!isTest && <Meaning text={exercise.stemMeaning} />}
          </View>
          {placedIds.map((tileId, index) => {
            const suffix = bank[tileId] ?? '';
            return (
              <PopIn key={tileId} style={styles.part}>
                <Tile
                  text={suffix}
                  accessibilityHint="Removes it from the word"
                  tone={getSuffixTone(index)}
                  isDisabled={isDisabled}
                  onPress={() => changePlacedIds(toggleTile(placedIds, tileId))}
                />
                {!isTest && <Meaning text={exercise.chips[suffix]} />}
              </PopIn>
            );
          })}
          {!feedback && <View style={styles.nextSlot} />}
        </View>
      </Card>
      <View
        role="group"
        accessibilityLabel="Suffixes"
        style={[styles.bank, !isCompact && styles.spaciousBank]}
      >
        {bank.map((suffix, tileId) =>
          placedIds.includes(tileId) ? (
            <TileSlot key={suffix} text={`-${suffix}`} style={styles.chip} />
          ) : (
            <Tile
              key={suffix}
              text={`-${suffix}`}
              accessibilityHint="Adds it to the word"
              isDisabled={isDisabled}
              onPress={() => changePlacedIds(toggleTile(placedIds, tileId))}
              style={styles.chip}
            />
          )
        )}
      </View>
    </ExerciseLayout>
  );
}

const useStyles = createThemedStyles((theme) => ({
  word: { gap: 16, paddingVertical: 24, paddingHorizontal: 8 },
  compactWord: { gap: 4, paddingVertical: 8 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  part: { alignItems: 'center', gap: 4 },
  stem: {
    minWidth: 48,
    minHeight: 48,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderBottomWidth: 4,
    borderRadius: 14,
    borderColor: theme.controlBorder,
    backgroundColor: theme.muted,
  },
  stemText: { fontSize: 18, lineHeight: 24 },
  meaning: { maxWidth: 96 },
  nextSlot: {
    width: 48,
    height: 48,
    borderWidth: 2,
    borderRadius: 14,
    borderStyle: 'dashed',
    borderColor: theme.subtleIcon,
  },
  bank: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  spaciousBank: { marginTop: 20 },
  chip: { minWidth: 66 },
}));
