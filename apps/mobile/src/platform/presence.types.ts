export type PresenceEvent = 'reconnected' | 'foreground' | 'background';

/** Tells when the network comes back and when she turns to or from the app. Returns the way to stop. */
export type WatchPresence = (listener: (event: PresenceEvent) => void) => () => void;
