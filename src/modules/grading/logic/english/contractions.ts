import { createWordSet } from '../wordSet';

const IRREGULAR_FORMS = new Map([
  ["can't", 'can not'],
  ["won't", 'will not'],
  ["shan't", 'shall not'],
  ["let's", 'let us'],
]);
const UNAMBIGUOUS_ENDINGS = new Map([
  ['m', 'am'],
  ['re', 'are'],
  ['ve', 'have'],
  ['ll', 'will'],
]);

/** Words whose 's is never a possessive. */
const PRONOUNS = createWordSet('he she it that there here what who where when why how');
/** Words that can stand between an auxiliary and its verb. */
const ADVERBS = createWordSet(`
  not never just already always also ever still only really probably actually allegedly almost
  apparently before certainly clearly definitely even evidently finally long nearly obviously
  often once recently reportedly supposedly
`);
/** Words that follow `is` or `has` but not a possessive. */
const PREDICATE_OPENERS = createWordSet(`
  a an the not here there in at on from with too so my your his her our their been got going
`);
/** Past participles that differ from the infinitive and do not end in -ed or -en. */
const IRREGULAR_PARTICIPLES = createWordSet(`
  begun bent blown bought brought built burnt caught done drawn dreamt drunk dug fed felt flown
  fought found gone got grown had heard held hung kept known laid learnt led left lent lit lost
  made meant met paid rung said sat sent shot shown slept sold spent spilt stood struck stuck sung
  sunk sworn swum taught thought thrown told torn understood withdrawn won worn
`);
const INVARIANT_VERBS = createWordSet(`
  become come cost cut hit hurt let put quit read run set shut split spread upset
`);
const NON_PARTICIPLES = createWordSet(`
  need feed succeed proceed red open often even listen happen ten seven eleven green then
`);

function isParticiple(word: string): boolean {
  return IRREGULAR_PARTICIPLES.has(word) || (/e[dn]$/.test(word) && !NON_PARTICIPLES.has(word));
}

function expandApostropheS(host: string, following: string[], isInput: boolean): string[] {
  const [next = ''] = following;
  const mayBePerfect = following.some((word) => isParticiple(word) || INVARIANT_VERBS.has(word));
  const verb = following.find((word) => !ADVERBS.has(word)) ?? '';
  const isQuestionWord = /^(wh|how)/.test(host);
  let forms = [`${host} is`];
  if (verb === 'been' || verb === 'got') forms = [`${host} has`];
  else if (isParticiple(verb) || INVARIANT_VERBS.has(verb) || (isQuestionWord && mayBePerfect)) {
    forms = [`${host} has`, `${host} is`];
  }
  if (PRONOUNS.has(host) || PREDICATE_OPENERS.has(next)) return forms;
  // In an accepted answer this is a possessive: `Ali is book` must not match `Ali's book`.
  return isInput ? [`${host}'s`, ...forms] : [`${host}'s`];
}

function expandApostropheD(host: string, following: string[]): string[] {
  const verb = following.find((word) => !ADVERBS.has(word)) ?? '';
  if (/^(where|when|why|how|what)$/.test(host)) {
    return [`${host} did`, `${host} would`, `${host} had`];
  }
  if (verb === 'better' || isParticiple(verb)) return [`${host} had`];
  const isAmbiguous = verb === '' || INVARIANT_VERBS.has(verb);
  return isAmbiguous ? [`${host} would`, `${host} had`] : [`${host} would`];
}

/**
 * Returns the full forms that `word` can stand for, most likely first. `following` holds the next
 * few words, which decide between is and has, and between would and had.
 */
export function expandContraction(word: string, following: string[], isInput: boolean): string[] {
  const irregularForm = IRREGULAR_FORMS.get(word);
  if (irregularForm) return [irregularForm];
  if (word.endsWith("n't")) return [`${word.slice(0, -3)} not`];

  const apostropheIndex = word.lastIndexOf("'");
  const host = word.slice(0, apostropheIndex);
  const ending = word.slice(apostropheIndex + 1);
  if (ending === 's') return expandApostropheS(host, following, isInput);
  if (ending === 'd') return expandApostropheD(host, following);
  const verb = UNAMBIGUOUS_ENDINGS.get(ending);
  return [verb ? `${host} ${verb}` : word];
}
