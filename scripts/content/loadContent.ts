import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { achievementSchema, conversationSchema, unitSchema, wordSchema } from '@/modules/course/data/schema';

import { parseJson } from './checks/schema';
import {
  ACHIEVEMENTS_FILE,
  ALLOWLIST_FILE,
  AUDIO_DIRECTORY,
  CONVERSATIONS_DIRECTORY,
  UNITS_DIRECTORY,
  WORDS_FILE,
} from './paths';
import type { Content, Problem } from './types';

/** Reads `content/` under `rootDirectory`. A missing or invalid file is reported and left out. */
export function loadContent(rootDirectory: string): { content: Content; problems: Problem[] } {
  const problems: Problem[] = [];

  function listDirectory(directory: string): string[] {
    const absolutePath = path.join(rootDirectory, directory);
    const names = existsSync(absolutePath) ? readdirSync(absolutePath) : [];
    return names.filter((name) => !name.startsWith('.')).sort();
  }

  function readText(file: string): string | undefined {
    const absolutePath = path.join(rootDirectory, file);
    if (existsSync(absolutePath)) return readFileSync(absolutePath, 'utf8');
    problems.push({ file, message: 'file is missing' });
    return undefined;
  }

  function readJson<Value>(file: string, schema: z.ZodType<Value>): Value | undefined {
    const text = readText(file);
    if (text === undefined) return undefined;
    const result = parseJson(file, text, schema);
    problems.push(...result.problems);
    return result.value;
  }

  const units = listDirectory(UNITS_DIRECTORY).flatMap((name) => {
    const directory = `${UNITS_DIRECTORY}/${name}`;
    const unit = readJson(`${directory}/unit.json`, unitSchema);
    const grammar = readText(`${directory}/grammar.md`) ?? '';
    const interlude = readText(`${directory}/interlude.md`) ?? '';
    return unit ? [{ directory, unit, grammar, interlude }] : [];
  });
  const conversations = listDirectory(CONVERSATIONS_DIRECTORY).flatMap((name) => {
    const file = `${CONVERSATIONS_DIRECTORY}/${name}`;
    const conversation = readJson(file, conversationSchema);
    return conversation ? [{ file, conversation }] : [];
  });
  const allowlist = (readText(ALLOWLIST_FILE) ?? '')
    .split('\n')
    .map((line) => line.replace(/#.*/, '').trim())
    .filter(Boolean);
  const words = readJson(WORDS_FILE, z.array(wordSchema)) ?? [];
  const achievements = readJson(ACHIEVEMENTS_FILE, z.array(achievementSchema)) ?? [];
  const audioFileNames = listDirectory(AUDIO_DIRECTORY).filter((name) => name.endsWith('.m4a'));

  return { content: { units, words, conversations, achievements, audioFileNames, allowlist }, problems };
}
