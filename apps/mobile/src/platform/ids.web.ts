import { v4 as randomUuid } from 'uuid';

/** Not `crypto.randomUUID`, which a page served over plain HTTP lacks. */
export function newId(): string {
  return randomUuid();
}
