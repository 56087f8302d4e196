import * as z from 'zod';
import { stored } from '../../fields';
import { defineKind } from './define-kind';

export const exportJob = defineKind('exportJob', {
  year: stored.year,
  createdAt: stored.instant,
  files: z.array(stored.line).max(20),
  state: z.enum(['building', 'ready', 'shared', 'failed']),
});
export type ExportJob = z.infer<typeof exportJob>;

export const paperworkKinds = { exportJob };
