export interface OutgoingFile {
  /** From core's `fileNameOf`. */
  readonly name: string;
  readonly mimeType: string;
  /** Text is written as UTF-8. A file too large for memory comes in pieces. */
  readonly content: string | Uint8Array | AsyncIterable<Uint8Array>;
}

export interface MailDraft {
  readonly to: string;
  readonly subject: string;
  readonly body: string;
}

interface Parcel {
  readonly files: readonly OutgoingFile[];
  /** The same files as one ZIP, for where only one file can go. */
  readonly zipped: () => OutgoingFile;
  readonly mail?: MailDraft;
}

/** How far a file got. No platform tells whether it arrived, and phones seldom tell that she cancelled. */
export type Handover = 'mail-opened' | 'sheet-opened' | 'downloaded' | 'cancelled';

export interface Sharing {
  shareFile(file: OutgoingFile): Promise<Handover>;
  /** The addressed mail where there is one and the device can write it, else the share sheet. */
  sendParcel(parcel: Parcel): Promise<Handover>;
  /** Removes the copies that sharing left on the device. */
  clearSharedFiles(): void;
}
