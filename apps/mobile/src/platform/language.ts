import { type Language, pickLanguage } from '@childminder/core/language';
import { create } from 'zustand';
import { deviceLanguages } from './device-languages';
import { preferences } from './preferences';

export const useLanguage = create<Language>(() =>
  pickLanguage([preferences.get('language') ?? '', ...deviceLanguages()]),
);

export function currentLanguage(): Language {
  return useLanguage.getState();
}

export function chooseLanguage(language: Language): void {
  useLanguage.setState(language);
  preferences.set('language', language);
}
