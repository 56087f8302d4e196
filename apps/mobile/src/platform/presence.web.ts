import type { WatchPresence } from './presence.types';

export const watchPresence: WatchPresence = (listener) => {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  const onVisibility = (): void => listener(document.hidden ? 'background' : 'foreground');
  window.addEventListener('online', () => listener('reconnected'), options);
  window.addEventListener('focus', onVisibility, options);
  document.addEventListener('visibilitychange', onVisibility, options);
  return () => watching.abort();
};
