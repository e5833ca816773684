const VOWELS = 'aeıioöuü';
const LOW_VOWELS = 'ae';
const HIGH_VOWELS = 'ıiuü';
const FRONT_VOWELS = 'eiöü';
const ROUNDED_VOWELS = 'oöuü';
const VOICELESS_CONSONANTS = 'çfhkpsşt';

function isOneOf(letters: string, letter: string | undefined): boolean {
  return letter !== undefined && letter !== '' && letters.includes(letter);
}

export function isVowel(letter: string | undefined): boolean {
  return isOneOf(VOWELS, letter);
}

export function isHighVowel(letter: string | undefined): boolean {
  return isOneOf(HIGH_VOWELS, letter);
}

export function isFrontVowel(letter: string | undefined): boolean {
  return isOneOf(FRONT_VOWELS, letter);
}

export function isVoiceless(letter: string | undefined): boolean {
  return isOneOf(VOICELESS_CONSONANTS, letter);
}

export function getVowels(text: string): string[] {
  return [...text].filter(isVowel);
}

/** Whether harmony alone can turn one vowel into the other. e and i belong to different suffixes. */
export function areHarmonyVariants(first: string, second: string): boolean {
  return [LOW_VOWELS, HIGH_VOWELS].some(
    (vowels) => isOneOf(vowels, first) && isOneOf(vowels, second)
  );
}

/** Returns the variant of the suffix vowel `vowel` that follows `previousVowel`. */
export function harmonizeVowel(vowel: string, previousVowel: string): string {
  const isFront = isFrontVowel(previousVowel);
  if (!isHighVowel(vowel)) return isFront ? 'e' : 'a';
  if (isOneOf(ROUNDED_VOWELS, previousVowel)) return isFront ? 'ü' : 'u';
  return isFront ? 'i' : 'ı';
}

export function isVoicingPair(voiceless: string, voiced: string): boolean {
  return ['pb', 'çc', 'td', 'kğ', 'kg'].includes(voiceless + voiced);
}
