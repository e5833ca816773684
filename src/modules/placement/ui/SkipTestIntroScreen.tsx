import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { ListGroup, ListRow } from '@/components/ListRow';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { formatCount } from '@/lib/format';
import { LEVELS } from '@/modules/course/data/levels';
import { getCourseProgress, isLevelFinished } from '@/modules/course/logic/progress';
import { LevelStar } from '@/modules/course/ui/LevelStar';
import { updateAppData, useAppData } from '@/state/store';

import { InterruptedAttemptRow } from './InterruptedAttemptRow';
import { NothingToSkipScreen } from './NothingToSkipScreen';
import { TestScreen } from './TestScreen';
import { CAN_DO_STATEMENTS } from '../data/canDoStatements';
import { findUnfinishedAttempt } from '../logic/attempts';
import { listUnfinishedEarlierLevels } from '../logic/drawSkipTest';
import { describeLevelRange } from '../logic/resultText';
import { EARLIER_LEVEL_QUESTION_COUNT, PASS_SCORE, TEST_LENGTH } from '../logic/rules';
import { startSkipTest } from '../logic/startAttempt';
import { listSkippableLessons } from '../logic/unlockLessons';

/** Says what a level's skip test asks and what a pass does. */
export function SkipTestIntroScreen() {
  const params = useLocalSearchParams<{ level: string }>();
  const progress = useAppData(getCourseProgress);
  const attempt = useAppData(findUnfinishedAttempt);
  const isCompact = useIsCompactScreen();
  const level = LEVELS.find((candidate) => candidate === params.level);
  if (!level) return <NotFoundScreen />;
  if (isLevelFinished(progress, level))
    return <NothingToSkipScreen title={`You have finished ${level}`} />;

  const [firstEarlierLevel] = listUnfinishedEarlierLevels(progress, level);
  const lessonCount = listSkippableLessons(progress, level).length;
  const isInterrupted = attempt?.kind === 'test' && attempt.level === level;
  const openTest = () => {
    if (!isInterrupted) updateAppData((data) => startSkipTest(data, level, Math.random));
    router.dismissTo('/placement/attempt');
  };

  return (
    <TestScreen>
      <TopBar action="close" />
      <ScrollArea contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          <LevelStar level={level} size={isCompact ? 56 : 112} />
          <Text role="heading" variant="title" isCentered>
            {level} skip test
          </Text>
          <Text color="secondary" isCentered>
            “{CAN_DO_STATEMENTS[level]}”
          </Text>
        </View>
        {attempt && !isInterrupted && <InterruptedAttemptRow attempt={attempt} />}
        <ListGroup>
          <ListRow
            icon="create"
            tone="blue"
            title={`${TEST_LENGTH} questions, no timer`}
            subtitle={
              firstEarlierLevel
                ? `${TEST_LENGTH - EARLIER_LEVEL_QUESTION_COUNT} from ${level} and ${EARLIER_LEVEL_QUESTION_COUNT} from before it. You type, build and choose.`
                : `All from ${level}. You type, build and choose.`
            }
          />
          <ListRow
            icon="lock-open"
            tone="green"
            title={`${PASS_SCORE} right is a pass`}
            subtitle={`It marks ${formatCount(lessonCount, 'lesson')} in ${describeLevelRange(level, firstEarlierLevel)} done. You can still play them.`}
          />
          <ListRow
            icon="text"
            tone="violet"
            title="Spelling counts"
            subtitle="The letter bar has ç, ğ, ı, İ, ö, ş and ü."
          />
          <ListRow
            icon="shield-checkmark"
            tone="amber"
            title="Nothing to lose"
            subtitle="A fail changes nothing. Every answer is explained at the end."
          />
        </ListGroup>
      </ScrollArea>
      <Footer>
        <Button
          label={isInterrupted ? 'Resume the test' : 'Start the test'}
          tone="blue"
          onPress={openTest}
          hasTapGuard
        />
      </Footer>
    </TestScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 20, paddingBottom: 20 },
  summary: { alignItems: 'center', gap: 6 },
});
