import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/lib/theme';
import type { Word } from '@/modules/course/data/schema';

import { StateTag } from './StateTag';
import type { CardState, Direction } from '../logic/cards';
import { DIRECTION_LABELS, STATE_LABELS } from '../logic/labels';

const DIRECTION_PREFIXES: Record<Direction, string> = { trEn: 'TR', enTr: 'EN' };

interface WordRowProps {
  word: Word;
  /** The word's cards in the directions being studied. */
  cards: CardState[];
  onPress: (word: Word) => void;
}

export const WordRow = memo(function WordRow({ word, cards, onPress }: WordRowProps) {
  const styles = useStyles();
  const hasMixedStates = cards.some((card) => card.state !== cards[0]?.state);
  const shownCards = hasMixedStates ? cards : cards.slice(0, 1);
  const stateLabels = shownCards.map(({ state, direction }) =>
    hasMixedStates ? `${DIRECTION_LABELS[direction]}: ${STATE_LABELS[state]}` : STATE_LABELS[state]
  );
  return (
    <Touchable
      accessibilityLabel={[word.tr, word.en, ...stateLabels].join(', ')}
      onPress={() => onPress(word)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="strong" language="tr" style={styles.turkish}>
          {word.tr}
        </Text>
        <Text variant="secondary" color="secondary">
          {word.en}
        </Text>
      </View>
      <View style={styles.tags}>
        {shownCards.map(({ state, direction }) => (
          <StateTag
            key={direction}
            state={state}
            prefix={hasMixedStates ? DIRECTION_PREFIXES[direction] : undefined}
          />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((theme) => ({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
    backgroundColor: theme.card,
  },
  text: { flex: 1 },
  turkish: { fontSize: 18, lineHeight: 24 },
  tags: { alignItems: 'flex-end', gap: 3 },
}));
