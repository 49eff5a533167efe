import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';

interface PushSummary {
  title: string;
  body: string;
  /** Set only if the summary is of one pushed notification. */
  symbol?: string;
}

/** Describes the notifications that are neither opened nor dismissed. Null if there are none. */
export function usePushSummary(): PushSummary | null {
  const { t } = useTranslation();
  const { items } = useStore(useRuntime().pushBannerStore);
  const [firstItem] = items;
  if (!firstItem) return null;
  if (items.length === 1 && 'title' in firstItem) return firstItem;

  return {
    title: t('alerts.triggeredCount', { count: items.length }),
    body: [...new Set(items.map((item) => item.symbol))].join(' · '),
  };
}
