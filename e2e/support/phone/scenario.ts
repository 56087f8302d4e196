import { cleanupAsync } from '@testing-library/react-native/pure';
import { hideToast } from '@/ui';
import { Account } from '../account';
import { DEFAULT_NOW, type Start } from '../driver';
import { PhoneDriver } from './phone-driver';

export const { expect } = globalThis;

const RealDate = Date;

/** Only the date moves: timers stay real, since the server is. */
function setClock(now: string) {
  const aheadMs = RealDate.parse(now) - RealDate.now();
  const nowMs = () => RealDate.now() + aheadMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [nowMs()], newTarget),
    get: (target, key) => (key === 'now' ? nowMs : Reflect.get(target, key)),
  });
}

afterEach(async () => {
  await cleanupAsync();
  hideToast();
  globalThis.Date = RealDate;
});

/** Plays the whole app on the SQLite storage, against the real server. */
export function scenario(name: string, start: Start, play: (app: PhoneDriver) => Promise<void>) {
  test(name, async () => {
    const app = new PhoneDriver(await Account.create(globalThis.testHost.server, start));
    setClock(start.now ?? DEFAULT_NOW);
    // The app renders in its own time, as on a phone, and the driver waits for what it shows.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await app.launch();
    await app.begin(start);
    await play(app);
  });
}
