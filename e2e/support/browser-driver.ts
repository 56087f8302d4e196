import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './account';
import { CONTROL_ROLES, Driver, plain } from './driver';

/** Playwright's types leave this part out. */
interface StoredOrigin {
  readonly indexedDB: { stores: { records: unknown[] }[] }[];
}

export class BrowserDriver extends Driver {
  constructor(
    account: Account,
    readonly page: Page,
  ) {
    super(account);
  }

  private async front(): Promise<Locator> {
    const sheet = this.page.locator('[aria-modal=true]').last();
    return (await sheet.count()) > 0 ? sheet : this.page.locator('#root');
  }

  protected async press(name: RegExp): Promise<boolean> {
    const front = await this.front();
    const control = CONTROL_ROLES.map((role) => front.getByRole(role, { name }))
      .reduce((all, next) => all.or(next))
      .first();
    if ((await control.count()) === 0) return false;
    await control.click();
    return true;
  }

  async text(): Promise<string> {
    const parts = await (await this.front()).evaluateAll((roots) => {
      const read = (node: Node): string[] => {
        if (!(node instanceof Element)) return [];
        if (node.ariaHidden === 'true' || !node.checkVisibility({ opacityProperty: true })) return [];
        const hasOwnText = [...node.childNodes].some((child) => child instanceof Text);
        return hasOwnText ? [node.textContent] : [...node.childNodes].flatMap(read);
      };
      return roots.flatMap(read);
    });
    return plain(parts.join(' '));
  }

  field(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  fill(label: string, text: string): Promise<void> {
    return this.field(label).fill(text);
  }

  valueOf(label: string): Promise<string> {
    return this.field(label).inputValue();
  }

  async setOnline(online: boolean): Promise<void> {
    // Going offline before the app has installed itself would test a first visit, not her daily use.
    if (!online) await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(!online);
  }

  async goto(path: string): Promise<void> {
    await this.page.goto(this.account.server.url + path);
  }

  /** Goes to an address as the browser's back button does, without loading the app again. */
  async visit(path: string): Promise<void> {
    await this.page.evaluate((address) => {
      const isThere = location.pathname + location.search === address;
      for (const title of document.querySelectorAll('h1'))
        title.toggleAttribute('data-left', !isThere && title.matches(':not([aria-hidden=true] *)'));
      if (isThere) return;
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await this.page.getByRole('heading', { level: 1 }).and(this.page.locator(':not([data-left])')).waitFor();
  }

  /** Taps a control that asks for a file, and picks this one. */
  async chooseFile(
    control: string,
    content: string | Uint8Array,
    { name = 'download', mimeType = 'application/octet-stream' } = {},
  ): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(control)]);
    await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  /** Everything that this browser keeps in IndexedDB. */
  async storedRowCount(): Promise<number> {
    const { origins } = await this.page.context().storageState({ indexedDB: true });
    return (origins as unknown as StoredOrigin[])
      .flatMap(({ indexedDB }) => indexedDB)
      .flatMap(({ stores }) => stores)
      .flatMap(({ records }) => records).length;
  }

  /** What axe finds, by all its rules or only these. */
  async accessibilityFaults(rules?: readonly string[]): Promise<string[]> {
    // Legacy mode saves opening a second page, which only frames need.
    const axe = new AxeBuilder({ page: this.page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await (rules ? axe.withRules([...rules]) : axe).analyze();
    return violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`,
    );
  }

  async expectAccessible(): Promise<void> {
    expect(await this.accessibilityFaults()).toEqual([]);
  }
}
