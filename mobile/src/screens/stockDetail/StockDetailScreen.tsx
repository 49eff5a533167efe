import { createPairInstrument, parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import SearchX from 'lucide-react-native/icons/search-x';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnknownResource } from '../../api/apiError';
import { useInstrumentProfile } from '../../api/useInstrumentProfile';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { InstrumentHeader } from '../../components/quotes/InstrumentHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonRows } from '../../components/Skeleton';
import { getDisplayName } from '../../format/names';
import { useLanguage } from '../../i18n/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { useInstrument, useQuoteSubscription } from '../../quotes/quoteHooks';
import { FxDetail } from '../fxDetail/FxDetail';
import { DetailTabs } from './DetailTabs';
import { InstrumentActions } from './InstrumentActions';
import { InstrumentChart } from './InstrumentChart';

export function StockDetailScreen({ route, navigation }: ScreenProps<'StockDetail'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { symbol } = route.params;
  useQuoteSubscription([symbol]);
  const { data: profile, error, refetch } = useInstrumentProfile(symbol);
  const pair = parsePairSymbol(symbol);
  // A pair's symbol implies its instrument, so the converter stays while another pair loads.
  const instrument = useInstrument(symbol) ?? profile ?? (pair && createPairInstrument(pair));

  // The symbol leads, so that a long name is what the header truncates.
  const title = instrument ? `${symbol} ${getDisplayName(instrument, language)}` : symbol;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (isUnknownResource(error)) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('stockDetail.unknownTitle', { symbol })}
        hint={t('stockDetail.unknownHint')}
        action={{ label: t('search.title'), onPress: () => navigation.replace('Search') }}
      />
    );
  }
  if (!instrument) {
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonRows />;
  }
  if (pair && instrument.kind === 'fx') return <FxDetail instrument={instrument} pair={pair} />;

  return (
    <ScreenScrollView key={symbol}>
      <InstrumentHeader instrument={instrument} />
      <InstrumentActions instrument={instrument} />
      <InstrumentChart instrument={instrument} />
      <DetailTabs instrument={instrument} />
    </ScreenScrollView>
  );
}
