import createClient, { type Client } from 'openapi-fetch';
import * as z from 'zod';

import type { paths } from './generated/schema';

export const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({
  detail: z.string(),
  field: z.enum(['email', 'password']).optional().catch(undefined),
});

/** The server answered with a status outside 2xx. */
export class ApiError extends Error {
  readonly status: number;
  /** Undefined if the body is not the server's own, such as a proxy's error page. */
  readonly body: z.infer<typeof errorBodySchema> | undefined;

  constructor(status: number, body?: unknown) {
    super(`The server answered with status ${status}`);
    this.status = status;
    this.body = errorBodySchema.safeParse(body).data;
  }
}

/** No usable response arrived within `REQUEST_TIMEOUT_MS`. The server may have acted on the request. */
export class NetworkError extends Error {}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Returns the server's address without a final slash, or undefined in a build that has none. */
export function getApiUrl(): string | undefined {
  return process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || undefined;
}

/** Sends one request and returns its body. Throws `ApiError` or `NetworkError`. */
export async function callApi<Body>(
  sendRequest: (
    client: Client<paths>
  ) => Promise<{ data?: Body; error?: unknown; response: Response }>,
  token?: string
): Promise<Body | undefined> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No response within ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
  });
  const client = createClient<paths>({
    baseUrl: getApiUrl(),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal: controller.signal,
  });
  const { data, error, response } = await Promise.race([sendRequest(client), timeout])
    .catch((cause: unknown) => {
      throw new NetworkError('The request failed or timed out', { cause });
    })
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw new ApiError(response.status, error);
  return data;
}
