import type { ReceiptMimeType } from '@childminder/core/receipts';
import type { FastifyReply } from 'fastify';
import { type StoredFile, uploadKey } from '../files';
import { ProblemError } from '../http/problem';
import type { Services } from '../services';
import { UPLOAD_NOT_FOUND } from './problems';

export interface UploadRef {
  readonly userId: string;
  readonly id: string;
}

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' } as const;

export function findUploadRow(
  { db }: Pick<Services, 'db'>,
  { userId, id }: UploadRef,
): Promise<{ mimeType: ReceiptMimeType; sha256: string } | undefined> {
  return db
    .selectFrom('uploads')
    .select(['mime_type as mimeType', 'sha256'])
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Looking up by owner makes someone else's file simply absent. */
export async function openUpload(
  services: Services,
  ref: UploadRef,
): Promise<StoredFile & { readonly mimeType: ReceiptMimeType }> {
  const row = await findUploadRow(services, ref);
  const file = row && (await services.files.get(uploadKey(ref.userId, ref.id)));
  if (!file) throw new ProblemError(UPLOAD_NOT_FOUND);
  return { ...file, mimeType: row.mimeType };
}

/** As a download that may load and run nothing, should a browser open it all the same. */
export async function sendUpload(
  reply: FastifyReply,
  services: Services,
  ref: UploadRef,
): Promise<FastifyReply> {
  const { content, mimeType, sizeBytes } = await openUpload(services, ref);
  return reply
    .type(mimeType)
    .header('content-length', sizeBytes)
    .header('content-disposition', `attachment; filename="${ref.id}.${EXTENSIONS[mimeType]}"`)
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(content);
}
