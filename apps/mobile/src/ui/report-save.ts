import type { WriteResult } from '@childminder/core/records';
import { reportWrite } from './toast';

/** For a form's `onSave`: a toast with undo when it is saved. The form itself shows a refusal. */
export function reportSave(result: WriteResult, doneText: string): WriteResult {
  if (result.ok) reportWrite(result, doneText);
  return result;
}
