import { FixedOffsetZone, Zone, type ZoneOffsetFormat } from 'luxon';

/** 01:00 UTC on the last Sunday of March (2) or October (9), when the EU moves its clocks. */
function clockChangeMs(year: number, monthIndex: 2 | 9): number {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31));
  return Date.UTC(year, monthIndex, 31 - lastDay.getUTCDay(), 1);
}

/** Europe/Amsterdam from 1996 on. Luxon's own named zones need parts of Intl that Hermes lacks. */
class AmsterdamZone extends Zone {
  override get type(): string {
    return 'amsterdam';
  }
  override get name(): string {
    return 'Europe/Amsterdam';
  }
  override get isUniversal(): boolean {
    return false;
  }
  override get isValid(): true {
    return true;
  }
  override offset(ms: number): number {
    const year = new Date(ms).getUTCFullYear();
    return ms >= clockChangeMs(year, 2) && ms < clockChangeMs(year, 9) ? 120 : 60;
  }
  override offsetName(ms: number): string {
    return this.offset(ms) === 120 ? 'CEST' : 'CET';
  }
  override formatOffset(ms: number, format: ZoneOffsetFormat): string {
    return FixedOffsetZone.instance(this.offset(ms)).formatOffset(ms, format);
  }
  override equals(other: Zone): boolean {
    return other.type === this.type;
  }
}

/** Options for every luxon call. With a locale given, luxon never asks Intl for one. */
export const IN_AMSTERDAM = { zone: new AmsterdamZone(), locale: 'en-US' } as const;
