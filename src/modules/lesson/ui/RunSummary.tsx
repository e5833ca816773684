import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { ListGroup, ListRow } from '@/components/ListRow';
import { createXpStat, type StatTileProps } from '@/components/StatTile';
import { SummaryScreen } from '@/components/SummaryScreen';
import { formatCount, formatDuration, formatPercent } from '@/lib/format';
import { navigateBack } from '@/lib/navigation';
import { getLesson, getUnit, LESSONS } from '@/modules/course/data/outline';
import { findNextLesson, getCourseProgress } from '@/modules/course/logic/progress';
import { DailyGoalCard } from '@/modules/motivation/ui/DailyGoalCard';
import { useAppData } from '@/state/store';

import type { Run } from '../data/schema';
import { listMissedExerciseIds } from '../logic/missedItems';
import { getAccuracy, isPassed, PASS_ACCURACY } from '../logic/score';

interface RunSummaryProps {
  run: Run;
  onRestart: () => void;
}

function listStats(run: Run): StatTileProps[] {
  return [
    createXpStat(run.xp),
    {
      icon: 'locate',
      tone: 'green',
      label: 'Accuracy',
      value: getAccuracy(run),
      formatValue: formatPercent,
    },
    {
      icon: 'time',
      tone: 'blue',
      label: 'Time',
      value: run.elapsedMs,
      formatValue: formatDuration,
    },
  ];
}

function openCourseMap(): void {
  router.dismissTo('/course');
}

/** What comes after the lesson. A replay of an earlier lesson unlocks nothing. */
function UnlockedContent({ lessonId }: { lessonId: number }) {
  const nextLesson = useAppData((data) => findNextLesson(getCourseProgress(data)));
  const lesson = getLesson(lessonId);
  const unit = getUnit(lesson.unitId);
  if ((nextLesson?.id ?? LESSONS.length + 1) !== lessonId + 1) return null;
  return (
    <ListGroup>
      {nextLesson && (
        <ListRow
          icon="lock-open"
          tone="green"
          title={nextLesson.title}
          subtitle="Next lesson unlocked"
          onPress={() => router.replace(`/lesson/${nextLesson.id}`)}
        />
      )}
      {lesson.order === unit.lessons.length && (
        <ListRow
          icon="trophy"
          tone="amber"
          title={`${unit.title} review`}
          subtitle="Unit review unlocked"
          onPress={() => router.replace(`/review/${unit.id}`)}
        />
      )}
    </ListGroup>
  );
}

function PractiseSummary({ run, onRestart }: RunSummaryProps) {
  const remainingCount = useAppData((data) => listMissedExerciseIds(data).length);
  const fixedCount = run.results.filter((result) => result.isCorrect).length;
  return (
    <SummaryScreen
      icon={fixedCount > 0 ? 'checkmark' : 'headset'}
      isMuted={fixedCount === 0}
      title={fixedCount > 0 ? 'Eline sağlık!' : 'Görüşürüz!'}
      subtitle={
        fixedCount > 0
          ? `Good work. ${formatCount(fixedCount, 'mistake')} fixed.`
          : 'See you. The listening will wait.'
      }
      stats={listStats(run)}
      actions={
        <>
          <Button label="Continue" onPress={navigateBack} hasTapGuard />
          {remainingCount > 0 && (
            <Button
              label={`Practise ${remainingCount} more`}
              variant="outline"
              onPress={onRestart}
              hasTapGuard
            />
          )}
        </>
      }
    >
      <DailyGoalCard />
    </SummaryScreen>
  );
}

function FailedSummary({ run, unitId, onRestart }: RunSummaryProps & { unitId: number }) {
  return (
    <SummaryScreen
      gradient="test"
      icon="refresh"
      isMuted
      title="Bir daha!"
      subtitle={`Once more. You need ${formatPercent(PASS_ACCURACY)} to pass.`}
      stats={listStats(run)}
      actions={
        <>
          <Button label="Try again" onPress={onRestart} hasTapGuard />
          <Button
            label="Back to the course"
            variant="outline"
            onPress={openCourseMap}
            hasTapGuard
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          icon="book"
          tone="blue"
          title={getUnit(unitId).topic}
          subtitle="Read the guide first"
          onPress={() => router.navigate(`/guide/${unitId}`)}
        />
        <ListRow
          icon="refresh"
          tone="red"
          title="Practise"
          subtitle="Fix your mistakes, one by one"
          onPress={() => router.replace('/practise')}
        />
      </ListGroup>
    </SummaryScreen>
  );
}

export function RunSummary({ run, onRestart }: RunSummaryProps) {
  const { target } = run;
  if (target.kind === 'practise') return <PractiseSummary run={run} onRestart={onRestart} />;
  if (!isPassed(run)) {
    const unitId = target.kind === 'lesson' ? getLesson(target.lessonId).unitId : target.unitId;
    return <FailedSummary run={run} unitId={unitId} onRestart={onRestart} />;
  }

  const mistakeCount = run.results.filter((result) => !result.isCorrect).length;
  const completion = target.kind === 'lesson' ? 'Lesson complete.' : 'Review complete.';
  return (
    <SummaryScreen
      icon={target.kind === 'lesson' ? 'checkmark' : 'trophy'}
      title={mistakeCount === 0 ? 'Mükemmel!' : 'Aferin!'}
      subtitle={`${mistakeCount === 0 ? 'Perfect.' : 'Well done.'} ${completion}`}
      stats={listStats(run)}
      actions={
        <>
          <Button label="Continue" onPress={openCourseMap} hasTapGuard />
          {mistakeCount > 0 && (
            <Button
              label={`Practise ${formatCount(mistakeCount, 'mistake')}`}
              variant="outline"
              onPress={() => router.replace('/practise')}
              hasTapGuard
            />
          )}
        </>
      }
    >
      <DailyGoalCard />
      {target.kind === 'lesson' && <UnlockedContent lessonId={target.lessonId} />}
    </SummaryScreen>
  );
}
