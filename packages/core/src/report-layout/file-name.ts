import { withoutAccents } from '../language';

const MAX_STEM_LENGTH = 80;

/** A name that every file system and mail program takes, whatever she typed: `Bonnenboek-2026-Ayse.pdf`. */
export function fileNameOf(words: readonly (string | number)[], extension: string): string {
  const stem = withoutAccents(words.join('-'))
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_STEM_LENGTH)
    .replace(/^-|-$/g, '');
  return `${stem}.${extension}`;
}
