import { getLocales } from 'expo-localization';

/** Language tags, the one she likes best first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}
