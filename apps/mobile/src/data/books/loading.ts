/** A promise that says when it is over, which lets React's `use` go on without suspending. */
export type Loading = Promise<void> & { status?: 'pending' | 'fulfilled' | 'rejected' };

export function loading(work: Promise<unknown>): Loading {
  const promise: Loading = work.then(() => {
    promise.status = 'fulfilled';
  });
  return promise;
}

export const LOADED: Loading = Object.assign(Promise.resolve(), { status: 'fulfilled' as const });
