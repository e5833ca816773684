import { formatSegments, gradeTurkish } from './fixtures';
import { gradeTextAnswer } from '../logic/gradeTextAnswer';

describe('verdict', () => {
  test.each([
    ['İstanbul\u2019da', "İstanbul'da"],
    ["İstanbul'da", 'İstanbul\u2019da'],
    ['İstanbul\u00B4da', "İstanbul'da"],
    ['IŞIK', 'ışık'],
    ['İÇİN', 'için'],
    ['I\u0307yi', 'iyi'],
    ['i\u0307yi', 'iyi'],
    ['gu\u0308naydın', 'günaydın'],
    ['te\u0219ekkürler', 'teşekkürler'],
    ['merhaba nasılsın ?! ', 'Merhaba, nasılsın?'],
    ['merhaba,nasılsın', 'Merhaba, nasılsın?'],
    ['\u200Biyi\u00A0 geceler\n', 'İyi geceler.'],
    ['gel dedi', '“Gel,” dedi.'],
    ['okula gidiyorum', '{Ben |}okula gidiyorum'],
    ['geldiniz', 'gel{dim|din|diniz|dik}'],
  ])('accepts %j for %j', (input, answer) => {
    expect(gradeTurkish(input, answer)).toMatchObject({ isCorrect: true, hint: undefined });
  });

  test.each([
    ['istemiyorum', 'istiyorum'],
    ['gidiyor', 'gidiyorum'],
    ['şen', 'sen'],
    ['', 'ev'],
    ['?!', 'ev'],
    ['', '{ev|}'],
  ])('rejects %j for %j', (input, answer) => {
    expect(gradeTurkish(input, answer).isCorrect).toBe(false);
  });

  test('rejects a right answer followed by 10,000 pasted characters', () => {
    expect(gradeTurkish(`ev${' '.repeat(10_000)}ev`, 'ev').isCorrect).toBe(false);
  });
});

describe('hint', () => {
  test.each([
    ['gunaydin', 'günaydın', 'Check ü and ı.'],
    ['cok guzel bir sehir', 'Çok güzel bir şehir', 'Check ç, ü and ş.'],
    ['Iyi', 'iyi', 'Check i (not ı).'],
    ['İstanbulda', "İstanbul'da", 'The apostrophe is missing.'],
    ['İstanbul da', "İstanbul'da", 'The apostrophe is missing.'],
    ["İstanbuld'a", "İstanbul'da", 'Move the apostrophe.'],
    ["ev'de", 'evde', 'Leave out the apostrophe.'],
    ['Muglada', "Muğla'da", 'Check ğ. The apostrophe is missing.'],
    ['cok kötü', 'çok iyi', 'Check ç.'],
    ['yarin calismayacakim', 'yarın çalışmayacağım', 'Check ı, ç and ş.'],
    ['calismaacagim', 'çalışmayacağım', 'Check ç, ı, ş and ğ.'],
    ['gozyu', 'gözü', 'Check ö and ü.'],
    ['Sinopda', "Sinop'ta", 'The apostrophe is missing.'],
    ['katılmayacağım', 'katılmayacağımı', 'Check the ending of katılmayacağımı.'],
    ['elmalar', 'elma', 'Check the ending of elma.'],
    ['adres kontrol etdin', 'adresi kontrol ettin', 'Check the ending of adresi.'],
    ['evde geldi', 'eve geldim', 'Check the endings of eve and geldim.'],
    ["Izmir'e", "İzmir'i", "Check i (not ı). Check the ending of İzmir'i."],
  ])('for %j in place of %j is %j', (input, answer, hint) => {
    expect(gradeTurkish(input, answer)).toMatchObject({ isCorrect: false, hint });
  });

  test.each([
    ['another word', 'kahve', 'çay'],
    ['another word with the same first letters', 'kalp', 'kalem'],
    ['an ending that a rule explains', 'evlar', 'evler'],
  ])('is absent for %s', (_, input, answer) => {
    expect(gradeTurkish(input, answer).hint).toBeUndefined();
  });

  test('notes the circumflex of an answer accepted without it', () => {
    expect(gradeTurkish('kağıt', 'kâğıt')).toMatchObject({
      isCorrect: true,
      hint: expect.stringContaining('kâğıt'),
    });
  });

  test('is absent when the circumflex is typed', () => {
    expect(gradeTurkish('kâğıt', 'kâğıt').hint).toBeUndefined();
  });

  test('does not blame the vowel of a particle that has moved', () => {
    expect(gradeTurkish('yarın kalkacağız mı', 'yedide mi kalkacağız').hint).toBeUndefined();
  });
});

describe('marked answer', () => {
  test.each([
    ['gunaydin', 'Günaydın!', 'G[ü]nayd[ı]n!'],
    ['arabaı', 'arabayı', 'araba[y]ı'],
    ['evye', 'eve', 'ev[e]'],
    ['kahve istiyorum', 'Çay istiyorum.', '[Çay] istiyorum.'],
    ['bu ev', 'Bu bir ev.', 'Bu [bir] ev.'],
    ['işe gidiyor', '{Ben |}işe gidiyorum.', 'İşe gidiyor[um].'],
    ['sen okula gidiyorum', '{Ben |}okula gidiyorum.', '[B]en okula gidiyorum.'],
    ['senin sayesinde', '{Sayende|Senin sayende|Sayenizde}', 'Senin saye[nde]'],
    ['', '{Ben |}okula gidiyorum.', 'Ben okula gidiyorum.'],
  ])('for %j in place of %j is %j', (input, answer, expected) => {
    expect(formatSegments(gradeTurkish(input, answer).correctAnswer)).toBe(expected);
  });

  test('is the nearest of several entries', () => {
    const { correctAnswer } = gradeTextAnswer({
      input: 'gözlüklerin',
      acceptedAnswers: ['Gözlüğüm', 'Gözlüklerim'],
      language: 'tr',
    });
    expect(formatSegments(correctAnswer)).toBe('Gözlükleri[m]');
  });
});
