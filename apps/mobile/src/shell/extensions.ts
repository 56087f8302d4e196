import type { DataExtension } from '@/data';
import { sharedFilesExtension } from '@/features/account/shared-files-extension';
import { chatExtension } from '@/features/chat/chat-extension';
import { receiptsExtension } from '@/features/receipts';
import { reminderExtension } from '@/features/today/reminder-schedule';

/** The features that queue work or keep files of their own on the device. */
export const extensions: readonly DataExtension[] = [
  receiptsExtension,
  chatExtension,
  sharedFilesExtension,
  reminderExtension,
];
