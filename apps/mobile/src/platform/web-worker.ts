/** Sends a worker one message and gives its one reply. */
export function askWorker<Reply>(worker: Worker, message: unknown): Promise<Reply> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Reply>) => resolve(data);
    worker.onerror = (event) => reject(new Error(`A worker failed: ${event.message}`));
    worker.postMessage(message);
  });
}

/** The worker's side. Only a reported error reaches the page; a rejected promise would leave it waiting. */
export function answerWith<Message>(answer: (message: Message) => Promise<unknown>): void {
  addEventListener('message', ({ data }: MessageEvent<Message>) => {
    answer(data).then((reply) => postMessage(reply), reportError);
  });
}
