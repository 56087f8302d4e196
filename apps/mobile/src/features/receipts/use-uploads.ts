import type { StorageProblem } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import { useEffect, useMemo, useState } from 'react';
import { type Job, type JobContext, type JobOutcome, useJobContext, useJobs } from '@/data';
import { deviceFiles } from '@/platform/device-files';
import type { FileAddress } from '@/platform/device-files.types';
import { type FetchProblem, Uploads } from './uploads';

export const uploads = new Uploads(deviceFiles);
export const receiptsExtension = uploads.extension;

/** For use inside another feature's job. */
export function sendUpload(id: string, context: JobContext): Promise<JobOutcome> {
  return uploads.send(context, id);
}

interface AccountUploads {
  read(id: string): Promise<Result<Uint8Array, FetchProblem>>;
  /** Without asking the server. */
  readKept(id: string): Promise<Uint8Array | undefined>;
  add(id: string, bytes: Uint8Array): Promise<Result<void, StorageProblem>>;
  keep(id: string, bytes: Uint8Array): Promise<Result<void, StorageProblem>>;
}

export function useUploads(): AccountUploads {
  const context = useJobContext();
  return useMemo(
    () => ({
      read: (id) => uploads.read(context, id),
      readKept: (id) => uploads.filesOf(context.userId).get(id),
      add: (id, bytes) => uploads.add(context, id, bytes),
      keep: (id, bytes) => uploads.keep(context, id, bytes),
    }),
    [context],
  );
}

type AddressProblem = FetchProblem | 'storage-full';

async function findAddress(
  context: JobContext,
  id: string,
  mimeType: string,
): Promise<Result<FileAddress, AddressProblem>> {
  const files = uploads.filesOf(context.userId);
  const kept = await files.address(id, mimeType);
  if (kept) return accept(kept);
  const read = await uploads.read(context, id);
  if (!read.ok) return read;
  const fetched = await files.address(id, mimeType);
  return fetched ? accept(fetched) : refuse('storage-full');
}

export interface UploadAddress {
  /** Neither is set while the file is on its way. */
  readonly uri?: string;
  readonly problem?: AddressProblem;
  retry(): void;
}

/** An address for an `Image`. Fetches the file if this device lacks it. */
export function useUploadAddress(id: string, mimeType: string): UploadAddress {
  const context = useJobContext();
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState<Omit<UploadAddress, 'retry'>>({});

  // biome-ignore lint/correctness/useExhaustiveDependencies: another attempt is a reason to run again
  useEffect(() => {
    let isCurrent = true;
    const finding = findAddress(context, id, mimeType).catch(() => refuse('unreachable'));
    void finding.then((found) => {
      if (isCurrent) setState(found.ok ? { uri: found.value.uri } : { problem: found.problem });
    });
    return () => {
      isCurrent = false;
      setState({});
      void finding.then((found) => found.ok && found.value.release());
    };
  }, [context, id, mimeType, attempt]);

  return { ...state, retry: () => setAttempt(attempt + 1) };
}

/** Undefined once the server has the file. */
export function useUploadJob(id: string): Job<string> | undefined {
  return useJobs(uploads.job).find((job) => job.id === id);
}
