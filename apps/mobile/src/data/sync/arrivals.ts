import { NO_YEAR } from '@childminder/core/sync';
import type { DeviceValues } from '../device-values';
import { Signal } from '../signal';
import { positionIn, syncProgress } from './progress';

/** Which records a new device has so far, and which ones somebody waits for. Those are fetched first. */
export class Arrivals {
  /** Something arrived, or somebody began to wait. */
  readonly changed = new Signal();
  private readonly wantedYears = new Set([NO_YEAR]);
  private isAllWanted = false;

  constructor(private readonly device: DeviceValues) {
    device.changed.subscribe(() => this.changed.emit());
  }

  /** The books of that year; without a year, all her records. */
  has(year?: number): boolean {
    const progress = this.device.get(syncProgress);
    return positionIn(progress, undefined).hasCaughtUp || positionIn(progress, year).hasCaughtUp;
  }

  get awaitedYear(): number | undefined {
    return [...this.wantedYears].find((year) => !this.has(year));
  }

  get isAllAwaited(): boolean {
    return this.isAllWanted && !this.has();
  }

  /** Resolves once `has(year)` holds, however many attempts that takes. */
  async waitFor(year?: number): Promise<void> {
    if (this.has(year)) return;
    if (year === undefined) this.isAllWanted = true;
    else this.wantedYears.add(year);
    this.changed.emit();
    while (!this.has(year)) await this.changed.next();
  }
}
