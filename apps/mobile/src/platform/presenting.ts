import { Platform } from 'react-native';

// iOS drops a sheet, picker or mail that opens while another is closing, and tells nobody. React Native
// reports no dismissal for a Modal that was unmounted, so the time of the animation is all there is to go by.
const CLOSING_MS = 500;

let closing: Promise<void> | undefined;

/** Call it when something that covered the screen starts to close. */
export function noteClosing(): void {
  if (Platform.OS !== 'ios') return;
  const closed: Promise<void> = new Promise<void>((resolve) => setTimeout(resolve, CLOSING_MS)).then(() => {
    if (closing === closed) closing = undefined;
  });
  closing = closed;
}

export async function untilNothingCloses(): Promise<void> {
  while (closing) await closing;
}

let held = Promise.resolve();

/** Keeps the system's sheets from opening until it is released, since nothing of ours can cover those. */
export function holdBackSheets(): () => void {
  let release = (): void => {};
  held = new Promise((resolve) => {
    release = resolve;
  });
  return release;
}

/** For the system's own pickers and sheets, which may answer before they are gone. */
export async function presentAlone<Answer>(present: () => Promise<Answer>): Promise<Answer> {
  await held;
  await untilNothingCloses();
  try {
    return await present();
  } finally {
    noteClosing();
    await untilNothingCloses();
  }
}
