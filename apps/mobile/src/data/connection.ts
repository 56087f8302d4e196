import { type ApiClient, type ApiClientOptions, type ApiProblem, createApiClient } from '@childminder/api';
import { accept, type Result, refuse } from '@childminder/core/result';

/** A 15 MB receipt needs more than the usual ten seconds before the server can answer. */
const UPLOAD_TIMEOUT_MS = 120_000;

export type ServerAccess = Pick<ApiClientOptions, 'baseUrl' | 'fetch' | 'getLanguage'>;

export interface Connection {
  readonly api: ApiClient;
  /** The same, with the patience that sending a file takes. */
  readonly uploadApi: ApiClient;
}

/** A code from the server with its explanation in her language, or `unreachable` or a storage problem. */
export interface Failure {
  readonly code: string;
  readonly detail?: string;
}

const UNREACHABLE: Failure = { code: 'unreachable' };

/** A proxy in front of a server that is down answers with a page of its own, which names no code. */
function failureOf(error: unknown): Failure {
  const { code, detail } = Object(error) as Partial<ApiProblem>;
  return code ? { code, detail } : UNREACHABLE;
}

export async function answerTo<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Result<Data, Failure>> {
  const answer = await call.catch(() => undefined);
  return answer?.response.ok ? accept(answer.data as Data) : refuse(failureOf(answer?.error));
}

export interface Credentials {
  getToken(): string | undefined;
  onRefused(token: string, code: 'signed-out' | 'account-deleted'): void;
}

export function connect(server: ServerAccess, { getToken, onRefused }: Credentials): Connection {
  async function watchedFetch(request: Request, init: RequestInit): Promise<Response> {
    const token = getToken();
    if (!token) throw new Error('Nobody is signed in.');
    const response = await (server.fetch ?? fetch)(request, init);
    if (response.status !== 401) return response;

    const body = await response
      .clone()
      .json()
      .catch(() => undefined);
    onRefused(token, failureOf(body).code === 'account-deleted' ? 'account-deleted' : 'signed-out');
    return response;
  }

  const options = { ...server, getToken, fetch: watchedFetch };
  return {
    api: createApiClient(options),
    uploadApi: createApiClient({ ...options, timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}
