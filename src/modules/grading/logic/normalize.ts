import type { Language } from '@/modules/course/data/schema';

const APOSTROPHES = /[`\u00B4\u02B9\u02BB\u02BC\u2018\u2019\u201B\u2032\uFF07]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0F/g;
/** Text of only these characters skips Unicode normalization, which dominates grading time. */
const ASCII_TEXT = /^[ -~]*$/;
const UNIFIED_TEXT = /^[ -_a-~çğıöşüÇĞİÖŞÜ]*$/;
const COMBINING_MARKS = /[\u0300-\u036F]/g;

/** Other encodings of Turkish letters and of the hyphen that survive NFKC, in lower case. */
const HOMOGLYPHS: Record<string, string> = {
  'i\u0307': 'i',
  'ı\u0307': 'i',
  '\u0219': 'ş',
  '\u01E7': 'ğ',
  '\u2010': '-',
};
const HOMOGLYPH_PATTERN = new RegExp(Object.keys(HOMOGLYPHS).join('|'), 'g');

const WORD_CHARACTERS = `[^\\s.,!?;:…"“”„«»‹›()[\\]–—'‘’-]+`;

/** Matches each word. Apostrophes and hyphens belong to a word only between its characters. */
export const WORD_PATTERN = new RegExp(`${WORD_CHARACTERS}(?:['’-]${WORD_CHARACTERS})*`, 'g');

/** Lower-cases `text`. I and İ are mapped explicitly, so the device locale has no effect. */
export function foldCase(text: string, language: Language): string {
  const dotted = text.replace(/İ/g, 'i');
  return (language === 'tr' ? dotted.replace(/I/g, 'ı') : dotted).toLowerCase();
}

export function capitalizeFirstLetter(text: string, language: Language): string {
  const initial = text.charAt(0);
  return (language === 'tr' && initial === 'i' ? 'İ' : initial.toUpperCase()) + text.slice(1);
}

/** Maps ç, ğ, ı, İ, ö, ş, ü and other accented letters to their ASCII base letters. */
export function stripDiacritics(text: string): string {
  if (ASCII_TEXT.test(text)) return text;
  return text.normalize('NFD').replace(COMBINING_MARKS, '').replace(/ı/g, 'i');
}

/** Expects lower-case NFC `text`. */
export function stripCircumflexes(text: string): string {
  return text.replace(/â/g, 'a').replace(/î/g, 'i').replace(/û/g, 'u');
}

export function removeApostrophes(text: string): string {
  return text.replace(/'/g, '');
}

/** Gives text that reads the same one encoding, and keeps its case and punctuation. */
export function unifyEncoding(text: string): string {
  if (UNIFIED_TEXT.test(text)) return text;
  return text.replace(APOSTROPHES, "'").replace(INVISIBLE_CHARACTERS, '').normalize('NFKC');
}

export function normalizeWords(text: string, language: Language): string[] {
  const folded = foldCase(unifyEncoding(text), language).replace(
    HOMOGLYPH_PATTERN,
    (homoglyph) => HOMOGLYPHS[homoglyph] ?? homoglyph
  );
  return folded.match(WORD_PATTERN) ?? [];
}

/** Returns the case-folded words of `text` without punctuation, joined by single spaces. */
export function normalizeAnswer(text: string, language: Language): string {
  return normalizeWords(text, language).join(' ');
}
