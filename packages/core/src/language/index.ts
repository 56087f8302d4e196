export const LANGUAGES = ['nl', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Translated<Text = string> = Readonly<Record<Language, Text>>;

/** Dutch sets the shape, so the type checker finds a phrase that English lacks or has too many. */
export function defineText<Text>(text: { nl: Text; en: NoInfer<Text> }): Translated<Text> {
  return text;
}

/** `1 bon`, `0 bonnen`: Dutch and English both keep the singular for exactly one. */
export function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** The first of her preferred tags (`en-GB`, `nl`) that we speak; Dutch if there is none. */
export function pickLanguage(preferredTags: readonly string[]): Language {
  const codes = preferredTags.map((tag) => tag.trim().slice(0, 2).toLowerCase());
  return codes.find((code): code is Language => LANGUAGES.some((known) => known === code)) ?? 'nl';
}

// Unicode does not split these into a letter and an accent.
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ı: 'i',
  ł: 'l',
  Ł: 'L',
  ø: 'o',
  Ø: 'O',
  đ: 'd',
  Đ: 'D',
  ß: 'ss',
};

/** A name as a bank or a plain keyboard spells it: `Crèche` is `Creche`, and `Yıldız` is `Yildiz`. */
export function withoutAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/[ıłŁøØđĐß]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
