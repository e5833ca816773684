import type { Achievement, Conversation, Unit, Word } from '@/modules/course/data/schema';

export interface Problem {
  /** Relative to the repository root. */
  file: string;
  /** An exercise id, lesson, word or conversation node. */
  location?: string;
  message: string;
}

export interface LoadedUnit {
  /** For example `content/units/06`. */
  directory: string;
  unit: Unit;
  grammar: string;
  interlude: string;
}

export interface LoadedConversation {
  file: string;
  conversation: Conversation;
}

export interface Content {
  units: LoadedUnit[];
  words: Word[];
  conversations: LoadedConversation[];
  achievements: Achievement[];
  audioFileNames: string[];
  allowlist: string[];
}
