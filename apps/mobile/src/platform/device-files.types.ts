/** An address that an `Image` can show. It is not for keeping: release it when the picture goes. */
export interface FileAddress {
  readonly uri: string;
  release(): void;
}

/** One user's files on this device, by name alone: iOS moves the documents folder on an update. */
export interface DeviceFiles {
  /** All or nothing. Rejects when the device is full. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Uint8Array | undefined>;
  address(name: string, mimeType: string): Promise<FileAddress | undefined>;
  /** The file as `FormData` takes it on this platform. */
  formPart(name: string): Promise<Blob | undefined>;
  names(): Promise<string[]>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}
