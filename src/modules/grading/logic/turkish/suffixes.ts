/** Suffixes as regular expressions. A capital stands for the letters in `ARCHIPHONEMES`. */
const SUFFIXES = [
  // Plural, possessive and case
  'lAr Im In sI I?mIz I?nIz [yn]?A [yn]?I nIn n?DAn? y?lA kin?',
  // Person and copula
  'yIm y?Iz sIn sInIz y?DI[mnK]? y?sA[mnK]? y?mIş DIr y?ken',
  // Tense, mood and voice
  'I?yor y?ACAK Ar Ir mA[mnzK]? mIyor y?Abil yIn y?AlIm Il Iş y?Iver y?A(?:dur|kal|gel)',
  // Participles and converbs
  'y?An y?Ip y?ArAK y?InCA y?AlI yIş',
  // Derivation
  'lIK? sIz CIK? CA I?ncI şAr sAl lA[nş] DAş',
].flatMap((group) => group.split(' '));

const ARCHIPHONEMES: Record<string, string> = { A: 'ae', I: 'ıiuü', D: 'dt', C: 'cç', K: 'kğ' };

function toPattern(suffix: string): string {
  return suffix.replace(/\[[^\]]*\]|[A-Z]/g, (symbol) => {
    const letters = [...symbol.replace(/[[\]]/g, '')];
    return `[${letters.map((letter) => ARCHIPHONEMES[letter] ?? letter).join('')}]`;
  });
}

const SUFFIX_CHAIN = new RegExp(`^(?:${SUFFIXES.map(toPattern).join('|')})+$`);

/** Whether `text` is one or more suffixes. Their order and harmony are not checked. */
export function isSuffixChain(text: string): boolean {
  return SUFFIX_CHAIN.test(text);
}

/** Whether `word` is the question particle, with or without personal and tense endings. */
export function isQuestionParticle(word: string): boolean {
  return /^m[ıiuü]([ysd].+)?$/.test(word) && (word.length === 2 || isSuffixChain(word.slice(2)));
}

/** Whether `word` is the particle de or da, meaning "too". */
export function isAdditiveParticle(word: string): boolean {
  return word === 'de' || word === 'da';
}
