import { formatSegments, gradeEnglish } from './fixtures';

test.each([
  ['i am a student', 'I am a student.'],
  ['I’m here', 'I am here'],
  ["they're late and we've left", 'They are late and we have left'],
  ["I can't swim", 'I cannot swim'],
  ['I can not swim', "I can't swim"],
  ["she won't come", 'She will not come'],
  ["let's go", 'Let us go'],
  ["he isn't here", "He's not here"],
  ["he's gone", 'He has gone'],
  ["it's closed", 'It is closed'],
  ["she's just been here", 'She has just been here'],
  ["my dog's in the garden", 'My dog is in the garden'],
  ["I'd like tea", 'I would like tea'],
  ["it's long", 'It is long'],
  ["I'd already left", 'I had already left'],
  ["I'd never before flown", 'I had never before flown'],
  ["he's apparently sold it", 'He has apparently sold it'],
  ["it's long been this way", 'It has long been this way'],
  ["she'd even paid", 'She had even paid'],
  ["you'd better go", 'You had better go'],
  ["why don't you come", 'Why do you not come?'],
  ["aren't I late", 'Am I not late?'],
  ['my favorite color is gray', 'My favourite colour is grey'],
  ["the neighbor's theaters", "The neighbour's theatres"],
  ['I realized we traveled', 'I realised we travelled'],
  ['we are desensitized', 'We are desensitised'],
  ['an e-mail', 'an email'],
  ['Ayse is in Izmir', 'Ayşe is in İzmir'],
  ['I am 21', 'I am twenty-one'],
  ['105 lira', 'a hundred and five lira'],
  ['2,000 people', 'two thousand people'],
  ['the 3rd floor', 'the third floor'],
])('treats %j and %j as the same answer', (first, second) => {
  expect(gradeEnglish(first, second).isCorrect).toBe(true);
  expect(gradeEnglish(second, first).isCorrect).toBe(true);
});

test.each([
  ["he's left", 'He {went|has left|departed|is away}'],
  ['a hundred lira', '{two|one|three|four} hundred lira'],
  ['one hundred lira', '{the|a|some|any} hundred lira'],
  ['the gray one', 'The {red|blue|grey|green} one'],
])('accepts %j among the many choices of %j', (input, answer) => {
  expect(gradeEnglish(input, answer).isCorrect).toBe(true);
});

test.each([
  ['I forgot', 'I forget'],
  ['bought', 'brought'],
  ['for', 'four'],
  ['tor', 'tour'],
  ['filed', 'filled'],
  ['prize', 'prise'],
  ['were late', "we're late"],
  ['Ali is book', "Ali's book"],
  ['he has happy', "He's happy"],
  ['I had like tea', "I'd like tea"],
  ['it is you not', 'It is not you'],
  ['I can swim', "I can't swim"],
  ['12', 'twenty'],
])('rejects %j for %j', (input, answer) => {
  expect(gradeEnglish(input, answer).isCorrect).toBe(false);
});

test('rejects 10,000 characters of ambiguous contractions', () => {
  expect(gradeEnglish("he's gone ".repeat(1000), 'He has gone').isCorrect).toBe(false);
});

test('does not mark a contraction or a spelling variant', () => {
  const { correctAnswer } = gradeEnglish("it's my favorite film", 'It is my favourite book.');
  expect(formatSegments(correctAnswer)).toBe('It is my favourite [book].');
});

test.each([
  ['I dont know', 'I do not know', 'apostrophe'],
  ['Im here', 'I am here', 'apostrophe'],
  ['Alis book', "Ali's book", 'apostrophe'],
  ['I am student', 'I am a student', 'missingWord'],
  ['I am not tired', 'I am tired', 'extraWord'],
  ['you are tired', 'Are you tired?', 'wordOrder'],
  ['I am a teacher', 'I am a student', undefined],
])('diagnoses %j for %j as %s', (input, answer, cause) => {
  expect(gradeEnglish(input, answer).diagnosis?.cause).toBe(cause);
});
