import { getDayOfYear } from 'date-fns/getDayOfYear';

import { parseLocalDate, type LocalDate } from '@/lib/dates';
import type { Word } from '@/modules/course/data/schema';

import { getWord, loadWords } from '../data/words';

export function getWordOfTheDay(date: LocalDate): Word {
  return getWord((getDayOfYear(parseLocalDate(date)) % loadWords().length) + 1);
}
