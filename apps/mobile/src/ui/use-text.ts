import type { Translated } from '@childminder/core/language';
import { useLanguage } from '@/platform/language';

export function useText<Text>(text: Translated<Text>): Text {
  return text[useLanguage()];
}
