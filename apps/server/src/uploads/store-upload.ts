import { hash, randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MAX_ACCOUNT_FILE_BYTES, type ReceiptMimeType } from '@childminder/core/receipts';
import { readWhole, uploadKey } from '../files';
import { ProblemError } from '../http/problem';
import type { Sandbox } from '../receipt-reading/sandbox';
import type { Services } from '../services';
import { findUploadRow, type UploadRef } from './find-upload';
import { fileRefusal, UPLOAD_EXISTS } from './problems';

/** Where a file waits until it has passed its checks. */
export const INCOMING_PREFIX = 'incoming/';

interface CheckedFile {
  readonly mimeType: ReceiptMimeType;
  readonly sizeBytes: number;
  readonly sha256: string;
}

async function usedBytes({ db }: Services, userId: string): Promise<number> {
  const { total } = await db
    .selectFrom('uploads')
    .select((eb) => eb.fn.sum('size_bytes').as('total'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(total);
}

function check({ files }: Services, checker: Sandbox, key: string): Promise<CheckedFile> {
  return checker.inTurn(async (run) => {
    const bytes = await readWhole(files, key);
    const mimeType = await run('check', { bytes });
    if (!mimeType.ok) throw fileRefusal(mimeType.problem);
    return { mimeType: mimeType.value, sizeBytes: bytes.length, sha256: hash('sha256', bytes) };
  });
}

/** A file never changes, since devices keep their copies. Sending it again succeeds, and mends a lost one. */
export async function storeUpload(
  services: Services,
  checker: Sandbox,
  { content, ...ref }: UploadRef & { readonly content: Readable },
): Promise<CheckedFile> {
  const { db, files } = services;
  const incomingKey = INCOMING_PREFIX + randomUUID();
  const key = uploadKey(ref.userId, ref.id);
  try {
    await files.put(incomingKey, content);
    const file = await check(services, checker, incomingKey);
    const earlier = await findUploadRow(services, ref);
    if (earlier && earlier.sha256 !== file.sha256) throw new ProblemError(UPLOAD_EXISTS);
    if (!earlier && (await usedBytes(services, ref.userId)) + file.sizeBytes > MAX_ACCOUNT_FILE_BYTES) {
      throw fileRefusal('account-storage-full');
    }

    await files.move(incomingKey, key);
    await db
      .insertInto('uploads')
      .values({
        user_id: ref.userId,
        id: ref.id,
        mime_type: file.mimeType,
        size_bytes: file.sizeBytes,
        sha256: file.sha256,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute()
      .catch(async (error: unknown) => {
        // The account may have been deleted meanwhile, and then no file of it may stay.
        if (!(await findUploadRow(services, ref))) await files.remove(key);
        throw error;
      });
    return file;
  } finally {
    await files.remove(incomingKey);
  }
}
