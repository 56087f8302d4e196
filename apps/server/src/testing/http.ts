import type { ProblemBody } from '../http/problem';

export interface Answer {
  readonly status: number;
  readonly headers: Headers;
  readonly text: string;
  readonly problem: ProblemBody | undefined;
}

interface Call {
  readonly method?: string;
  readonly token?: string;
  readonly headers?: Record<string, string>;
  /** A string goes as it is, so that it can be broken. */
  readonly body?: unknown;
}

/** A request that the typed client would not let us make. A POST if it has a body. */
export async function call(url: string, { method, token, headers, body }: Call = {}): Promise<Answer> {
  const response = await fetch(url, {
    method: method ?? (body === undefined ? 'GET' : 'POST'),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return readAnswer(response);
}

export async function readAnswer(response: Response): Promise<Answer> {
  const text = await response.text();
  const isProblem =
    text !== '' && response.headers.get('content-type')?.startsWith('application/problem+json');
  return {
    status: response.status,
    headers: response.headers,
    text,
    problem: isProblem ? JSON.parse(text) : undefined,
  };
}
