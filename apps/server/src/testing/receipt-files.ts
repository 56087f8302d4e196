import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { upload as postUpload } from '../uploads/testing/files';
import { type Answer, readAnswer } from './http';

/** A real JPEG of noise: no two are alike, and it holds about a byte per pixel. */
export function newPhoto(sidePixels = 64): Promise<Buffer> {
  const raw = { width: sidePixels, height: sidePixels, channels: 3 } as const;
  return sharp(randomBytes(sidePixels ** 2 * 3), { raw })
    .jpeg({ quality: 95 })
    .toBuffer();
}

interface Owner {
  readonly url: string;
  readonly token: string;
}

export async function upload(owner: Owner, receiptId: string, bytes: Uint8Array): Promise<Answer> {
  return readAnswer(await postUpload(owner, owner, bytes, receiptId));
}

export async function download({ url, token }: Owner, receiptId: string): Promise<Buffer | undefined> {
  const response = await fetch(`${url}/uploads/${receiptId}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  if (response.ok) return bytes;
  if (response.status === 404) return undefined;
  throw new Error(`The download answered ${response.status}`);
}
