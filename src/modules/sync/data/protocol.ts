import * as z from 'zod';

import type { components } from '@/lib/api/generated/schema';

export type WireRecord = components['schemas']['SyncRecord'];
export type SyncRequest = components['schemas']['SyncRequest'];

/** Records are validated one by one later, so that a bad one does not fail the response. */
export const syncResponseSchema = z.object({
  records: z.array(z.unknown()),
  lastSyncAt: z.string(),
  rejected: z.array(z.object({ type: z.string(), id: z.string() })),
  hasMore: z.boolean(),
});

export const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
