import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListRow';
import { SpeakButton } from '@/components/SpeakButton';
import { createXpStat } from '@/components/StatTile';
import { SummaryScreen } from '@/components/SummaryScreen';
import { Text } from '@/components/Text';
import { formatCount, formatPercent } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import type { Word } from '@/modules/course/data/schema';
import { DailyGoalCard } from '@/modules/motivation/ui/DailyGoalCard';

import { getScore, listMissedWords } from '../logic/results';
import type { Answer } from '../logic/round';

interface RoundSummaryProps {
  answers: Answer[];
  previousBest: number;
  onRestart: () => void;
}

function getHeadline(score: number, previousBest: number) {
  const scoreText = `${formatCount(score, 'word')} right.`;
  if (score === 0) {
    return {
      icon: 'refresh',
      title: 'Bir daha!',
      subtitle: 'Once more. You’ll get there.',
    } as const;
  }
  return score > previousBest
    ? ({ icon: 'trophy', title: 'Yeni rekor!', subtitle: `A new record. ${scoreText}` } as const)
    : ({ icon: 'timer', title: 'Aferin!', subtitle: `Well done. ${scoreText}` } as const);
}

function MissedWords({ words }: { words: Word[] }) {
  return (
    <>
      <Text role="heading" variant="heading" style={styles.heading}>
        Worth another look
      </Text>
      <ListGroup>
        {words.map((word) => (
          <View key={word.id} style={styles.row}>
            <View style={styles.text}>
              <Text variant="heading" language="tr">
                {word.tr}
              </Text>
              <Text color="secondary">{word.en}</Text>
            </View>
            <SpeakButton text={word.tr} tone="violet" />
          </View>
        ))}
      </ListGroup>
    </>
  );
}

export function RoundSummary({ answers, previousBest, onRestart }: RoundSummaryProps) {
  const score = getScore(answers);
  const missedWords = listMissedWords(answers);
  return (
    <SummaryScreen
      gradient="games"
      {...getHeadline(score, previousBest)}
      isMuted={score === 0}
      stats={[
        createXpStat(score),
        {
          icon: 'locate',
          tone: 'green',
          label: 'Accuracy',
          value: score / Math.max(1, answers.length),
          formatValue: formatPercent,
        },
        { icon: 'trophy', tone: 'violet', label: 'Best', value: Math.max(score, previousBest) },
      ]}
      actions={
        <>
          <Button label="Play again" tone="violet" onPress={onRestart} hasTapGuard />
          <Button label="Done" tone="violet" variant="outline" onPress={navigateBack} hasTapGuard />
        </>
      }
    >
      <DailyGoalCard />
      {missedWords.length > 0 && <MissedWords words={missedWords} />}
    </SummaryScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1 },
});
