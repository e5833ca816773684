import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { fontFamilies } from '@/lib/fonts';
import { createThemedStyles } from '@/lib/theme';
import type { Word } from '@/modules/course/data/schema';

import { splitExample } from '../logic/splitExample';

/** In the order of `Word.forms`. */
const FORM_LABELS = ['Present', 'Aorist', 'Past', 'Future', 'Reported'];
/** The longest text that fits a 320 pt screen on one line at display size. */
const MAX_DISPLAY_LENGTH = 10;

/** The part of speech, with `children` as its controls. */
export function WordHeader({ word, children }: { word: Word; children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Pill label={word.pos} tone="violet" />
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

export function Headword({ text, language }: { text: string; language: 'tr' | 'en' }) {
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  // At large text sizes a single word shrinks, because it has no space to wrap at.
  const isSingleWord = !text.includes(' ');
  const isShort = text.length <= MAX_DISPLAY_LENGTH;
  return (
    <Text
      role="heading"
      variant={isShort ? 'display' : 'title'}
      style={isShort && !isCompact && styles.largeHeadword}
      numberOfLines={isSingleWord ? 1 : undefined}
      adjustsFontSizeToFit={isSingleWord}
      language={language}
      isCentered
    >
      {text}
    </Text>
  );
}

function Example({ word }: { word: Word }) {
  const styles = useStyles();
  const { before, match, after } = splitExample(word);
  return (
    <View style={styles.example}>
      <Text variant="large" language="tr">
        {before}
        <Text variant="large" color="green" language="tr" style={styles.match}>
          {match}
        </Text>
        {after}
      </Text>
      <Text color="secondary">{word.exEn}</Text>
    </View>
  );
}

function VerbForms({ forms }: { forms: string[] }) {
  const isCompact = useIsCompactScreen();
  const styles = useStyles();
  return (
    <View>
      {forms.map((form, index) => (
        <View
          key={form}
          style={[styles.form, isCompact && styles.compactForm, index > 0 && styles.dividedForm]}
        >
          <Text color="secondary">{FORM_LABELS[index]}</Text>
          <Text variant="strong" language="tr" style={styles.formText}>
            {form}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A word with its translation, example and verb forms. */
export function WordDetails({ word }: { word: Word }) {
  const styles = useStyles();
  const isCompact = useIsCompactScreen();
  return (
    <View style={[styles.body, !word.forms && styles.centeredBody]}>
      <View style={!isCompact && styles.paddedTitle}>
        <Headword text={word.tr} language="tr" />
        <Text variant="heading" color="secondary" isCentered style={styles.translation}>
          {word.en}
        </Text>
      </View>
      <Example word={word} />
      {word.forms && <VerbForms forms={word.forms} />}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controls: { flexDirection: 'row', gap: 8 },
  largeHeadword: { fontSize: 44, lineHeight: 56 },
  body: { flexGrow: 1, gap: 8 },
  centeredBody: { justifyContent: 'center' },
  paddedTitle: { paddingTop: 24, paddingBottom: 24 },
  translation: { fontFamily: fontFamilies.semiBold, fontSize: 22, lineHeight: 29 },
  example: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: 14,
    backgroundColor: theme.tones.green.tint,
  },
  match: { fontFamily: fontFamilies.black },
  form: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  compactForm: { minHeight: 31 },
  dividedForm: { borderTopWidth: 1, borderTopColor: theme.border },
  formText: { fontSize: 17 },
}));
