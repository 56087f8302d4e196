import { isFileProblem } from '@childminder/core/receipts';
import type { Receipt, StorageProblem, WriteProblem } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { answerTo } from '@/data/connection';
import { type DataExtension, defineJob, type JobContext, type JobOutcome } from '@/data/queue/job';
import { refuseForStorage } from '@/data/storage/storage-problem';
import type { DeviceFiles } from '@/platform/device-files.types';

export type FetchProblem = 'missing' | 'unreachable';

/** Receipt files and chat images, by id: kept on the device, sent to the server and fetched from it. */
export class Uploads {
  /** Its id and payload are the receipt's id. */
  readonly job = defineJob<string>({ type: 'upload', run: (id, context) => this.send(context, id) });

  readonly extension: DataExtension = {
    jobs: [this.job],
    afterCatchingUp: (context) => this.compareWithServer(context),
    clear: (userId) => this.filesOf(userId).clear(),
  };

  constructor(readonly filesOf: (userId: string) => DeviceFiles) {}

  keep({ userId }: JobContext, id: string, bytes: Uint8Array): Promise<Result<void, StorageProblem>> {
    return this.filesOf(userId).put(id, bytes).then(accept, refuseForStorage);
  }

  /** Keeps the file and queues its upload. */
  async add(context: JobContext, id: string, bytes: Uint8Array): Promise<Result<void, StorageProblem>> {
    const kept = await this.keep(context, id, bytes);
    return kept.ok ? context.store.queue.add(this.job, id, id) : kept;
  }

  /** In this order a crash leaves no receipt without its file, and the next start queues the upload. */
  async addReceipt(
    context: JobContext,
    receipt: Receipt,
    bytes: Uint8Array,
  ): Promise<Result<void, WriteProblem>> {
    const kept = await this.keep(context, receipt.id, bytes);
    if (!kept.ok) return kept;
    const written = await context.store.write({ save: [receipt] });
    if (!written.ok) {
      await this.filesOf(context.userId).remove(receipt.id);
      return written;
    }
    const queued = await context.store.queue.add(this.job, receipt.id, receipt.id);
    if (!queued.ok) await written.value.undo();
    return queued;
  }

  async send({ userId, uploadApi }: JobContext, id: string): Promise<JobOutcome> {
    const file = await this.filesOf(userId).formPart(id);
    if (!file) return { refused: 'file-unreadable' };

    const form = new FormData();
    form.append('receiptId', id);
    form.append('file', file);
    const sent = await answerTo(
      uploadApi.POST('/uploads', { body: { receiptId: id, file: '' }, bodySerializer: () => form }),
    );
    if (sent.ok || sent.problem.code === 'upload-exists') return 'done';
    return isFileProblem(sent.problem.code) ? { refused: sent.problem.code } : 'retry';
  }

  /** From the device, or else from the server, after which the device keeps it. */
  async read(context: JobContext, id: string): Promise<Result<Uint8Array, FetchProblem>> {
    const kept = await this.filesOf(context.userId).get(id);
    if (kept) return accept(kept);

    const fetched = await answerTo(
      context.api.GET('/uploads/{receiptId}', {
        params: { path: { receiptId: id } },
        parseAs: 'arrayBuffer',
      }),
    );
    if (!fetched.ok) return refuse(fetched.problem.code === 'receipt-not-found' ? 'missing' : 'unreachable');
    const bytes = new Uint8Array(fetched.value);
    // A full device still gets its bytes, and fetches them again next time.
    await this.keep(context, id, bytes);
    return accept(bytes);
  }

  /** Sends again what the server has lost, and drops the files of deleted receipts. */
  private async compareWithServer({ api, store, userId }: JobContext): Promise<void> {
    const files = this.filesOf(userId);
    const ids = await files.names();
    if (ids.length === 0) return;

    // Read first: an upload that ends during the request would otherwise look lost.
    const jobs = new Map(store.queue.jobs(this.job).map((job) => [job.id, job]));
    const inventory = await answerTo(api.GET('/uploads'));
    if (!inventory.ok) throw new Error(`The server did not list its files: ${inventory.problem.code}`);
    const [stored, deleted] = [new Set(inventory.value.storedIds), new Set(inventory.value.deletedIds)];

    for (const id of ids.filter((id) => !stored.has(id) || deleted.has(id))) {
      const job = jobs.get(id);
      if (job && job.state !== 'refused') continue;
      if (await store.find(id)) {
        if (!job && !stored.has(id)) await store.queue.add(this.job, id, id);
      } else if (deleted.has(id)) {
        await store.queue.remove(id);
        await files.remove(id);
      }
    }
  }
}
