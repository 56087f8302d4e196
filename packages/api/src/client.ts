import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;
export type ApiProblem = components['schemas']['Problem'];

export interface ApiClientOptions {
  readonly baseUrl: string;
  readonly getToken?: () => string | undefined;
  /** For mails and for the `detail` of a problem. */
  readonly getLanguage?: () => string;
  readonly timeoutMs?: number;
  readonly fetch?: (request: Request, init: RequestInit) => Promise<Response>;
}

/** A call gives `{ data }` or `{ error }`, and rejects when no answer starts in time or the network fails. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, getToken, getLanguage, timeoutMs = REQUEST_TIMEOUT_MS } = options;

  async function fetchWithSession(request: Request): Promise<Response> {
    const token = getToken?.();
    if (token) request.headers.set('authorization', `Bearer ${token}`);
    if (getLanguage) request.headers.set('accept-language', getLanguage());

    // React Native has neither AbortSignal.timeout nor AbortSignal.any.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    if (request.signal?.aborted) abort();
    request.signal?.addEventListener('abort', abort);
    const timer = setTimeout(abort, timeoutMs);
    try {
      return await (options.fetch ?? fetch)(request, { signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  return createClient<paths>({ baseUrl, fetch: fetchWithSession });
}
