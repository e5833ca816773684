import { http, HttpResponse, type PathParams } from 'msw';

import type { AuthFormValues } from '@/modules/sync/data/authForm';
import type { SyncRequest } from '@/modules/sync/data/protocol';

import { FakeRecordStore } from './fakeRecordStore';

/** The address in the preview build. */
export const API_URL = 'http://127.0.0.1:8091';
export const TEST_LOGIN = { email: 'ayse@example.com', password: 'correct horse' };

export function createErrorResponse(status: number, field?: keyof AuthFormValues) {
  return HttpResponse.json({ detail: `Status ${status} from the fake API.`, field }, { status });
}

/** An in-memory fake of the server's HTTP routes, as msw handlers. */
export function createFakeApi() {
  const usersByEmail = new Map<string, ReturnType<typeof createUser>>();
  let userCount = 0;

  function createUser({ email, password }: AuthFormValues) {
    userCount += 1;
    const credentials = { userId: `user${userCount}`, token: `token${userCount}` };
    return { email, password, credentials, store: new FakeRecordStore() };
  }

  function addUser(login: AuthFormValues) {
    const user = createUser(login);
    usersByEmail.set(login.email, user);
    return user;
  }

  function findTokenUser(request: Request) {
    return [...usersByEmail.values()].find(
      ({ credentials }) => request.headers.get('Authorization') === `Bearer ${credentials.token}`
    );
  }

  const handlers = [
    http.post<PathParams, AuthFormValues>(`${API_URL}/auth/signup`, async ({ request }) => {
      const login = await request.json();
      if (usersByEmail.has(login.email)) return createErrorResponse(409, 'email');
      return HttpResponse.json(addUser(login).credentials);
    }),
    http.post<PathParams, AuthFormValues>(`${API_URL}/auth/login`, async ({ request }) => {
      const { email, password } = await request.json();
      const user = usersByEmail.get(email);
      if (user?.password !== password) return createErrorResponse(401);
      return HttpResponse.json(user.credentials);
    }),
    http.post(`${API_URL}/auth/password-reset`, () => new HttpResponse(null, { status: 202 })),
    http.post<PathParams, SyncRequest>(`${API_URL}/sync`, async ({ request }) => {
      const user = findTokenUser(request);
      if (!user) return createErrorResponse(401);
      return HttpResponse.json(user.store.syncRecords(await request.json()));
    }),
    http.delete(`${API_URL}/profile`, ({ request }) => {
      const user = findTokenUser(request);
      if (!user) return createErrorResponse(401);
      usersByEmail.delete(user.email);
      return new HttpResponse(null, { status: 204 });
    }),
  ];
  return { handlers, usersByEmail, addUser };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
