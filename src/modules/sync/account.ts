import type { SecureStore } from '@/adapters/secureStore';
import { isUnauthorized } from '@/lib/api/client';
import { createDeviceId } from '@/state/deviceId';
import { updateAppData, useAppData } from '@/state/store';

import { deleteServerProfile } from './api';
import type { Credentials } from './data/protocol';
import { clearProgress, endSession, expireSession, startSession } from './logic/session';
import { deleteToken, readToken, storeToken } from './tokenStore';

export type Account = Credentials & { email: string };
/** What happens to this device's progress at sign-in. */
export type ProgressChoice = 'merge' | 'replace';
export type DeletionOutcome = 'deleted' | 'expired';

export async function signIn(
  secureStore: SecureStore,
  { userId, token, email }: Account,
  choice: ProgressChoice
): Promise<void> {
  await storeToken(secureStore, { userId, token });
  updateAppData((data) => {
    const keptData = choice === 'replace' ? clearProgress(data, createDeviceId()) : data;
    return startSession(keptData, { userId, email });
  });
}

export async function signOut(secureStore: SecureStore): Promise<void> {
  updateAppData(endSession);
  await deleteToken(secureStore);
}

/** Removes the server's data and keeps the device's. Without a valid token it only expires the session. */
export async function deleteProfile(secureStore: SecureStore): Promise<DeletionOutcome> {
  try {
    const token = await readToken(secureStore, useAppData.getState().sync.userId);
    if (token) {
      await deleteServerProfile(token);
      await signOut(secureStore);
      return 'deleted';
    }
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
  }
  updateAppData(expireSession);
  return 'expired';
}
