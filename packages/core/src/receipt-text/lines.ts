const MAX_LINES = 2000;
const MAX_LINE_LENGTH = 300;

/** Longer text than any receipt has is cut, which bounds the work on it. */
export function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim().slice(0, MAX_LINE_LENGTH))
    .filter(Boolean)
    .slice(0, MAX_LINES);
}
