import type { EtfMetric, RankedEtf } from '@hongpan/core/etfs/etfSchemas';
import type { TFunction } from 'i18next';
import { formatPercent, formatSignedPercent } from '../../format/numbers';
import { formatVolume } from '../../format/prices';
import { formatDate } from '../../format/times';
import type { Language } from '../../i18n/defineMessages';
import { formatUnitAmount } from './formatUnitAmount';

interface MetricDescription {
  figure: string;
  caption: string | null;
  /** Set if the figure is colored by its direction. */
  signedValue?: number | null;
}

/** Returns the last column of a ranking row. */
export function describeMetric(
  etf: RankedEtf,
  metric: EtfMetric,
  t: TFunction,
  language: Language,
): MetricDescription {
  const { value, change_pct } = etf;
  const frequency = etf.payout_frequency && t(`etf.frequencies.${etf.payout_frequency}`);

  switch (metric) {
    case 'performance':
      return { figure: formatSignedPercent(value), caption: frequency, signedValue: value };
    case 'payout':
      return { figure: formatUnitAmount(value), caption: frequency };
    case 'yield':
      return { figure: formatPercent(value), caption: frequency };
    case 'change': {
      const caption = formatVolume(etf.volume, etf, language);
      return { figure: formatSignedPercent(change_pct), caption, signedValue: change_pct };
    }
    case 'premium': {
      const caption = formatDate(etf.nav_date);
      return { figure: formatSignedPercent(value), caption, signedValue: value };
    }
  }
}
