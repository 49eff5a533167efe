import type { Language } from '../i18n/defineMessages';

/** Returns the name of an instrument or a sector in `language`, or the only name that it has. */
export function getDisplayName(
  record: { name: string; name_en: string | null },
  language: Language,
): string {
  return language === 'en' ? (record.name_en ?? record.name) : record.name;
}
