import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatCount, formatNumber } from '@/lib/format';
import { createThemedStyles } from '@/lib/theme';
import type { Word } from '@/modules/course/data/schema';
import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { SearchField } from './SearchField';
import { WordRow } from './WordRow';
import { WordSheet } from './WordSheet';
import { loadWords } from '../data/words';
import { groupCardsByWord, listActiveCards } from '../logic/cards';
import { STATE_LABELS } from '../logic/labels';
import { filterWords, getSearchIndex, searchWords, type WordFilter } from '../logic/search';

/** About two rows beyond the viewport, in points. Each extra row delays the first frame. */
const DRAW_DISTANCE = 130;
const FILTER_LABELS: Record<WordFilter, string> = { all: 'All', due: 'Due', ...STATE_LABELS };
const FILTERS = Object.keys(FILTER_LABELS) as WordFilter[];
const EMPTY_FILTER_MESSAGES: Record<Exclude<WordFilter, 'all'>, string> = {
  due: 'No card is waiting for a review today.',
  new: 'You have met every word.',
  learning: 'A word is here from its first grade until you recall it twice in a row.',
  review: 'A word moves here once you recall it twice in a row.',
};

interface NoResultsProps {
  filter: WordFilter;
  /** The number of words that match the query under no filter. */
  matchCount: number;
  isSearching: boolean;
  onClearFilter: () => void;
}

function NoResults({ filter, matchCount, isSearching, onClearFilter }: NoResultsProps) {
  if (filter === 'all' || matchCount === 0) {
    return (
      <EmptyState
        icon="search"
        tone="blue"
        title="No words found"
        message="Try a shorter spelling, or the word without its endings."
      />
    );
  }
  return (
    <EmptyState
      icon="funnel"
      tone="blue"
      title="No words here"
      message={
        isSearching
          ? `Nothing under ${FILTER_LABELS[filter]} matches your search.`
          : EMPTY_FILTER_MESSAGES[filter]
      }
    >
      <Button
        variant="link"
        label={
          isSearching
            ? `Show ${formatCount(matchCount, 'other match', 'other matches')}`
            : 'Show all words'
        }
        onPress={onClearFilter}
      />
    </EmptyState>
  );
}

export function WordListScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const cards = useAppData(listActiveCards);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<WordFilter>('all');
  const [selectedWord, setSelectedWord] = useState<Word>();
  const listRef = useRef<FlashListRef<Word>>(null);

  const matches = useMemo(() => searchWords(loadWords(), query), [query]);
  const words = useMemo(
    () => filterWords(matches, cards, filter, today),
    [matches, cards, filter, today]
  );
  const isSearching = query.trim() !== '';
  useAnnouncement(isSearching || filter !== 'all' ? formatCount(words.length, 'word') : undefined);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const openWord = useCallback((word: Word) => {
    Keyboard.dismiss();
    setSelectedWord(word);
  }, []);
  const cardsByWord = groupCardsByWord(cards);

  return (
    <Screen>
      <TopBar
        title="Word list"
        trailing={
          <Text
            variant="secondary"
            color="secondary"
            accessibilityLabel={formatCount(words.length, 'word')}
          >
            {formatNumber(words.length)}
          </Text>
        }
      />
      <SearchField
        query={query}
        onChangeQuery={setQuery}
        // Builds the index while the keyboard opens, so that neither the screen nor a keystroke waits for it.
        onFocus={() => getSearchIndex(loadWords())}
      />
      <View role="radiogroup" accessibilityLabel="Card state" style={styles.filters}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {FILTERS.map((option) => (
            <FilterChip
              key={option}
              label={FILTER_LABELS[option]}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      </View>
      {words.length === 0 ? (
        <NoResults
          filter={filter}
          matchCount={matches.length}
          isSearching={isSearching}
          onClearFilter={() => setFilter('all')}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={words}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(word) => String(word.id)}
          renderItem={({ item }) => (
            <WordRow word={item} cards={cardsByWord.get(item.id) ?? []} onPress={openWord} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      )}
      {selectedWord && <WordSheet word={selectedWord} onClose={() => setSelectedWord(undefined)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  filters: { borderBottomWidth: 1, borderBottomColor: theme.border },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: 16, paddingVertical: 10 },
  chip: { flexGrow: 1, paddingHorizontal: 11, borderWidth: 1, borderColor: theme.border },
}));
