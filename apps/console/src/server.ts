import { type ApiProblem, createApiClient } from '@childminder/api';
import { QueryClient } from '@tanstack/react-query';
import { usePreferences, useSession } from './session';

export const api = createApiClient({
  baseUrl: location.origin,
  getToken: () => useSession.getState().token,
  getLanguage: () => usePreferences.getState().language,
});

/** Polling is the retry, and a request made offline should fail in sight instead of waiting unseen. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

/** The server said no. The message is in the agent's language. */
export class Refusal extends Error {
  constructor(readonly problem: ApiProblem) {
    super(problem.detail);
  }
}

function forgetToken(): void {
  useSession.setState({ token: undefined });
  queryClient.clear();
}

/** The data of an answer; a refusal is thrown, as react-query expects. */
export async function dataOf<Data>(request: Promise<{ data?: Data; error?: ApiProblem }>): Promise<Data> {
  const { data, error } = await request;
  if (data !== undefined) return data;
  if (error?.code === 'signed-out') forgetToken();
  // A proxy's error page is no problem document.
  throw error?.detail ? new Refusal(error) : new Error('No answer');
}

export async function signOut(): Promise<void> {
  // The tab forgets the token even if the server cannot be told; it expires there when idle.
  await api.POST('/auth/logout').catch(() => undefined);
  useSession.setState({ drafts: {} });
  forgetToken();
}

export function refreshThreads(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['threads'] });
}
