import type { DataExtension } from '@/data';
import { chatExtension } from '@/features/chat/chat-extension';
import { reminderExtension } from '@/features/today/reminder-schedule';

/** The features that queue work or keep files of their own on the device. */
export const extensions: readonly DataExtension[] = [chatExtension, reminderExtension];
