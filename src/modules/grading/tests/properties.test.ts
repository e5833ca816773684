import * as fc from 'fast-check';

import { gradeTurkish } from './fixtures';
import { expandAlternatives } from '../logic/alternatives';
import { gradeTextAnswer } from '../logic/gradeTextAnswer';
import { normalizeAnswer, stripDiacritics } from '../logic/normalize';

fc.configureGlobal({ seed: 1928, numRuns: 300 });

const language = fc.constantFrom('tr', 'en');
const anyText = fc.string({ unit: 'grapheme', maxLength: 40 });
const letter = fc.constantFrom(...'abcçdefgğhıijklmnoöprsştuüvyz');
const word = fc.string({ unit: letter, minLength: 1, maxLength: 9 });
const sentence = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(' '));
const englishChoice = fc.constantFrom(
  ...["he's", 'he is', 'has', 'gone', 'a', 'one', 'hundred', 'and', '5', 'colour', 'not', "I'd", '']
);
const template = fc
  .array(fc.array(fc.oneof(word, englishChoice), { minLength: 1, maxLength: 4 }), { maxLength: 3 })
  .map((groups) => `${groups.map((choices) => `{${choices.join('|')}}`).join(' ')} son.`);

test('normalization is idempotent', () => {
  fc.assert(
    fc.property(fc.oneof(sentence, fc.string()), language, (text, code) => {
      const normalized = normalizeAnswer(text, code);
      expect(normalizeAnswer(normalized, code)).toBe(normalized);
    })
  );
});

test('case, encoding, spacing and punctuation never make a Turkish answer wrong', () => {
  fc.assert(
    fc.property(sentence, fc.constantFrom('NFC', 'NFD'), (answer, form) => {
      const input = ` ${answer.toLocaleUpperCase('tr').replace(/ /g, ' ,\u00A0')}?!`;
      expect(gradeTurkish(input.normalize(form), answer).isCorrect).toBe(true);
    })
  );
});

test('every expansion of an entry is accepted', () => {
  fc.assert(
    fc.property(template, language, (answer, code) => {
      for (const input of expandAlternatives(answer)) {
        const grade = gradeTextAnswer({ input, acceptedAnswers: [answer], language: code });
        expect(grade.isCorrect).toBe(true);
      }
    })
  );
});

test('one changed letter is never accepted', () => {
  fc.assert(
    fc.property(sentence, fc.nat(), letter, (answer, offset, replacement) => {
      const index = offset % answer.length;
      fc.pre(answer[index] !== replacement);
      const input = answer.slice(0, index) + replacement + answer.slice(index + 1);
      expect(gradeTurkish(input, answer).isCorrect).toBe(false);
    })
  );
});

test('missing diacritics are the cause, and the hint names every letter', () => {
  fc.assert(
    fc.property(sentence, (answer) => {
      const letters = answer.match(/[çğıöşü]/g) ?? [];
      fc.pre(letters.length > 0);
      const { diagnosis, hint } = gradeTurkish(stripDiacritics(answer), answer);
      expect(diagnosis?.cause).toBe('diacritics');
      for (const expected of letters) expect(hint).toContain(expected);
    })
  );
});

test('the marked segments spell the answer, whatever the input', () => {
  fc.assert(
    fc.property(fc.oneof(anyText, sentence), sentence, language, (input, answer, code) => {
      const grade = gradeTextAnswer({ input, acceptedAnswers: [answer], language: code });
      expect(grade.correctAnswer.map(({ text }) => text).join('')).toBe(answer);
    })
  );
});
