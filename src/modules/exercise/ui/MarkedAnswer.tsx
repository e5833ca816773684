import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { createThemedStyles } from '@/lib/theme';
import type { MarkedSegment } from '@/modules/grading/logic/types';

export function joinSegments(segments: MarkedSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}

/** The right answer, with the letters that the learner got wrong highlighted and underlined. */
export function MarkedAnswer({ segments, ...props }: TextProps & { segments: MarkedSegment[] }) {
  const styles = useStyles();
  return (
    <Text variant="heading" {...props}>
      {segments.map(({ text, isMarked }, index) => (
        <NativeText key={index} style={isMarked && styles.marked}>
          {text}
        </NativeText>
      ))}
    </Text>
  );
}

const useStyles = createThemedStyles((theme) => ({
  marked: {
    color: theme.tones.red.text,
    backgroundColor: theme.tones.red.badge,
    textDecorationLine: 'underline',
  },
}));
