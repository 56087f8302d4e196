import { type AttentionItem, attentionItems } from '@childminder/core/attention';
import type { Books, Expense } from '@childminder/core/records';
import type { Chance } from '../../../../../../scripts/demo/chance';
import type { TestUser } from '../../../../../server/src/testing';
import { memoryFiles } from '../../../features/receipts/testing/memory-files';
import { Uploads } from '../../../features/receipts/uploads';
import { LOSING_REPLIES, type Network, OFFLINE, TestDevice } from '../test-device';
import { Model, type Shown } from './model';
import type { Servers } from './servers';

export const YEAR = 2026;

export class SimulatedDevice extends TestDevice {
  /** An expense in a form that is still open. */
  opened: Expense | undefined;
  user: TestUser | undefined;

  constructor(
    readonly name: string,
    readonly clockErrorMs: number,
    readonly uploads = new Uploads(memoryFiles()),
  ) {
    // The network of each step decides which instance a request goes to.
    super('http://127.0.0.1', { extensions: [uploads.extension] });
    this.network = OFFLINE;
  }

  get isSyncing(): boolean {
    return this.network !== OFFLINE;
  }

  books(): Promise<Books> {
    return this.account.store.books(YEAR);
  }

  async attention(): Promise<AttentionItem[]> {
    return attentionItems(this.account.openRows.troubled, await this.books());
  }

  async shown(id: string): Promise<Shown> {
    const items = (await this.attention()).filter(({ subject }) => subject.id === id);
    return {
      standing: (await this.find(id)) as Expense | undefined,
      rivals: items.map(({ second }) => second.record as Expense),
    };
  }
}

export class World {
  readonly model = new Model();
  readonly log: string[] = [];
  /** Requests that are still on their way, or that will arrive once more. */
  readonly strays: (() => Promise<Response>)[] = [];
  /** The hour entries that were saved and that nobody chose to remove. */
  readonly entryIds = new Set<string>();
  readonly daysOfEntries = new Map<string, string>();
  readonly receiptFiles = new Map<string, Uint8Array>();
  readonly devices: SimulatedDevice[] = [];
  goBackToBackup: (() => Promise<void>) | undefined;
  wasRestored = false;
  private email: string | undefined;
  private lastNumber = 0;

  constructor(
    readonly servers: Servers,
    readonly chance: Chance,
  ) {}

  /** Never the same twice. */
  nextNumber(): number {
    this.lastNumber += 1;
    return this.lastNumber;
  }

  /** The request as something that can be sent any number of times, to any instance. */
  async capture(request: Request): Promise<() => Promise<Response>> {
    const { method, headers } = request;
    const body = method === 'GET' ? undefined : await request.arrayBuffer();
    const { pathname, search } = new URL(request.url);
    return () => fetch(this.chance.pick(this.servers.urls()) + pathname + search, { method, headers, body });
  }

  readonly online: Network = async (request) => (await this.capture(request))();

  readonly losingReplies: Network = async (request) => LOSING_REPLIES(request, await this.capture(request));

  /** Devices are offline except while a step lets them through, so that a seed gives the same run again. */
  async connected(device: SimulatedDevice, network: Network, work = () => device.sync()): Promise<void> {
    device.network = network;
    await work();
    device.network = OFFLINE;
  }

  async signIn(device: SimulatedDevice): Promise<void> {
    const user = await this.servers.signIn(this.email);
    this.email = user.email;
    device.user = user;
    await device.signIn(user);
  }

  async addDevice(name: string, clockErrorMs: number, network = this.online): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(name, clockErrorMs);
    this.devices.push(device);
    await this.connected(device, network, () => this.signIn(device));
    return device;
  }
}
