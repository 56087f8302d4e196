import { deviceValue } from '../device-values';

interface Position {
  readonly revision: number;
  /** False until this device has once read all that the server had. */
  readonly hasCaughtUp: boolean;
}

/** How far this device has read. A year, where one is named, is read ahead of the rest on a new device. */
export interface Progress extends Position {
  readonly epoch: string;
  readonly years?: Readonly<Record<number, Position>>;
}

export const syncProgress = deviceValue<Progress | undefined>('sync-progress', undefined);

const START: Position = { revision: 0, hasCaughtUp: false };

export function positionIn(progress: Progress | undefined, year: number | undefined): Position {
  return (year === undefined ? progress : progress?.years?.[year]) ?? START;
}

export function movedTo(progress: Progress, year: number | undefined, position: Position): Progress {
  if (year !== undefined) return { ...progress, years: { ...progress.years, [year]: position } };
  return position.hasCaughtUp ? { epoch: progress.epoch, ...position } : { ...progress, ...position };
}

/** Revisions count anew, and what has arrived stays. */
export function atStartOf(epoch: string, earlier: Progress | undefined): Progress {
  const start = { epoch, revision: 0, hasCaughtUp: earlier?.hasCaughtUp ?? false };
  const arrived = Object.entries(earlier?.years ?? {}).filter(([, { hasCaughtUp }]) => hasCaughtUp);
  return arrived.length > 0 ? { ...start, years: Object.fromEntries(arrived) } : start;
}
