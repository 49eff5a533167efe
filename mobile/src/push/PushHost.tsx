import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStackNavigation } from '../navigation/routes';
import { useOpenInstrument } from '../navigation/useOpenInstrument';
import { useRuntime } from '../runtime/RuntimeContext';
import { PushBanner } from './PushBanner';

/** Shows the in-app banner, and opens the instrument of a tapped notification of either kind. */
export function PushHost() {
  const { t } = useTranslation();
  const { pushService, pushBannerStore } = useRuntime();
  const { items, clearItems } = useStore(pushBannerStore);
  const navigation = useStackNavigation();
  const openInstrument = useOpenInstrument();

  const handleSystemPress = useEffectEvent(openInstrument);
  useEffect(() => pushService.onPress(({ symbol }) => handleSystemPress(symbol)), [pushService]);

  const [firstItem] = items;
  if (!firstItem) return null;
  const singlePush = items.length === 1 && 'title' in firstItem ? firstItem : null;

  function openItems() {
    clearItems();
    if (singlePush) openInstrument(singlePush.symbol);
    else navigation.navigate('Alerts', { tab: 'history' });
  }

  return (
    <PushBanner
      title={singlePush?.title ?? t('alerts.triggeredCount', { count: items.length })}
      body={singlePush?.body ?? [...new Set(items.map((item) => item.symbol))].join(' · ')}
      onPress={openItems}
      onDismiss={clearItems}
    />
  );
}
