/**
 * Atomic storage on a key-value store whose only atomic operation is writing one key.
 *
 * Each section has two slots. A save writes changed sections to their idle slots and then commits
 * by rewriting the manifest, which names the live slots. A kill before that leaves the old state.
 */
import type { ZodError } from 'zod';

import { createInitialData } from './initialData';
import { appDataSchema, manifestSchema, type AppData, type SectionName } from './schema';

export const STORAGE_VERSION = 1;
const MANIFEST_KEY = 'adim:manifest';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

type Slot = 'a' | 'b';
type Slots = Partial<Record<SectionName, Slot>>;

/** What the key-value store holds: the live slots and, where it was read whole, their data. */
export interface Snapshot {
  slots: Slots;
  sections: Partial<AppData>;
}

export interface LoadResult {
  /** Everything that could be read, with initial values for the rest. */
  data: AppData;
  snapshot: Snapshot;
  /** The raw text of each key that failed validation. */
  unreadableValues: Record<string, string>;
}

export class NewerVersionError extends Error {}

// Not taken from the schema, so that a first launch, with nothing to validate, does not load zod.
const SECTION_NAMES = Object.keys(createInitialData('')) as SectionName[];

function getSlotKey(name: SectionName, slot: Slot): string {
  return `adim:${name}:${slot}`;
}

function parseJsonOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the live slots, or undefined if `text` is not a valid manifest. */
function parseManifest(text: string): Slots | undefined {
  const json = parseJsonOrUndefined(text);
  const version =
    manifestSchema.pick({ version: true }).safeParse(json).data?.version ?? STORAGE_VERSION;
  if (version > STORAGE_VERSION) {
    throw new NewerVersionError(`Stored version ${version} exceeds ${STORAGE_VERSION}`);
  }
  return manifestSchema.safeParse(json).data?.slots;
}

/** Finds the live slots without a manifest. A finished save leaves one slot per section. */
async function findOccupiedSlots(store: KeyValueStore): Promise<Slots> {
  const slots: Slots = {};
  for (const name of SECTION_NAMES) {
    for (const slot of ['a', 'b'] as const) {
      if ((await store.getItem(getSlotKey(name, slot))) !== null) slots[name] = slot;
    }
  }
  return slots;
}

/** Returns the section without its invalid entries, or undefined if no valid section remains. */
function salvageSection(name: SectionName, json: unknown, error: ZodError): unknown {
  const invalidKeys = new Set(error.issues.map((issue) => issue.path[0]));
  if (invalidKeys.has(undefined)) return undefined;
  const validEntries = Object.entries(json as object).filter(([key]) => !invalidKeys.has(key));
  return appDataSchema.shape[name].safeParse(Object.fromEntries(validEntries)).data;
}

/** Reads and validates the stored data. It writes nothing. */
export async function loadAppData(store: KeyValueStore): Promise<LoadResult> {
  const unreadableValues: Record<string, string> = {};
  const manifestText = await store.getItem(MANIFEST_KEY);
  let slots = manifestText === null ? {} : parseManifest(manifestText);
  if (!slots) {
    unreadableValues[MANIFEST_KEY] = manifestText ?? '';
    slots = await findOccupiedSlots(store);
  }

  const data = createInitialData('');
  const sections: Partial<AppData> = {};
  const liveSlots = Object.entries(slots) as [SectionName, Slot][];
  await Promise.all(
    liveSlots.map(async ([name, slot]) => {
      const text = (await store.getItem(getSlotKey(name, slot))) ?? '';
      const json = parseJsonOrUndefined(text);
      const result = appDataSchema.shape[name].safeParse(json);
      if (result.success) {
        Object.assign(sections, { [name]: result.data });
      } else {
        unreadableValues[getSlotKey(name, slot)] = text;
        Object.assign(data, { [name]: salvageSection(name, json, result.error) ?? data[name] });
      }
    })
  );
  return { data: { ...data, ...sections }, snapshot: { slots, sections }, unreadableValues };
}

/** Copies unreadable values to keys that no save touches. */
export async function setAsideValues(
  store: KeyValueStore,
  unreadableValues: Record<string, string>,
  now: Date
): Promise<void> {
  for (const [key, text] of Object.entries(unreadableValues)) {
    await store.setItem(`unreadable:${now.toISOString()}:${key}`, text);
  }
}

/** Writes the sections of `data` that differ from `snapshot`, and returns the new snapshot. */
export async function saveAppData(
  store: KeyValueStore,
  snapshot: Snapshot,
  data: AppData
): Promise<Snapshot> {
  const changedNames = SECTION_NAMES.filter((name) => data[name] !== snapshot.sections[name]);
  const slots = { ...snapshot.slots };
  const staleKeys: string[] = [];
  for (const name of changedNames) {
    const liveSlot = slots[name];
    slots[name] = liveSlot === 'a' ? 'b' : 'a';
    await store.setItem(getSlotKey(name, slots[name]), JSON.stringify(data[name]));
    if (liveSlot) staleKeys.push(getSlotKey(name, liveSlot));
  }
  await store.setItem(MANIFEST_KEY, JSON.stringify({ version: STORAGE_VERSION, slots }));
  // The save is committed. A stale slot that survives is overwritten by a later save.
  await Promise.allSettled(staleKeys.map((key) => store.removeItem(key)));
  return { slots, sections: data };
}
