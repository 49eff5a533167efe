import type { Language } from '../i18n/defineMessages';

const MAX_LISTED_NAME_COUNT = 5;

/** Returns the name of an instrument or a sector in `language`, or the only name that it has. */
export function getDisplayName(
  record: { name: string; name_en: string | null },
  language: Language,
): string {
  return language === 'en' ? (record.name_en ?? record.name) : record.name;
}

/** Lists the first few of `names`, with an ellipsis for the rest. */
export function formatShortList(names: readonly string[]): string {
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? '…' : '';
  return names.slice(0, MAX_LISTED_NAME_COUNT).join(', ') + ellipsis;
}
