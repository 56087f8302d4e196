import { type Language, pickLanguage } from '@childminder/core/language';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { preferences } from './preferences';

export const useLanguage = create<Language>(() =>
  pickLanguage([preferences.get('language') ?? '', ...getLocales().map((locale) => locale.languageTag)]),
);

export function currentLanguage(): Language {
  return useLanguage.getState();
}

export function chooseLanguage(language: Language): void {
  useLanguage.setState(language);
  preferences.set('language', language);
}
