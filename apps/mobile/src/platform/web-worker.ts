/** Long enough to serve the next photo or report of the same export. */
const IDLE_MS = 500;

/** A browser is slow to collect a worker's garbage: with photos, hundreds of megabytes. Ending a worker frees all. */
const MESSAGES_PER_WORKER = 12;

/** Sends a message and gives its one reply. The buffers in `transfer` are handed over instead of copied. */
type Ask = <Reply>(message: unknown, transfer?: Transferable[]) => Promise<Reply>;

/** Gives each message a worker to itself. */
export function workerPool(start: () => Worker): Ask {
  const idle: { worker: Worker; answered: number; timer?: ReturnType<typeof setTimeout> }[] = [];

  function rest(worker: Worker, answered: number): void {
    if (answered >= MESSAGES_PER_WORKER) worker.terminate();
    else idle.push({ worker, answered, timer: setTimeout(() => idle.shift()?.worker.terminate(), IDLE_MS) });
  }

  return (message, transfer = []) =>
    new Promise((resolve, reject) => {
      const { worker, answered, timer } = idle.pop() ?? { worker: start(), answered: 0 };
      clearTimeout(timer);
      worker.onmessage = ({ data }) => {
        rest(worker, answered + 1);
        resolve(data);
      };
      worker.onerror = (event) => {
        worker.terminate();
        reject(new Error(`A worker failed: ${event.message}`));
      };
      worker.postMessage(message, transfer);
    });
}

/** The worker's side. Only a reported error reaches the page; a rejected promise would leave it waiting. */
export function answerWith<Message>(answer: (message: Message) => Promise<unknown>): void {
  addEventListener('message', ({ data }: MessageEvent<Message>) => {
    answer(data).then((reply) => postMessage(reply), reportError);
  });
}
