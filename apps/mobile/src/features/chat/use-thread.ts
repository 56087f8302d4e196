import { readUpTo, type Thread, unreadCount } from '@childminder/core/chat';
import { useEffect, useMemo, useState } from 'react';
import { useApi, useDeviceValue, useStore } from '@/data';
import { watchPresence } from '@/platform/presence';
import { sendMessageJob } from './chat-extension';
import { heldThread, lastShownId, refreshThread } from './held-thread';

export function useThread(): Thread {
  const thread = useDeviceValue(heldThread);
  const shownId = useDeviceValue(lastShownId);
  return useMemo(() => readUpTo(thread, shownId), [thread, shownId]);
}

export function useUnreadReplies(): number {
  return unreadCount(useThread());
}

/**
 * Refreshes now, after each pause, and on coming back or reconnecting; never in the background.
 * Tells whether the server answered last time. `pauseMs` must keep its identity.
 */
export function useThreadPolling(pauseMs: (thread: Thread) => number): boolean {
  const api = useApi();
  const store = useStore();
  const [isReachable, setIsReachable] = useState(true);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isWanted = true;
    const pause = (): void => {
      clearTimeout(timer);
      if (isWanted) timer = setTimeout(poll, pauseMs(store.device.get(heldThread)));
    };
    const poll = async (): Promise<void> => {
      setIsReachable(
        await refreshThread({ api, store }, sendMessageJob).then(
          () => true,
          () => false,
        ),
      );
      pause();
    };

    void poll();
    // A message that has just gone out makes a reply likely, and so the pause shorter.
    const stopWatchingQueue = store.queue.changed.subscribe(pause);
    const stopWatchingPresence = watchPresence((event) => {
      if (event !== 'reconnected') isWanted = event === 'foreground';
      clearTimeout(timer);
      if (isWanted) void poll();
    });
    return () => {
      isWanted = false;
      clearTimeout(timer);
      stopWatchingQueue();
      stopWatchingPresence();
    };
  }, [api, store, pauseMs]);

  return isReachable;
}
