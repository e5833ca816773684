import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GradientPanel } from '@/components/GradientPanel';
import { Icon, type IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPercent } from '@/lib/format';
import { createThemedStyles, useTheme, type Tone } from '@/lib/theme';
import { useAppData } from '@/state/store';

import { PathRow } from './PathRow';
import type { LessonOutline, UnitOutline } from '../data/outline';
import { describeLessonLock, describeReviewLock } from '../logic/labels';
import {
  countDoneLessons,
  findReviewAccuracy,
  getLessonStatus,
  isReviewOpen,
  type CourseProgress,
} from '../logic/progress';

export interface LockNotice {
  title: string;
  message: string;
}

interface UnitCardProps {
  unit: UnitOutline;
  progress: CourseProgress;
  onLockedPress: (notice: LockNotice) => void;
}

function LessonRow({
  lesson,
  progress,
  onLockedPress,
}: Omit<UnitCardProps, 'unit'> & { lesson: LessonOutline }) {
  const status = getLessonStatus(progress, lesson.id);
  const row = {
    title: lesson.title,
    status,
    position: lesson.order === 1 ? 'first' : 'middle',
    onPress: () => router.navigate(`/lesson/${lesson.id}`),
  } as const;
  const accuracy = progress.get(lesson.id)?.bestAccuracy;
  if (accuracy === null) return <PathRow {...row} icon="play-skip-forward" subtitle="Tested out" />;
  if (accuracy !== undefined)
    return <PathRow {...row} icon="checkmark" subtitle={`Done · ${formatPercent(accuracy)}`} />;
  if (status === 'available')
    return (
      <PathRow
        {...row}
        icon="play"
        subtitle={lesson.sample}
        subtitleLanguage="tr"
        actionLabel="Start"
      />
    );
  return (
    <PathRow
      {...row}
      icon="lock-closed"
      subtitle={lesson.sample}
      subtitleLanguage="tr"
      onPress={() => onLockedPress({ title: lesson.title, message: describeLessonLock(lesson) })}
    />
  );
}

function ReviewRow({ unit, progress, onLockedPress }: UnitCardProps) {
  const accuracy = useAppData((data) => findReviewAccuracy(data, unit.id));
  const row = {
    title: 'Unit review',
    icon: 'trophy',
    position: 'last',
    onPress: () => router.navigate(`/review/${unit.id}`),
  } as const;
  if (!isReviewOpen(progress, unit)) {
    return (
      <PathRow
        {...row}
        status="locked"
        subtitle="Opens after the last lesson"
        onPress={() =>
          onLockedPress({ title: `${unit.title} review`, message: describeReviewLock(unit) })
        }
      />
    );
  }
  if (accuracy === undefined)
    return <PathRow {...row} status="available" subtitle="Your mistakes come first" />;
  return <PathRow {...row} status="done" subtitle={`Done · ${formatPercent(accuracy)}`} />;
}

interface ReadingLinkProps {
  label: string;
  unit: UnitOutline;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function ReadingLink({ label, unit, icon, tone, onPress }: ReadingLinkProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Touchable
      accessibilityLabel={`${label}, unit ${unit.id}`}
      onPress={onPress}
      style={[styles.link, { backgroundColor }]}
    >
      <Icon name={icon} size={17} color={tone} />
      <Text variant="strong" color={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

function UnitHeader({ unit, progress }: Omit<UnitCardProps, 'onLockedPress'>) {
  const styles = useStyles();
  const isLocked = unit.lessons.every(
    (lesson) => getLessonStatus(progress, lesson.id) === 'locked'
  );
  const titles = (
    <View style={styles.titles}>
      <Text variant="label" color={isLocked ? 'primary' : 'white'}>
        Unit {unit.id} · {unit.topic}
      </Text>
      <Text role="heading" variant="heading" color={isLocked ? 'primary' : 'white'}>
        {unit.title}
      </Text>
    </View>
  );
  if (isLocked) {
    return (
      <View style={[styles.header, styles.lockedHeader]}>
        {titles}
        <Icon name={unit.icon as IconName} size={26} color="secondary" />
      </View>
    );
  }
  return (
    <GradientPanel gradient={unit.level} style={styles.header}>
      {titles}
      <Pill
        tone="translucent"
        label={`${countDoneLessons(progress, unit)} of ${unit.lessons.length}`}
      />
    </GradientPanel>
  );
}

export function UnitCard({ unit, progress, onLockedPress }: UnitCardProps) {
  const styles = useStyles();
  return (
    <Card testID={`unit-${unit.id}`} style={styles.card}>
      <UnitHeader unit={unit} progress={progress} />
      <View style={styles.body}>
        {unit.lessons.map((lesson) => (
          <LessonRow
            key={lesson.order}
            lesson={lesson}
            progress={progress}
            onLockedPress={onLockedPress}
          />
        ))}
        <ReviewRow unit={unit} progress={progress} onLockedPress={onLockedPress} />
        <View style={styles.links}>
          <ReadingLink
            label="Grammar"
            unit={unit}
            icon="book"
            tone="blue"
            onPress={() => router.navigate(`/guide/${unit.id}`)}
          />
          <ReadingLink
            label="Interlude"
            unit={unit}
            icon="cafe"
            tone="amber"
            onPress={() => router.navigate(`/interlude/${unit.id}`)}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  lockedHeader: { backgroundColor: theme.border },
  titles: { flex: 1 },
  body: { padding: 14, paddingTop: 6 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 8 },
  link: {
    flexGrow: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: 12,
  },
}));
