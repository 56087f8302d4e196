import type { FulfilledReactPromise } from 'react';

/** A promise that says when it is over, which lets React's `use` go on without suspending. */
export type Loading = Promise<void>;

function markAsOver(promise: Loading): Loading {
  const marks: Pick<FulfilledReactPromise<void>, 'status' | 'value'> = {
    status: 'fulfilled',
    value: undefined,
  };
  return Object.assign(promise, marks);
}

export function loading(work: Promise<void>): Loading {
  const promise: Loading = work.then(() => void markAsOver(promise));
  return promise;
}

export function isOver(promise: Loading): boolean {
  return 'status' in promise && promise.status === 'fulfilled';
}

export const LOADED = markAsOver(Promise.resolve());
