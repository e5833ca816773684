/** British (or variant) and American spellings of whole words. */
const WORD_PAIRS = `
  aeroplane:airplane ageing:aging aluminium:aluminum amongst:among analogue:analog annexe:annex
  archaeology:archeology artefact:artifact axe:ax burnt:burned catalogue:catalog cheque:check
  chilli:chili cosy:cozy defence:defense dialogue:dialog doughnut:donut draught:draft
  dreamt:dreamed e-mail:email e-mailed:emailed encyclopaedia:encyclopedia enquire:inquire
  enquired:inquired enquiry:inquiry enquiries:inquiries enrol:enroll enrolment:enrollment
  focussed:focused fulfil:fulfill fulfilment:fulfillment good-bye:goodbye grey:gray
  instalment:installment jeweller:jeweler jewellery:jewelry judgement:judgment kerb:curb
  leant:leaned leapt:leaped learnt:learned licence:license manoeuvre:maneuver
  marvellous:marvelous maths:math mediaeval:medieval mould:mold mouldy:moldy moustache:mustache
  mum:mom mummy:mommy offence:offense ok:okay omelette:omelet plough:plow practise:practice
  practised:practiced practising:practicing pretence:pretense programme:program
  kilogramme:kilogram gramme:gram pyjamas:pajamas sceptic:skeptic sceptical:skeptical
  skilful:skillful smelt:smelled speciality:specialty spelt:spelled spilt:spilled
  spoilt:spoiled storey:story storeys:stories sulphur:sulfur tonne:ton tyre:tire
  whilst:while whisky:whiskey wi-fi:wifi wilful:willful woollen:woolen yoghurt:yogurt
  afterwards:afterward backwards:backward forwards:forward towards:toward upwards:upward
  centred:centered t-shirt:tshirt
`;

const AMERICAN_SPELLINGS = new Map(
  WORD_PAIRS.trim()
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string])
);

/** Spelling families. Each lists its stems, so that `four` and `promise` stay as they are. */
const FAMILIES: [RegExp, string][] = [
  [
    /(arm|behavi|col|endeav|fav|flav|harb|hon|hum|lab|neighb|^od|parl|rum|sav|splend|vap|vig)our/,
    '$1or',
  ],
  [/(calib|cent|fib|lit|meag|met|somb|theat)re(s?)$/, '$1er$2'],
  [
    /(apolog|author|capital|categor|character|civil|critic|digit|emphas|familiar|final|general|global|hospital|industrial|legal|maxim|memor|minim|mobil|modern|national|normal|organ|priorit|privat|real|recogn|sensit|social|special|stabil|standard|summar|symbol|sympath|urban|util|visual)is(e[drs]?|ers|ing|ations?)$/,
    '$1iz$2',
  ],
  [/(anal|paral)ys(e[ds]?|ing)$/, '$1yz$2'],
  [
    /(cancel|counsel|dial|fuel|label|level|model|quarrel|signal|total|travel)l(ed|ing|[eo]rs?)$/,
    '$1$2',
  ],
];

/** Maps a lower-case `word`, its plural or its possessive to the American spelling. */
export function toAmericanSpelling(word: string): string {
  const [, base = word, ending = ''] = /^(.+?)('s|s)?$/.exec(word) ?? [];
  const listedWord = AMERICAN_SPELLINGS.get(word);
  const listedBase = AMERICAN_SPELLINGS.get(base);
  if (listedWord) return listedWord;
  if (listedBase) return listedBase + ending;
  if (ending === "'s") return toAmericanSpelling(base) + ending;
  return FAMILIES.reduce((text, [pattern, spelling]) => text.replace(pattern, spelling), word);
}
