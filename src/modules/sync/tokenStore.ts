import type { SecureStore } from '@/adapters/secureStore';

import { credentialsSchema, type Credentials } from './data/protocol';

/** The token is stored with its user, because the keychain and the app's data can get out of step. */
export function storeToken(secureStore: SecureStore, credentials: Credentials): Promise<void> {
  return secureStore.setItem('token', JSON.stringify(credentials));
}

/** Resolves to undefined unless a token of `userId` is stored. */
export async function readToken(
  secureStore: SecureStore,
  userId: string | null
): Promise<string | undefined> {
  const text = await secureStore.getItem('token');
  const credentials = credentialsSchema.safeParse(text && JSON.parse(text)).data;
  return credentials?.userId === userId ? credentials.token : undefined;
}

/** A token that survives a failed deletion is not used again, because its session has ended. */
export function deleteToken(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem('token').catch(() => undefined);
}
