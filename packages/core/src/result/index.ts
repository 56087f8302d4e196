/** The outcome of something that may be refused for an expected reason. */
export type Result<Value, Problem = string> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly problem: Problem };

export function accept<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function refuse<const Problem>(problem: Problem): Result<never, Problem> {
  return { ok: false, problem };
}
