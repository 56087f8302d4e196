import { type FileProblem, fileProblemText, isFileProblem } from '@childminder/core/receipts';
import { MAX_RECEIPT_BYTES, type Receipt, type WriteProblem } from '@childminder/core/records';
import { accept, type Result } from '@childminder/core/result';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { useJobContext } from '@/data';
import { newId } from '@/platform/ids';
import { pickFile } from '@/platform/pick-file';
import { untilNothingCloses } from '@/platform/presenting';
import { openSettings } from '@/platform/viewfinder';
import { Button, Notice, useProblemText, useText, useToday } from '@/ui';
import { type CameraProblem, CameraView } from './camera-view';
import { prepareReceiptFile } from './prepare-file';
import { receiptsText } from './text';
import { uploads } from './use-uploads';

const PICK_OPTIONS = { mimeTypes: ['image/*', 'application/pdf'], maxBytes: MAX_RECEIPT_BYTES };

type Problem = FileProblem | WriteProblem | CameraProblem;
type Step = 'choosing' | 'camera' | 'saving' | Problem;

function useAddReceipt(): (bytes: Uint8Array) => Promise<Result<Receipt, Problem>> {
  const context = useJobContext();
  const date = useToday();
  return async (original) => {
    const file = await prepareReceiptFile(original);
    if (!file.ok) return file;
    const { bytes, mimeType } = file.value;
    const receipt: Receipt = {
      id: newId(),
      kind: 'receipt',
      date,
      undated: true,
      mimeType,
      sizeBytes: bytes.length,
    };
    const added = await uploads.addReceipt(context, receipt, bytes);
    return added.ok ? accept(receipt) : added;
  };
}

function ProblemNotice({ problem }: { readonly problem: Problem }): ReactNode {
  const t = useText(receiptsText).capture;
  const fileProblems = useText(fileProblemText);
  const describe = useProblemText();

  if (problem === 'unavailable') return <Notice tone="warning" text={t.unavailable} />;
  if (problem !== 'denied') {
    return <Notice tone="danger" text={isFileProblem(problem) ? fileProblems[problem] : describe(problem)} />;
  }
  const action = openSettings && { label: t.settings, onPress: openSettings };
  return <Notice tone="warning" text={action ? t.denied : t.deniedInBrowser} action={action} />;
}

interface Capture {
  /** The open camera, or what went wrong. */
  readonly status: ReactNode;
  readonly buttons: ReactNode;
}

/**
 * Every way of attaching a receipt goes through here. By `onAdded` the receipt is saved, unlinked, so that
 * nothing she does next can lose it.
 */
export function useCapture(onAdded: (receipt: Receipt) => void, startWithCamera = false): Capture {
  const t = useText(receiptsText).capture;
  const addReceipt = useAddReceipt();
  const [step, setStep] = useState<Step>(startWithCamera ? 'camera' : 'choosing');
  const disabled = step === 'saving';

  async function add(bytes: Uint8Array): Promise<void> {
    setStep('saving');
    const added = await addReceipt(bytes);
    // iOS leaves a sheet on screen that is closed while the camera above it is still closing.
    await untilNothingCloses();
    if (added.ok) onAdded(added.value);
    else setStep(added.problem);
  }

  async function chooseFile(): Promise<void> {
    const picked = await pickFile(PICK_OPTIONS);
    if (picked.ok) await add(picked.value.bytes);
    else if (picked.problem !== 'cancelled') setStep(picked.problem);
  }

  function showStep(): ReactNode {
    if (step === 'choosing') return null;
    if (step === 'saving') return <Notice text={t.busy} />;
    if (step !== 'camera') return <ProblemNotice problem={step} />;
    return (
      <CameraView
        onPhoto={add}
        onProblem={setStep}
        onChooseFile={chooseFile}
        onClose={() => setStep('choosing')}
      />
    );
  }

  return {
    status: showStep(),
    buttons: (
      <>
        <Button look="secondary" icon={FolderOpen} label={t.file} disabled={disabled} onPress={chooseFile} />
        <Button icon={Camera} label={t.camera} disabled={disabled} onPress={() => setStep('camera')} />
      </>
    ),
  };
}
