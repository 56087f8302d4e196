import { sumBy } from '@childminder/core/amounts';
import { MAX_MAIL_BYTES } from '@childminder/core/receipt-book';
import type { ExportJob } from '@childminder/core/records';
import type { YearReport } from '@childminder/core/year-report';
import { useState } from 'react';
import { type Store, useProfile, useStore } from '@/data';
import type { BuiltPackage } from '@/platform/exports/build-package';
import { newId } from '@/platform/ids';
import { sendParcel } from '@/platform/share';
import type { Handover, MailDraft } from '@/platform/share.types';
import { reportWrite, showToast, useText } from '@/ui';
import type { LongTask } from '@/ui/long-task';
import { shareText } from '@/ui/use-share-pdf';
import { accountantText } from './text';
import { usePackageOrder } from './use-package-order';

export interface ReadyPackage extends BuiltPackage {
  readonly job: ExportJob;
  readonly sizeBytes: number;
  readonly isTooLargeToMail: boolean;
  /** Absent without the accountant's address, or when the package is too large. */
  readonly mail: MailDraft | undefined;
  /** Absent while she is asked whether to go on. */
  readonly handover?: Handover;
}

export interface Sending {
  readonly shown: ReadyPackage | undefined;
  /** Builds the package and, unless there is something to tell her first, hands it over. */
  start(): Promise<void>;
  handOver(ready: ReadyPackage): Promise<void>;
  close(): void;
}

/** A history that cannot be written is reported, but never holds up the files. */
async function logJob(store: Store, job: ExportJob, state: ExportJob['state']): Promise<void> {
  reportWrite(await store.write({ save: [{ ...job, state }] }));
}

function useMailDraft(year: number): MailDraft | undefined {
  const t = useText(accountantText);
  const { accountantEmail: to, displayName } = useProfile();
  return to === undefined
    ? undefined
    : { to, subject: t.subject(year, displayName), body: t.body(year, displayName) };
}

function readied(built: BuiltPackage, job: ExportJob, mail: MailDraft | undefined): ReadyPackage {
  const sizeBytes = sumBy(built.files, ({ content }) => content.length);
  const isTooLargeToMail = sizeBytes > MAX_MAIL_BYTES;
  const files = built.files.map(({ name }) => name);
  return {
    ...built,
    job: { ...job, files },
    sizeBytes,
    isTooLargeToMail,
    mail: isTooLargeToMail ? undefined : mail,
  };
}

export function useSendToAccountant(report: YearReport, task: LongTask): Sending {
  const t = useText(accountantText);
  const { failed } = useText(shareText);
  const store = useStore();
  const orderWith = usePackageOrder(report);
  const mail = useMailDraft(report.year);
  const [shown, setShown] = useState<ReadyPackage>();

  const fail = (job: ExportJob): Promise<void> => {
    setShown(undefined);
    showToast(failed);
    return logJob(store, job, 'failed');
  };

  const handOver = async (ready: ReadyPackage): Promise<void> => {
    const handover = await sendParcel(ready).catch(console.error);
    if (!handover) return fail(ready.job);
    if (handover !== 'cancelled') await logJob(store, ready.job, 'shared');
    setShown({ ...ready, handover });
  };

  const start = async (): Promise<void> => {
    const createdAt = new Date().toISOString();
    const job: ExportJob = {
      id: newId(),
      kind: 'exportJob',
      year: report.year,
      createdAt,
      files: [],
      state: 'building',
    };
    await logJob(store, job, 'building');
    const built = await task.run(t.building, async (onProgress) =>
      (await import('@/platform/file-tools')).buildPackage(orderWith(onProgress)),
    );
    if (!built.ok)
      return built.problem === 'failed' ? fail(job) : void (await store.write({ remove: [job.id] }));

    const ready = readied(built.value, job, mail);
    await logJob(store, ready.job, 'ready');
    return ready.gaps.length > 0 || ready.isTooLargeToMail ? setShown(ready) : handOver(ready);
  };

  return { shown, start, handOver, close: () => setShown(undefined) };
}
