/** Paths relative to the repository root. */
export const UNITS_DIRECTORY = 'content/units';
export const CONVERSATIONS_DIRECTORY = 'content/conversations';
export const AUDIO_DIRECTORY = 'content/audio';
export const WORDS_FILE = 'content/words.json';
export const ACHIEVEMENTS_FILE = 'content/achievements.json';
export const ALLOWLIST_FILE = 'content/allowlist.txt';

export function formatId(id: number): string {
  return String(id).padStart(2, '0');
}

export function getUnitDirectory(unitId: number): string {
  return `${UNITS_DIRECTORY}/${formatId(unitId)}`;
}
