import * as fc from 'fast-check';

import { getConversation } from './fixtures';
import { matchReply } from '../logic/matchReply';

/** Returns the accepted reply's text, or the reason to ask again. */
function getOutcome(input: string, ...texts: string[]): string {
  const match = matchReply(
    input,
    texts.map((text) => ({ text, translation: '', accept: [], next: '' }))
  );
  return match.isAccepted ? match.reply.text : match.reason;
}

test('istemiyorum asks again where only istiyorum is accepted', () => {
  expect(getOutcome('istemiyorum', 'istiyorum', 'Hesap, lütfen.')).toBe('negation');
});

test.each([
  ['Çay istiyorum', 'Çay istemiyorum'],
  ['Çay istiyorum', 'Çay istemyorum'],
  ['Bugün çok yürüdüm', 'Bugün çok yürümedim'],
  ['Yarın size geleceğim', 'Yarın size gelmeyeceğim'],
  ['Bu akşam bir kahve içerim', 'Bu akşam bir kahve içmem'],
  ['Bence bu bize yeter', 'Bence bu bize yetmez'],
  ['Yarın akşam sizinle sinemaya gelebilirim', 'Yarın akşam sizinle sinemaya gelemem'],
  ['Lütfen burada bekle', 'Lütfen burada bekleme'],
  ['Lütfen bu mektubu burada oku', 'Lütfen bu mektubu burada okuma'],
  ['Ben de sizinle birlikte geliyorum', 'Yok, ben de sizinle birlikte geliyorum'],
  ['Oraya erken gitmeliyiz', 'Oraya erken gitmemeliyiz'],
  ['Kargo bugün gelmiş', 'Kargo bugün gelmemiş'],
  ['Bir çay içer misiniz', 'Bir çay içmez misiniz'],
  ['Bence bu büyük oda bizim için çok uygun', 'Bence bu büyük oda bizim için çok uygun değil'],
  ['Evet, ben de sizinle birlikte geliyorum', 'Hayır, ben de sizinle birlikte geliyorum'],
  ['Kahvem şekerli olsun', 'Kahvem şekersiz olsun'],
  ['Çay istiyorum, kahve istemiyorum', 'Çay istemiyorum, kahve istiyorum'],
])('"%s" and "%s" are never taken for each other', (first, second) => {
  expect([getOutcome(first, second), getOutcome(second, first)]).toEqual(['negation', 'negation']);
});

test.each([
  ['Bu akşam için rezervasyonum var', 'Bu akşam için rezervasyonum yok', 'existence'],
  ['Dün akşam saatlerinde ateşim vardı', 'Dün akşam saatlerinde ateşim yoktu', 'existence'],
  ['Bir kilo domates istiyorum', 'İki kilo domates istiyorum', 'number'],
  ['Saat beşte buluşalım mı', 'Saat üçte buluşalım mı', 'number'],
  ['On bir numaralı odada kalıyorum', 'On numaralı odada kalıyorum', 'number'],
  ['Yarın sabah saat onda buluşalım', 'Yarın sabah saat birde buluşalım', 'number'],
  ['Altmış lira olur mu', 'Yetmiş lira olur mu', 'number'],
  ['Oda numaram 204', 'Oda numaram 205', 'number'],
  [
    'Bize iki çay ve bir kahve getirir misiniz',
    'Bize bir çay ve iki kahve getirir misiniz',
    'number',
  ],
])('"%s" and "%s" conflict in %s', (first, second, reason) => {
  expect([getOutcome(first, second), getOutcome(second, first)]).toEqual([reason, reason]);
});

test.each([
  ['tesekkur ederim', 'Teşekkür ederim.'],
  ['uc', 'Üç.'],
  ['çay istiyrum', 'Çay istiyorum.'],
  ['çay istemyorum', 'Çay istemiyorum.'],
  ['çay alabilirmiyim', 'Çay alabilir miyim?'],
  ['türk kahvesi istiyorum lütfen', 'Bir Türk kahvesi istiyorum, lütfen.'],
  ['saat beşde buluşalım', 'Saat beşte buluşalım.'],
  ['saat onbirde buluşalım', 'Saat on birde buluşalım.'],
  ['yarın sabah erkenden size haber veririm', 'Tamam, yarın sabah erkenden size haber veririm.'],
])('"%s" is taken for "%s"', (input, text) => {
  expect(getOutcome(input, 'Hesap, lütfen.', text)).toBe(text);
});

test.each([
  [8, 'backup', 'Pahalı olmasına rağmen ucuzunu istiyorum'],
  [11, 'swap', 'Ağır olsa da akvaryumu o götürsün'],
  [11, 'swap', 'Ağır olsa da akvaryumu sen götürürsün'],
])('conversation %i, node %s asks again for "%s"', (conversationId, nodeId, input) => {
  const { replies } = getConversation(conversationId).nodes.find(({ id }) => id === nodeId)!;
  expect(matchReply(input, replies)).toEqual({ isAccepted: false, reason: 'replacedWord' });
});

test.each([
  ['Köşedeki bankadan sağa dönüyorum', 'Köşedeki bankadan sola dönüyorum'],
  ['Bahçedeki büyük masayı istiyorum', 'Bahçedeki küçük masayı istiyorum'],
  ['Yarın akşam trenle geliyorum', 'Yarın akşam trenle gidiyorum'],
  ['Paketi yarın bana getirsinler', 'Paketi yarın sana getirsinler'],
])('"%s" and "%s" differ by a replaced word', (first, second) => {
  expect(getOutcome(first, second)).toBe('replacedWord');
  expect(getOutcome(second, first)).toBe('replacedWord');
});

test.each([
  ['transposed letters', 'bahçede çya içmek istiyorum', 'Bahçede çay içmek istiyorum.'],
  ['a wrong first letter', 'vahçede oturalım', 'Bahçede oturalım.'],
  ['an omitted word beside a typo', 'büyük akvaryumu götürürm', 'Büyük akvaryumu ben götürürüm.'],
  ['a split word', 'bu gün çok yoruldum', 'Bugün çok yoruldum.'],
  ['an added biraz', 'bugün burada biraz beklemek istiyorum', 'Bugün burada beklemek istiyorum.'],
  ['an added onu', 'onu yarın sabah getiririm', 'Yarın sabah getiririm.'],
  ['onu before the article', 'onu bir arkadaşım getirecek', 'Onu arkadaşım getirecek.'],
  ['a typo in yüzden', 'bu yüzdn geç kaldım', 'Bu yüzden geç kaldım.'],
  ['a possessive dative', 'bilgisayarıma aktardım', 'Bilgisayara aktardım.'],
  ['a possessive dative after a vowel', 'odama getirin', 'Odaya getirin.'],
  ['a possessive locative', 'evimde bekliyorum', 'Evde bekliyorum.'],
  ['a typo in a possessive noun', 'arkadaşıml giderim', 'Arkadaşımla giderim.'],
  ['Yok for Hayır', 'yok, teşekkürler', 'Hayır, teşekkürler.'],
  ['Hayır for Yok', 'hayır, teşekkürler', 'Yok, teşekkürler.'],
])('%s is accepted', (_, input, text) => {
  expect(getOutcome(input, 'Hesap, lütfen.', text)).toBe(text);
});

test('a fifth of the letters may differ, and no more', () => {
  expect(getOutcome('bahçeye gidxxor', 'Bahçeye gidiyor')).toBe('Bahçeye gidiyor');
  expect(getOutcome('bahçeye gidxxxx', 'Bahçeye gidiyor')).toBe('noMatch');
});

test('a reply that is equally near two asks again', () => {
  expect(getOutcome('sala dönüyorum', 'Sağa dönüyorum', 'Sola dönüyorum')).toBe('ambiguous');
});

test('an exact reply wins over one that differs only in diacritics', () => {
  expect(getOutcome('çok şık', 'Çok sık.', 'Çok şık.')).toBe('Çok şık.');
});

test.each([
  ['empty input', ''],
  ['punctuation', '?!'],
  ['an emoji', '🙂'],
  ['English', 'I want tea'],
  ['a word repeated 100 times', 'çay '.repeat(100)],
])('%s matches nothing', (_, input) => {
  expect(getOutcome(input, 'Çay.', 'Su.')).toBe('noMatch');
});

test('a near reply carries the marked correction and its cause', () => {
  const reply = { text: 'Bahçede.', translation: '', accept: ['{Ben |}evdeyim'], next: '' };
  expect(matchReply('ben evdayim', [reply])).toMatchObject({
    grade: {
      isCorrect: false,
      correctAnswer: [{ text: 'Ben evd' }, { text: 'e', isMarked: true }, { text: 'yim' }],
    },
  });
});

test('no single typo in istemiyorum reaches a reply that only accepts istiyorum', () => {
  const letters = fc.constantFrom('', ...'aeıioumnstyr');
  fc.assert(
    fc.property(fc.constantFrom(0, 1, 2, 3, 5, 6, 7, 8, 9, 10), letters, (index, letter) => {
      const word = 'istemiyorum'.slice(0, index) + letter + 'istemiyorum'.slice(index + 1);
      expect(getOutcome(`Türk kahvesi ${word}`, 'Türk kahvesi istiyorum')).toBe('negation');
    }),
    { seed: 1, numRuns: 400 }
  );
});
