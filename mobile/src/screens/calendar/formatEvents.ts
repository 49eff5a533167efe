import type { ExRightsEvent, MarketEvent } from '@hongpan/core/events/eventSchemas';
import type { TFunction } from 'i18next';
import { formatNumber, MISSING_VALUE } from '../../format/numbers';

/** The details that recur in the exchange's notices. Any other is shown as its source wrote it. */
const STANDARD_DETAILS = [
  { pattern: /^股東常會$/, key: 'annualMeeting' },
  { pattern: /^股東臨時會$/, key: 'extraordinaryMeeting' },
  { pattern: /^營運概況說明$/, key: 'businessUpdate' },
  { pattern: /^(現金|上市|上櫃)增資$/, key: 'shareIssue' },
  { pattern: /^初上[市櫃]$/, key: 'initialOffering' },
] as const;

export function translateDetail(detail: string | null, t: TFunction): string | null {
  const standardDetail = STANDARD_DETAILS.find(({ pattern }) => pattern.test(detail ?? ''));
  return standardDetail ? t(`calendar.details.${standardDetail.key}`) : detail;
}

/** Distributions are quoted for 1,000 shares, which is one lot in Taiwan. */
export function scaleToThousandShares(valuePerShare: number | null): number | null {
  return valuePerShare === null ? null : valuePerShare * 1_000;
}

export function formatAmount(amount: number | null, currency: string): string {
  return amount === null ? MISSING_VALUE : `${currency} ${formatNumber(amount, 0, 4)}`;
}

export function formatNewShares(stockDividendRatio: number | null): string {
  return formatNumber(scaleToThousandShares(stockDividendRatio), 0, 2);
}

/** Returns the line under an event's heading. */
export function summarizeEvent(event: MarketEvent, t: TFunction): string {
  return listSummaryParts(event, t).filter(Boolean).join(' · ');
}

function listSummaryParts(event: MarketEvent, t: TFunction): (string | null)[] {
  switch (event.type) {
    case 'ex_dividend':
      if (event.cash_dividend === null) return [t('calendar.summaries.unknownAmount')];
      return [
        t('calendar.summaries.cash', { amount: formatAmount(event.cash_dividend, event.currency) }),
      ];
    case 'ex_rights':
      return listRightsParts(event, t);
    case 'underwriting':
      return [translateDetail(event.detail, t), describeSubscriptionPrice(event, t)];
    default:
      return [translateDetail(event.detail, t)];
  }
}

function listRightsParts(event: ExRightsEvent, t: TFunction): (string | null)[] {
  const parts = [];
  if (event.stock_dividend_ratio) {
    parts.push(
      t('calendar.summaries.stock', { shares: formatNewShares(event.stock_dividend_ratio) }),
    );
  }
  if (event.subscription_ratio) {
    parts.push(t('calendar.summaries.rightsIssue'), describeSubscriptionPrice(event, t));
  }
  return parts.length > 0 ? parts : [t('calendar.summaries.unknownAmount')];
}

function describeSubscriptionPrice(
  { subscription_price, currency }: Pick<ExRightsEvent, 'subscription_price' | 'currency'>,
  t: TFunction,
): string | null {
  if (subscription_price === null) return null;
  return t('calendar.summaries.subscriptionPrice', {
    amount: formatAmount(subscription_price, currency),
  });
}
