import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { SpeakButton } from '@/components/SpeakButton';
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

/** The part of speech, and the pronunciation unless `isSpoken` is false. */
export function WordHeader({ word, isSpoken = true }: { word: Word; isSpoken?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Pill label={word.pos} tone="violet" />
      {isSpoken && <SpeakButton text={word.tr} />}
    </View>
  );
}

export function Headword({ text, language }: { text: string; language: 'tr' | 'en' }) {
  return (
    <Text
      role="heading"
      variant={text.length <= MAX_DISPLAY_LENGTH ? 'display' : 'title'}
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
  const styles = useStyles();
  return (
    <View>
      {forms.map((form, index) => (
        <View key={form} style={[styles.form, index > 0 && styles.dividedForm]}>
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
    <>
      <WordHeader word={word} />
      <View style={[styles.body, !word.forms && styles.centeredBody]}>
        <View style={!isCompact && styles.roomyTitle}>
          <Headword text={word.tr} language="tr" />
          <Text variant="heading" color="secondary" isCentered style={styles.translation}>
            {word.en}
          </Text>
        </View>
        <Example word={word} />
        {word.forms && <VerbForms forms={word.forms} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  body: { flexGrow: 1, gap: 12 },
  centeredBody: { justifyContent: 'center' },
  roomyTitle: { paddingTop: 24, paddingBottom: 20 },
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
  dividedForm: { borderTopWidth: 1, borderTopColor: theme.border },
  formText: { fontSize: 17 },
}));
