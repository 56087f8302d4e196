import type { Readable } from 'node:stream';
import {
  CopyObjectCommand,
  CreateBucketCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { checkedKey, checkedPrefix, type FileStore, type ListedFile, type StoredFile } from './file-store';

export interface S3Settings {
  readonly endpoint: string;
  readonly region: string;
  readonly bucket: string;
  readonly accessKeyId: string;
  readonly secretAccessKey: string;
}

function connect({ endpoint, region, accessKeyId, secretAccessKey }: S3Settings): S3Client {
  // The client is bundled, so what its later versions need of Node is nothing that an operator can act on.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  return new S3Client({
    // With these four given, the SDK asks no metadata address and talks to the endpoint alone.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    // What S3-compatible stores have in common.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5000, socketTimeout: 30_000 },
  });
}

async function ensureBucket(client: S3Client, Bucket: string): Promise<void> {
  try {
    await client.send(new HeadBucketCommand({ Bucket }));
  } catch (error) {
    if (!(error instanceof NotFound)) throw error;
    // Another instance may be starting too, so what counts is that the bucket is there afterwards.
    await client.send(new CreateBucketCommand({ Bucket })).catch(async (refusal: unknown) => {
      await client.send(new HeadBucketCommand({ Bucket })).catch(() => Promise.reject(refusal));
    });
  }
}

export async function openS3FileStore(settings: S3Settings): Promise<FileStore> {
  const client = connect(settings);
  const Bucket = settings.bucket;
  const objectAt = (key: string): { Bucket: string; Key: string } => ({ Bucket, Key: checkedKey(key) });
  await ensureBucket(client, Bucket);

  async function* list(prefix: string): AsyncIterable<ListedFile> {
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: checkedPrefix(prefix) })) {
      for (const { Key, Size = 0, LastModified = new Date() } of page.Contents ?? []) {
        if (Key && !Key.endsWith('/')) yield { key: Key, sizeBytes: Size, modifiedAtMs: +LastModified };
      }
    }
  }

  async function remove(key: string): Promise<void> {
    await client.send(new DeleteObjectCommand(objectAt(key)));
  }

  return {
    async put(key, content): Promise<void> {
      await new Upload({ client, params: { ...objectAt(key), Body: content }, queueSize: 1 }).done();
    },
    async get(key): Promise<StoredFile | undefined> {
      try {
        const { Body, ContentLength = 0 } = await client.send(new GetObjectCommand(objectAt(key)));
        return { content: Body as Readable, sizeBytes: ContentLength };
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },
    async move(fromKey, toKey): Promise<void> {
      const CopySource = `${Bucket}/${checkedKey(fromKey)}`;
      await client.send(new CopyObjectCommand({ ...objectAt(toKey), CopySource }));
      await remove(fromKey);
    },
    list,
    remove,
    async removeAll(prefix): Promise<void> {
      for await (const { key } of list(prefix)) await remove(key);
    },
    close: () => client.destroy(),
  };
}
