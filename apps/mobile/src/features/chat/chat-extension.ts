import type { DataExtension } from '@/data';
import { sendUpload } from '@/features/receipts';
import { makeSendMessageJob } from './send-message-job';

export const sendMessageJob = makeSendMessageJob(sendUpload);

export const chatExtension: DataExtension = { jobs: [sendMessageJob] };
