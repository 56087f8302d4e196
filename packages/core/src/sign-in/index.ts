import * as z from 'zod';
import { typed } from '../fields';

export const emailForm = z.object({ email: typed.email });

export const codeForm = z.object({
  code: z
    .string()
    .transform((code) => code.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'code-incomplete')),
});
