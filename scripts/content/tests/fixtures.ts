import type { Conversation, Exercise, Lesson, Unit } from '@/modules/course/data/schema';
import { FILL } from '@/modules/grading/tests/fixtures';

import type { LoadedConversation, LoadedUnit, Problem } from '../types';

export function createLesson(exercises: Exercise[], overrides: Partial<Lesson> = {}): Lesson {
  return { id: 1, title: 'T', sample: 'ev', tipText: 'Tip', newWords: [], exercises, ...overrides };
}

/** A unit of one lesson. It is too small to pass the size checks. */
export function createUnit(exercises: Exercise[] = [FILL], overrides: Partial<Unit> = {}): LoadedUnit {
  const unit: Unit = {
    id: 1,
    level: 'A1',
    title: 'Greetings',
    topic: 'Sounds',
    icon: 'people',
    scene: 'tea',
    lessons: [createLesson(exercises)],
    ...overrides,
  };
  return { directory: 'content/units/01', unit, grammar: '', interlude: '' };
}

export function createNode(id: string, ...nextIds: string[]): Conversation['nodes'][number] {
  const replies = nextIds.map((next, index) => ({
    text: `cevap ${index}`,
    translation: 'reply',
    accept: [],
    next,
  }));
  return { id, speaker: 'Ali', text: 'Merhaba', translation: 'Hello', replies };
}

export function createConversation(overrides: Partial<Conversation>): LoadedConversation {
  const conversation: Conversation = {
    id: 1,
    level: 'A1',
    title: 'Café',
    setting: 'A café',
    icon: 'cafe',
    nodes: [],
    ...overrides,
  };
  return { file: 'content/conversations/01.json', conversation };
}

export function joinMessages(problems: Problem[]): string {
  return problems.map(({ message }) => message).join('\n');
}
