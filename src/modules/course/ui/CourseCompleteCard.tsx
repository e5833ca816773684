import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { CelebrationStar } from '@/components/CelebrationStar';
import { GradientPanel } from '@/components/GradientPanel';
import { Text } from '@/components/Text';

import { LESSONS } from '../data/outline';

const STAR_SIZE = 72;

export function CourseCompleteCard({ children }: { children?: ReactNode }) {
  return (
    <GradientPanel gradient="test" style={styles.card}>
      <View style={styles.star}>
        <AfterFirstFrame render={() => <CelebrationStar icon="trophy" size={STAR_SIZE} />} />
      </View>
      <Text role="heading" variant="title" color="white" isCentered>
        Course complete
      </Text>
      <Text color="white" isCentered>
        <Text variant="strong" color="gold" language="tr">
          Tebrikler!
        </Text>{' '}
        All {LESSONS.length} lessons are done, from A1 to C2. Reviews and cards will keep them
        fresh.
      </Text>
      {children}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  star: { height: STAR_SIZE },
  card: { gap: 8, padding: 16, paddingTop: 28, borderRadius: 16 },
});
