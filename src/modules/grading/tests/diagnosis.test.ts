import { gradeTurkish } from './fixtures';
import type { Cause } from '../logic/types';

/** Input, answer and a part of the explanation. */
const EXAMPLES: Record<Cause, [string, string, string][]> = {
  vowelHarmony: [
    ['evlar', 'evler', 'After **e** that is usually **e**'],
    ['okulim', 'okulum', 'Four-way'],
    ['evlarda', 'evlerde', 'Two-way'],
    ['saatlar', 'saatler', 'exception'],
    ['saatından', 'saatinden', 'exception'],
    ['okurkan', 'okurken', '**-ken** is an exception'],
    ['küçükkan', 'küçükken', '**-ken** is an exception'],
    ['evdeku', 'evdeki', '**-ki** is an exception'],
    ['gelebul', 'gelebil', '**-bil** is an exception'],
    ['gerekan', 'gereken', 'Two-way'],
    ['geliyer', 'geliyor', '**-yor** is an exception'],
    ['yorgun misin', 'yorgun musun', 'written separately'],
    ['ben da', 'ben de', 'After **e**'],
    ['Ankarade', "Ankara'da", "**Ankara'da**"],
  ],
  consonantSoftening: [
    ['çocukum', 'çocuğum', 'usually softens to **ğ** before a vowel: **çocuk** → **çocuğum**'],
    ['kitapim', 'kitabım', '**kitap** → **kitabım**'],
    ['gitiyorum', 'gidiyorum', 'one of the words'],
    ['renki', 'rengi', '**renk** → **rengi**'],
    ['gelecekim', 'geleceğim', '**gelecek** → **geleceğim**'],
    ['bebeğler', 'bebekler', 'only before a vowel'],
    ['tobu', 'topu', '**top** keeps its **p**'],
    ["Zonguldağ'a", "Zonguldak'a", 'A name keeps its spelling'],
  ],
  consonantAssimilation: [
    ['kitapda', 'kitapta', 'Here it follows **p**'],
    ["Paris'den", "Paris'ten", 'Here it follows **s**'],
    ['gitdim', 'gittim', 'Here it follows **t**'],
    ['evte', 'evde', 'only after a voiceless consonant'],
  ],
  bufferLetter: [
    ['arabaa', 'arabaya', 'buffer letter **y**'],
    ['odaı', 'odası', 'buffer letter **s**'],
    ['annein', 'annenin', 'buffer letter **n**'],
    ['hastadım', 'hastaydım', 'buffer letter **y**'],
    ['odasıda', 'odasında', 'buffer letter **n**'],
    ['annesiye', 'annesine', 'buffer letter **n**'],
    ['evye', 'eve', 'only needed after a vowel'],
  ],
  diacritics: [
    ['gunaydin', 'günaydın', 'dotless **ı**'],
    ['kitabim', 'kitabım', 'Four-way'],
    ['ilaçım', 'ilacım', '**ilaç** → **ilacım**'],
    ['simitci', 'simitçi', 'voiceless'],
  ],
  apostrophe: [
    ['Ankarada', "Ankara'da", 'separates a name'],
    ['Ankara da', "Ankara'da", 'separates a name'],
    ["Ankara'lı", 'Ankaralı', 'has no apostrophe'],
  ],
  joinedParticle: [
    ['geliyormusun', 'geliyor musun', 'question particle'],
    ['bende geldim', 'ben de geldim', '**ben de**'],
    ['çocukta geldi', 'çocuk da geldi', '**çocuk da**'],
  ],
  spacing: [
    ['ev de', 'evde', 'usually means “too”'],
    ['birşey', 'bir şey', 'separate words'],
  ],
  missingWord: [['bu ev', 'bu bir ev', 'leaves out **bir**']],
  extraWord: [['bu çok güzel', 'bu güzel', 'adds **çok**']],
  wordOrder: [['içiyorum çay', 'çay içiyorum', 'this exercise expects another order']],
};

describe.each(Object.entries(EXAMPLES))('%s', (cause, examples) => {
  test.each(examples)('explains %j for %j', (input, answer, text) => {
    expect(gradeTurkish(input, answer).diagnosis).toEqual({
      cause,
      explanation: expect.stringContaining(text),
    });
  });
});

test.each([
  ['another case', 'evi', 'eve'],
  ['a shorter suffix', 'evde', 'evden'],
  ['another person', 'evin', 'evim'],
  ['a possessive for an accusative', 'arabası', 'arabayı'],
  ['a missing personal ending', 'geldi', 'geldin'],
  ['a predicate for a genitive', 'öğretmensin', 'öğretmenin'],
  ['a typo in the first vowel', 'gal', 'gel'],
  ['a typo in a stem vowel', 'arabe', 'araba'],
  ['a typo in a stem that ends like -ken', 'erkan', 'erken'],
  ['a typo in a stem that ends like -dir', 'taktirde', 'takdirde'],
  ['a typo in a stem consonant', 'katın', 'kadın'],
  ['a typo after a voiceless consonant', 'hasda', 'hasta'],
  ['a typo in a stem that starts like another', 'oğuyorum', 'okuyorum'],
  ['a dropped y of -yor', 'geliior', 'geliyor'],
  ['a dropped y of a stem', 'çaı', 'çayı'],
  ['a particle that suits another word', 'geldin mi', 'okudun mu'],
  ['a different word', 'kahve istiyorum', 'çay istiyorum'],
  ['a different word in an optional slot', 'onlar geldim', '{ben |}geldim'],
  ['diacritics beside a different word', 'cok kötü', 'çok iyi'],
  ['most of a sentence missing', 'ben', 'ben yarın okula gidiyorum'],
  ['an empty answer', '', 'ev'],
])('names no cause for %s', (_, input, answer) => {
  expect(gradeTurkish(input, answer).diagnosis).toBeUndefined();
});

test('uses the lemma to recognise a stem that does not soften', () => {
  const { diagnosis } = gradeTurkish('ısıdıyor', 'ısıtıyor', { lemma: 'ısıtmak' });
  expect(diagnosis?.cause).toBe('consonantSoftening');
});

test('harmonises a particle in a blank with the word before the blank', () => {
  const { diagnosis } = gradeTurkish('mi', 'mu', { precedingText: 'Bu okul ' });
  expect(diagnosis?.cause).toBe('vowelHarmony');
});
