import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { StarRow } from '@/components/StarRow';
import { Text } from '@/components/Text';
import { levelColors, solidColors } from '@/lib/theme';
import { getLesson, getUnit, type LessonOutline } from '@/modules/course/data/outline';
import { describeLessonPosition } from '@/modules/course/logic/labels';
import { findNextLesson, getCourseProgress } from '@/modules/course/logic/progress';
import { CourseCompleteCard } from '@/modules/course/ui/CourseCompleteCard';
import type { RunTarget } from '@/modules/lesson/data/schema';
import { findLatestRun } from '@/modules/lesson/logic/runs';
import {
  findUnfinishedAttempt,
  getAttemptTitle,
  getQuestionCount,
} from '@/modules/placement/logic/attempts';
import type { AppData } from '@/state/schema';
import { useAppData } from '@/state/store';

interface NextStep {
  icon: IconName;
  fill: string;
  caption: string;
  title: string;
  actionLabel: string;
  href: Href;
}

function createLessonStep(lesson: LessonOutline, actionLabel: string): NextStep {
  const unit = getUnit(lesson.unitId);
  return {
    icon: unit.icon as IconName,
    fill: levelColors[unit.level],
    caption: describeLessonPosition(lesson),
    title: lesson.title,
    actionLabel,
    href: `/lesson/${lesson.id}`,
  };
}

function createResumeStep(target: RunTarget): NextStep {
  if (target.kind === 'lesson')
    return createLessonStep(getLesson(target.lessonId), 'Resume lesson');
  const step = {
    fill: solidColors.amber.fill,
    caption: 'Pick up where you left off',
    actionLabel: 'Resume',
  };
  return target.kind === 'review'
    ? {
        ...step,
        icon: 'trophy',
        title: `${getUnit(target.unitId).title} review`,
        href: `/review/${target.unitId}`,
      }
    : { ...step, icon: 'refresh', title: 'Practise', href: '/practise' };
}

/** An interrupted test or run comes before the next lesson. Undefined means the course is complete. */
function findNextStep(data: AppData): NextStep | undefined {
  const attempt = findUnfinishedAttempt(data);
  if (attempt) {
    return {
      icon: 'compass',
      fill: solidColors.blue.fill,
      caption: `Question ${attempt.answers.length + 1} of ${getQuestionCount(attempt)}`,
      title: getAttemptTitle(attempt),
      actionLabel: 'Resume test',
      href: '/placement/attempt',
    };
  }
  const run = findLatestRun(data);
  if (run) return createResumeStep(run.target);
  const lesson = findNextLesson(getCourseProgress(data));
  return lesson && createLessonStep(lesson, 'Start lesson');
}

export function NextStepCard() {
  const step = useAppData(useShallow(findNextStep));
  if (!step) {
    return (
      <CourseCompleteCard>
        <Button label="Revisit a unit" onPress={() => router.navigate('/course')} />
      </CourseCompleteCard>
    );
  }
  return (
    <Card style={styles.card}>
      <StarRow icon={step.icon} fill={step.fill}>
        <Text variant="label" color="secondary">
          {step.caption}
        </Text>
        <Text role="heading" variant="heading">
          {step.title}
        </Text>
      </StarRow>
      <Button label={step.actionLabel} onPress={() => router.navigate(step.href)} hasTapGuard />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
