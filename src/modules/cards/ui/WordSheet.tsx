import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/lib/theme';
import type { Word } from '@/modules/course/data/schema';
import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { StateTag } from './StateTag';
import { WordDetails, WordHeader } from './WordDetails';
import { DIRECTIONS, getCard } from '../logic/cards';
import { describeSchedule, DIRECTION_LABELS } from '../logic/labels';

/** A word's details, with the state of both of its cards. */
export function WordSheet({ word, onClose }: { word: Word; onClose: () => void }) {
  const styles = useStyles();
  const today = useToday();
  const cards = useAppData((data) => data.cards);
  return (
    <BottomSheet accessibilityLabel={word.tr} onClose={onClose}>
      <View>
        <WordHeader word={word}>
          <SpeakButton text={word.tr} />
          <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
        </WordHeader>
        <WordDetails word={word} />
      </View>
      <View style={styles.cards}>
        {DIRECTIONS.map((direction) => {
          const card = getCard(cards, { wordId: word.id, direction });
          return (
            <View key={direction} style={styles.row}>
              <View style={styles.text}>
                <Text variant="label">{DIRECTION_LABELS[direction]}</Text>
                <Text variant="secondary" color="secondary">
                  {describeSchedule(card, today)}
                </Text>
              </View>
              <StateTag state={card.state} />
            </View>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((theme) => ({
  cards: { gap: 10, padding: 14, borderRadius: 14, backgroundColor: theme.page },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
