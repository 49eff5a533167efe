import { useTranslation } from 'react-i18next';
import type { Language } from './defineMessages';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'zh-TW' ? 'zh-TW' : 'en';
}
