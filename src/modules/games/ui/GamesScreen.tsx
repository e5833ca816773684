import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GradientHeader } from '@/components/GradientPanel';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Scene } from '@/components/illustrations/Scene';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { formatCount } from '@/lib/format';
import { useTheme } from '@/lib/theme';
import { CONVERSATIONS } from '@/modules/conversation/data/outline';
import { countDoneConversations } from '@/modules/conversation/logic/progress';
import { listMissedExerciseIds } from '@/modules/lesson/logic/missedItems';
import { getCounterBest, getCounterTotal } from '@/modules/motivation/logic/counters';
import { useAppData } from '@/state/store';

import { GameCard } from './GameCard';

function SpeedRoundCard() {
  const bestScore = useAppData((data) => getCounterBest(data, 'speedRoundBest'));
  const roundCount = useAppData((data) => getCounterTotal(data, 'speedRoundsPlayed'));
  return (
    <GameCard
      icon="timer"
      tone="violet"
      title="Speed round"
      description="How many words can you match in a minute?"
    >
      {roundCount > 0 && (
        <View style={styles.pills}>
          <Pill tone="amber" icon="trophy" label={`Best ${bestScore}`} />
          <Pill tone="violet" icon="repeat" label={formatCount(roundCount, 'round')} />
        </View>
      )}
      <Button label="Play" tone="violet" onPress={() => router.navigate('/speed-round')} />
    </GameCard>
  );
}

function ConversationsCard() {
  const theme = useTheme();
  const isCompact = useIsCompactScreen();
  const doneCount = useAppData(countDoneConversations);
  return (
    <GameCard
      icon="chatbubbles"
      tone="blue"
      title="Conversations"
      description="Everyday scenes where your replies decide what happens."
      banner={!isCompact && <Scene name="bazaar" />}
    >
      <View style={styles.progress}>
        <View style={styles.progressBar}>
          <ProgressBar
            progress={doneCount / CONVERSATIONS.length}
            accessibilityLabel="Conversations done"
            color={theme.tones.blue.text}
          />
        </View>
        <Text variant="label" color="secondary">
          {doneCount} of {CONVERSATIONS.length} done
        </Text>
      </View>
      <Button
        label="Choose a conversation"
        tone="blue"
        variant="outline"
        onPress={() => router.navigate('/conversations')}
      />
    </GameCard>
  );
}

export function GamesScreen() {
  const missedCount = useAppData((data) => listMissedExerciseIds(data).length);
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea gradient="games">
        <GradientHeader gradient="games" style={styles.header}>
          <Text role="heading" variant="title" color="white">
            Games
          </Text>
          <Text color="white">Put your Turkish to use and earn XP</Text>
        </GradientHeader>
        <View style={styles.content}>
          <SpeedRoundCard />
          <ConversationsCard />
          <ListGroup>
            <ListRow
              icon="refresh"
              tone="red"
              title="Practise"
              subtitle={
                missedCount > 0
                  ? `${formatCount(missedCount, 'missed exercise')} to fix`
                  : 'Nothing to practise'
              }
              onPress={() => router.navigate('/practise')}
            />
          </ListGroup>
        </View>
      </GradientScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 60 },
  content: { gap: 12, marginTop: -40, paddingHorizontal: 16, paddingBottom: 16 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  progressBar: { flex: 1 },
});
