import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconBadge } from '@/components/IconBadge';
import { OptionButton } from '@/components/OptionButton';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { LEVEL_NAMES, LEVELS, type Level } from '@/modules/course/data/levels';
import { getCourseProgress, isLevelFinished } from '@/modules/course/logic/progress';
import { LevelStar } from '@/modules/course/ui/LevelStar';
import { updateAppData, useAppData } from '@/state/store';

import { InterruptedAttemptRow } from './InterruptedAttemptRow';
import { NothingToSkipScreen } from './NothingToSkipScreen';
import { TestScreen } from './TestScreen';
import { CAN_DO_STATEMENTS } from '../data/canDoStatements';
import { findUnfinishedAttempt } from '../logic/attempts';
import { FINDER_LENGTH } from '../logic/rules';
import { startFinder } from '../logic/startAttempt';

/** The learner picks a level from can-do statements, or lets the finder pick one. */
export function PlacementScreen() {
  const progress = useAppData(getCourseProgress);
  const attempt = useAppData(findUnfinishedAttempt);
  const [choice, setChoice] = useState<Level | 'finder'>('finder');
  const openLevels = LEVELS.filter((level) => !isLevelFinished(progress, level));
  if (openLevels.length === 0) return <NothingToSkipScreen title="You have finished the course" />;

  function continueWithChoice(): void {
    if (choice !== 'finder') return router.navigate(`/placement/${choice}`);
    updateAppData((data) => startFinder(data, Math.random));
    router.navigate('/placement/attempt');
  }

  return (
    <TestScreen>
      <TopBar action="close" title="Placement test" />
      <ScrollArea contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          How much Turkish do you know?
        </Text>
        {attempt && <InterruptedAttemptRow attempt={attempt} />}
        <View role="radiogroup" accessibilityLabel="Your level" style={styles.options}>
          <OptionButton
            label="Find my level"
            description={`Not sure? ${FINDER_LENGTH} quick questions will tell.`}
            leading={<IconBadge icon="compass" tone="amber" size={44} />}
            isSelected={choice === 'finder'}
            onPress={() => setChoice('finder')}
          />
          <Text variant="secondary" color="secondary" style={styles.divider}>
            Or pick the highest that is true of you
          </Text>
          {openLevels.map((level) => (
            <OptionButton
              key={level}
              label={`${level} · ${LEVEL_NAMES[level]}`}
              description={CAN_DO_STATEMENTS[level]}
              leading={<LevelStar level={level} size={44} />}
              isSelected={choice === level}
              onPress={() => setChoice(level)}
            />
          ))}
        </View>
      </ScrollArea>
      <Footer>
        <Button label="Continue" tone="blue" onPress={continueWithChoice} hasTapGuard />
      </Footer>
    </TestScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: 20, paddingTop: 8 },
  options: { gap: 10 },
  divider: { marginTop: 8 },
});
