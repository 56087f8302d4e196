/** Lets the screen draw between two pieces of work. */
export function pause(): Promise<void> {
  return new Promise((resume) => setTimeout(resume));
}
