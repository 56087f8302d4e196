import { setTimeout as sleep } from 'node:timers/promises';
import type { AnyRecord } from '@childminder/core/records';
import type { Account } from './account';

const PATIENCE_MS = 20_000;
export const DEFAULT_NOW = '2026-06-15T10:00:00+02:00';
export const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link'] as const;

/** How a scenario starts: signed in, on the dashboard, with a profile unless `records` brings its own. */
export interface Start {
  /** The device's clock, which runs on from there. */
  readonly now?: string;
  readonly records?: readonly AnyRecord[];
  /** Stops at Setup instead. */
  readonly isNew?: boolean;
}

export function plain(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The whole name first; else a name that starts with these words, as a row's starts with its title. */
function namePatterns(name: string | RegExp): RegExp[] {
  if (typeof name !== 'string') return [name];
  const words = plain(name)
    .replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')
    .replaceAll(' ', '\\s*');
  return [new RegExp(`^${words}$`), new RegExp(`^${words}`)];
}

/** Uses the app as she does, by what it shows. One scenario runs in Chromium and on both phone presets. */
export abstract class Driver {
  taps = 0;

  constructor(readonly account: Account) {}

  protected abstract press(pattern: RegExp): Promise<boolean>;
  /** All that is shown, or only the open sheet, with single spaces between the parts. */
  abstract text(): Promise<string>;
  abstract fill(label: string, text: string): Promise<void>;
  abstract valueOf(label: string): Promise<string>;
  abstract setOnline(online: boolean): Promise<void>;

  async until(isSo: () => Promise<boolean> | boolean, wanted: string): Promise<void> {
    const deadline = performance.now() + PATIENCE_MS;
    while (!(await isSo())) {
      if (performance.now() > deadline)
        throw new Error(`Waited for ${wanted}. The screen says:\n${await this.text()}`);
      await sleep(25);
    }
  }

  /** Taps each control in turn. */
  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.until(async () => {
        for (const pattern of namePatterns(name)) if (await this.press(pattern)) return true;
        return false;
      }, `a control named "${name}"`);
      this.taps++;
    }
  }

  private async shows(text: string | RegExp): Promise<boolean> {
    const shown = await this.text();
    return typeof text === 'string' ? shown.includes(plain(text)) : text.test(shown);
  }

  /** A row reads as its title, value and subtitle: `see('Winst € 28.000')`. */
  async see(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await this.until(() => this.shows(text), `"${text}"`);
  }

  /** First `see` something that proves that the right screen is up. */
  async seeNo(text: string | RegExp): Promise<void> {
    await this.until(async () => !(await this.shows(text)), `"${text}" to go`);
  }

  async signIn(account = this.account): Promise<void> {
    await this.fill('E-mailadres', account.email);
    await this.tap('Stuur mij een code');
    await this.see('Vul je code in');
    await this.fill('Code', await account.mailedCode());
    await this.tap('Inloggen');
  }

  async begin({ isNew }: Start): Promise<void> {
    await this.signIn();
    await this.see(isNew ? 'Stap 1 van 2' : 'Uren Geld Agenda');
    this.taps = 0;
  }
}
