import type { Trade } from '@hongpan/core/watchlists/trades';
import type { TFunction } from 'i18next';
import { formatExactAmount } from '../../format/money';

/** `1,000 × 194.05` */
export function formatTrade(
  { shares, price }: Pick<Trade, 'shares' | 'price'>,
  t: TFunction,
): string {
  return t('holdings.trade', {
    shares: formatExactAmount(shares),
    price: formatExactAmount(price),
  });
}
