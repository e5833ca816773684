import { callApi } from '@/lib/api/client';

import type { AuthFormValues } from './data/authForm';
import {
  credentialsSchema,
  syncResponseSchema,
  type Credentials,
  type SyncRequest,
  type SyncResponse,
} from './data/protocol';

export async function postAuthentication(
  path: '/auth/login' | '/auth/signup',
  body: AuthFormValues
): Promise<Credentials> {
  return credentialsSchema.parse(await callApi((client) => client.POST(path, { body })));
}

export async function postPasswordReset(email: string): Promise<void> {
  await callApi((client) => client.POST('/auth/password-reset', { body: { email } }));
}

export async function postSync(token: string, body: SyncRequest): Promise<SyncResponse> {
  return syncResponseSchema.parse(await callApi((client) => client.POST('/sync', { body }), token));
}

export async function deleteServerProfile(token: string): Promise<void> {
  await callApi((client) => client.DELETE('/profile'), token);
}
