import { StyleSheet } from 'react-native';

import { GradientHeader } from '@/components/GradientPanel';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { formatPercent } from '@/lib/format';
import { fixedColors } from '@/lib/theme';
import { findCurrentLevel, type CourseProgress } from '@/modules/course/logic/progress';
import { LevelLadder } from '@/modules/course/ui/LevelLadder';

import type { Attempt } from '../data/schema';
import { getQuestionCount } from '../logic/attempts';
import { findOffer, getScore, getVerdict } from '../logic/outcome';
import { describeResult } from '../logic/resultText';

const VERDICT_COLORS = {
  pass: fixedColors.emerald,
  nearMiss: fixedColors.gold,
  fail: fixedColors.sky,
};

export function ResultHeader({
  attempt,
  progress,
}: {
  attempt: Attempt;
  progress: CourseProgress;
}) {
  const isCompact = useIsCompactScreen();
  const { title, subtitle } = describeResult(attempt, progress);
  const score = getScore(attempt);
  const count = attempt.answers.length;
  const offer = findOffer(attempt, progress);
  // A percentage of a short or stopped attempt would read as a grade.
  const isPercentShown = attempt.kind === 'test' && count === getQuestionCount(attempt);
  useAnnouncement(`${score} of ${count}. ${title}. ${subtitle}`);
  return (
    <GradientHeader gradient="test" style={[styles.header, !isCompact && styles.spaciousHeader]}>
      <ProgressRing
        progress={score / count}
        size={isCompact ? 104 : 132}
        color={attempt.kind === 'test' ? VERDICT_COLORS[getVerdict(attempt)] : fixedColors.sky}
        accessibilityLabel={`${score} of ${count} right`}
      >
        <Text variant={isCompact ? 'heading' : 'title'} color="white" allowFontScaling={false}>
          {isPercentShown ? formatPercent(score / count) : score}
        </Text>
        <Text variant="caption" color="white" allowFontScaling={false}>
          {isPercentShown ? `${score} of ${count}` : `of ${count} right`}
        </Text>
      </ProgressRing>
      <Text role="heading" variant="title" color="white" isCentered>
        {title}
      </Text>
      <Text color="white" isCentered style={styles.subtitle}>
        {subtitle}
      </Text>
      <LevelLadder
        progress={progress}
        highlightedLevel={
          offer && offer.kind !== 'probe' ? offer.level : findCurrentLevel(progress)
        }
      />
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 6 },
  spaciousHeader: { paddingTop: 32, paddingBottom: 24 },
  subtitle: { marginBottom: 8 },
});
