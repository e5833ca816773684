/**
 * Synthesises the clip of each listening exercise that has none, with espeak-ng and ffmpeg.
 * Existing files are kept, so a recording can replace a clip. Delete a file to make it again.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { getModelAnswer } from '@/modules/grading/logic/gradeExercise';

import { loadContent } from './loadContent';
import { AUDIO_DIRECTORY } from './paths';

const ESPEAK_ARGUMENTS = ['-v', 'tr', '-s', '140', '-a', '90', '--stdout'];
// Below 24 kbit/s, s and ş become hard to tell apart.
const FFMPEG_ARGUMENTS = '-loglevel error -i - -ac 1 -ar 22050 -c:a aac -b:a 24k -bitexact -movflags +faststart'.split(' ');

function synthesiseClip(speech: string, outputPath: string): void {
  const wave = execFileSync('espeak-ng', [...ESPEAK_ARGUMENTS, speech]);
  execFileSync('ffmpeg', [...FFMPEG_ARGUMENTS, outputPath], { input: wave });
}

mkdirSync(AUDIO_DIRECTORY, { recursive: true });
const lessons = loadContent('.').content.units.flatMap(({ unit }) => unit.lessons);
for (const exercise of lessons.flatMap((lesson) => lesson.exercises)) {
  if (exercise.type !== 'listening') continue;
  const outputPath = join(AUDIO_DIRECTORY, exercise.audio);
  if (existsSync(outputPath)) continue;
  synthesiseClip(exercise.speech ?? getModelAnswer(exercise), outputPath);
  console.log(outputPath);
}
