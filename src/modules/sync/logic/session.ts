import { createInitialData } from '@/state/initialData';
import { buildCollections } from '@/state/records';
import type { AppData } from '@/state/schema';

export interface Profile {
  userId: string;
  email: string;
}

/** Returns whether the learner has signed in and not out. The token may have expired since. */
export function hasSession(data: AppData): boolean {
  return data.sync.session !== 'none';
}

/** Returns whether this device's records were last synced with a profile other than `userId`. */
export function isDifferentUser(data: AppData, userId: string): boolean {
  return data.sync.userId !== null && data.sync.userId !== userId;
}

/** Makes the next sync download everything. */
export function resetCursor(sync: AppData['sync']): AppData['sync'] {
  return { ...sync, since: null, summaryJson: null };
}

function queueAllRecords(data: AppData): AppData {
  const collections = buildCollections((type) =>
    Object.fromEntries(
      Object.entries(data[type]).map(([id, record]) => [id, { ...record, isQueued: true }])
    )
  );
  return { ...data, ...collections };
}

/** Signs in and ends onboarding. A profile that is new to this device gets all of its records. */
export function startSession(data: AppData, { userId, email }: Profile): AppData {
  const isSameUser = data.sync.userId === userId;
  const sync = isSameUser ? data.sync : createInitialData(data.device.deviceId).sync;
  return {
    ...(isSameUser ? data : queueAllRecords(data)),
    device: { ...data.device, hasOnboarded: true },
    sync: { ...sync, session: 'active', userId, email },
  };
}

/** Empties this device, for a learner who wants only the progress of the profile they sign in to. */
export function clearProgress(data: AppData, newDeviceId: string): AppData {
  return { ...createInitialData(newDeviceId), device: { ...data.device, deviceId: newDeviceId } };
}

export function expireSession(data: AppData): AppData {
  return { ...data, sync: { ...data.sync, session: 'expired' } };
}

/** Keeps every record, the queue and the cursor, so that the same user can carry on later. */
export function endSession(data: AppData): AppData {
  return { ...data, sync: { ...data.sync, session: 'none', email: null } };
}
