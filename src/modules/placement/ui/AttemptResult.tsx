import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Icon } from '@/components/Icon';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/format';
import { getUnit } from '@/modules/course/data/outline';
import {
  findCurrentLevel,
  getCourseProgress,
  type CourseProgress,
} from '@/modules/course/logic/progress';
import { updateAppData, useAppData } from '@/state/store';

import { LevelScoreList } from './LevelScoreList';
import { ResultHeader } from './ResultHeader';
import type { Attempt } from '../data/schema';
import {
  findOffer,
  getVerdict,
  listMissedQuestionIds,
  listWeakUnits,
  type Offer,
} from '../logic/outcome';
import { getOfferLabel } from '../logic/resultText';
import { startProbe, startSkipTest } from '../logic/startAttempt';

function acceptOffer({ kind, level }: Offer): void {
  if (kind === 'probe') updateAppData((data) => startProbe(data, level, Math.random));
  else if (kind === 'retest') updateAppData((data) => startSkipTest(data, level, Math.random));
  else router.navigate(`/placement/${level}`);
}

/** The offer leads, except after a pass, where starting the new level does. */
function ResultActions({ attempt, progress }: { attempt: Attempt; progress: CourseProgress }) {
  const offer = findOffer(attempt, progress);
  const level = findCurrentLevel(progress);
  const isOfferFirst = offer !== undefined && offer.kind !== 'probe';
  const startLabel = level ? `Start ${level}` : 'See the course';
  const courseButton = (
    <Button
      label={isOfferFirst ? 'Not now' : startLabel}
      variant={isOfferFirst ? 'outline' : 'solid'}
      onPress={() => router.dismissTo('/course')}
      hasTapGuard
    />
  );
  return (
    <Footer>
      {!isOfferFirst && courseButton}
      {offer && (
        <Button
          label={getOfferLabel(offer)}
          variant={isOfferFirst ? 'solid' : 'outline'}
          onPress={() => acceptOffer(offer)}
          hasTapGuard
        />
      )}
      {isOfferFirst && courseButton}
    </Footer>
  );
}

function WeakUnitList({ attempt }: { attempt: Attempt }) {
  return (
    <ListGroup>
      {listWeakUnits(attempt).map(({ unitId, missedCount, askedCount }) => (
        <ListRow
          key={unitId}
          icon="book"
          tone="blue"
          title={getUnit(unitId).topic}
          subtitle={`Unit ${unitId} · missed ${missedCount} of ${askedCount}`}
          onPress={() => router.navigate(`/guide/${unitId}`)}
        />
      ))}
    </ListGroup>
  );
}

export function AttemptResult({ attempt }: { attempt: Attempt }) {
  const progress = useAppData(getCourseProgress);
  const missedCount = listMissedQuestionIds(attempt).length;
  // The finder asks above the learner's level on purpose, so its misses show no weakness.
  const hasWeakUnits = attempt.kind !== 'finder' && missedCount > 0;
  const weakUnitsTitle =
    attempt.kind === 'probe' ? `Ahead in ${attempt.level}` : 'Worth another look';
  const isPass = attempt.kind === 'test' && getVerdict(attempt) === 'pass';
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea gradient="test">
        <ResultHeader attempt={attempt} progress={progress} />
        <View style={styles.content}>
          <View style={styles.headingRow}>
            <Text role="heading" variant="heading">
              {hasWeakUnits ? weakUnitsTitle : 'How you did'}
            </Text>
            <Button
              label="All answers"
              variant="link"
              tone="blue"
              onPress={() => router.navigate('/placement/answers')}
            />
          </View>
          {hasWeakUnits ? <WeakUnitList attempt={attempt} /> : <LevelScoreList attempt={attempt} />}
          {isPass && missedCount > 0 && (
            <View style={styles.note}>
              <Icon name="refresh" size={18} color="secondary" />
              <Text variant="secondary" color="secondary" style={styles.noteText}>
                {formatCount(missedCount, 'missed question is', 'missed questions are')} waiting in
                Practise.
              </Text>
            </View>
          )}
        </View>
      </GradientScrollArea>
      <ResultActions attempt={attempt} progress={progress} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, padding: 16 },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -8,
  },
  note: { flexDirection: 'row', gap: 8, marginTop: 4 },
  noteText: { flex: 1 },
});
