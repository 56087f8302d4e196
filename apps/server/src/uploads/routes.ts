import { Readable } from 'node:stream';
import { stored } from '@childminder/core/fields';
import { MAX_RECEIPT_BYTES, receipt } from '@childminder/core/records';
import multipart, { type MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { App } from '../http/app';
import { ProblemError } from '../http/problem';
import { openSandbox } from '../receipt-reading/sandbox';
import type { Services } from '../services';
import { sendUpload } from './find-upload';
import { inventory, takeInventory } from './inventory';
import { fileRefusal, UPLOAD_MALFORMED } from './problems';
import { storeUpload } from './store-upload';

const LIMITS = { fileSize: MAX_RECEIPT_BYTES, files: 1, fields: 5, fieldSize: 200 };
const binary = z.string().meta({ format: 'binary' });

const postSchema = {
  summary: 'Store a receipt or a chat image: JPEG, PNG or PDF, judged by its content. Safe to repeat.',
  description: 'The part receiptId must come before the part file.',
  consumes: ['multipart/form-data'],
  body: z.object({ receiptId: stored.uuid, file: binary }),
  response: { 200: receipt.pick({ mimeType: true, sizeBytes: true }).extend({ receiptId: z.string() }) },
};

const getSchema = {
  summary: 'Fetch a receipt or a chat image.',
  params: z.object({ receiptId: stored.uuid }),
  response: {
    200: {
      description: 'The file.',
      content: Object.fromEntries(receipt.shape.mimeType.options.map((type) => [type, { schema: binary }])),
    },
  },
};

const listSchema = { summary: 'Which files the server holds.', response: { 200: inventory } };

/** Fails instead of ending when the file was cut off, so that the store keeps nothing of it. */
async function* wholeFile({ file }: MultipartFile): AsyncIterable<Buffer> {
  try {
    for await (const chunk of file) {
      if (file.truncated) break;
      yield chunk;
    }
  } catch (cause) {
    throw new ProblemError(UPLOAD_MALFORMED, { field: 'file', cause });
  }
  if (file.truncated) throw fileRefusal('file-too-large');
}

async function readForm(request: FastifyRequest): Promise<{ id: string; content: Readable }> {
  const part = await request.file({ throwFileSizeLimit: false }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw new ProblemError(UPLOAD_MALFORMED, { field: 'file' });
  const id = stored.uuid.safeParse(Object(part.fields.receiptId).value);
  if (!id.success) throw new ProblemError(UPLOAD_MALFORMED, { field: 'receiptId' });
  return { id: id.data, content: Readable.from(wholeFile(part), { objectMode: false }) };
}

export async function uploadRoutes(app: App, services: Services): Promise<void> {
  const config = { access: 'childminder' } as const;
  const checker = openSandbox();
  app.addHook('onClose', checker.close);
  await app.register(multipart, { limits: LIMITS });

  app.post(
    '/uploads',
    // The body is a stream, which `readForm` checks as it comes in. Its schema is for the OpenAPI document.
    { config, schema: postSchema, validatorCompiler: () => () => true },
    async (request) => {
      try {
        const form = await readForm(request);
        const file = await storeUpload(services, checker, { ...form, userId: request.session.userId });
        return { ...file, receiptId: form.id };
      } finally {
        // A client hears a refusal only once it has been able to send the rest.
        request.raw.unpipe().resume();
      }
    },
  );

  app.get('/uploads', { config, schema: listSchema }, ({ session }) =>
    takeInventory(services, session.userId),
  );

  app.get('/uploads/:receiptId', { config, schema: getSchema }, async ({ session, params }, reply) => {
    await sendUpload(reply, services, { userId: session.userId, id: params.receiptId });
  });
}
