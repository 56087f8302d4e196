/** expo-localization would first have the browser load its number formats, which delays the start. */
export function deviceLanguages(): readonly string[] {
  return navigator.languages;
}
