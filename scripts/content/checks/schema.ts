import type { z } from 'zod';

import type { Problem } from '../types';

/** Formats `path` from the innermost object with a string `id`, such as an exercise. */
function describeLocation(json: unknown, path: PropertyKey[]): string {
  let parts: string[] = [];
  let value = json;
  for (const key of path) {
    value = (value as Record<PropertyKey, unknown> | undefined)?.[key];
    const id = (value as { id?: unknown } | undefined)?.id;
    parts = typeof id === 'string' ? [id] : [...parts, String(key)];
  }
  return parts.join('.');
}

export function parseJson<Value>(
  file: string,
  text: string,
  schema: z.ZodType<Value>
): { value?: Value; problems: Problem[] } {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    return { problems: [{ file, message: `invalid JSON: ${(error as Error).message}` }] };
  }
  const result = schema.safeParse(json);
  const problems: Problem[] = (result.error?.issues ?? []).map(({ path, message }) => ({
    file,
    location: describeLocation(json, path),
    message,
  }));
  if (text !== text.normalize('NFC')) {
    problems.push({ file, message: 'text is not in Unicode normalization form NFC' });
  }
  return { value: result.data, problems };
}
