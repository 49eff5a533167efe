import type { InstrumentProfile } from '@hongpan/core/instruments/instrumentSchemas';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../components/KeyValueRow';
import { formatLargeAmount } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { formatPriceUnit } from '../../format/priceUnits';
import { formatDate } from '../../format/times';
import { useLanguage } from '../../i18n/useLanguage';
import { useQuote } from '../../quotes/quoteHooks';

export function ProfileFacts({ profile }: { profile: InstrumentProfile }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const quote = useQuote(profile.symbol);
  const { full_name, listed_on, issued_shares } = profile;

  function renderYearPrice(label: string, price: number | null) {
    if (price !== null) return <KeyValueRow label={label} value={formatPrice(price, profile)} />;
    return <KeyValueRow variant="body" label={label} value={t('stockDetail.shortHistory')} />;
  }

  return (
    <>
      {full_name !== null && (
        <KeyValueRow variant="body" label={t('stockDetail.fullName')} value={full_name} />
      )}
      {renderYearPrice(t('stockDetail.high52Week'), profile.high_52w)}
      {renderYearPrice(t('stockDetail.low52Week'), profile.low_52w)}
      {issued_shares !== null && profile.kind !== 'etf' && (
        <>
          <KeyValueRow
            label={t('stockDetail.marketCap')}
            value={formatLargeAmount(quote && quote.last * issued_shares, language)}
          />
          <KeyValueRow
            label={t('stockDetail.issuedShares')}
            value={formatLargeAmount(issued_shares, language)}
          />
        </>
      )}
      {listed_on !== null && (
        <KeyValueRow label={t('stockDetail.listedOn')} value={formatDate(listed_on)} />
      )}
      {profile.kind !== 'index' && (
        <KeyValueRow label={t('stockDetail.priceUnit')} value={formatPriceUnit(profile, t)} />
      )}
    </>
  );
}
