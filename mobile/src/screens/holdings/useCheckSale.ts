import { countSellableShares } from '@hongpan/core/portfolio/position';
import type { Trade } from '@hongpan/core/watchlists/trades';
import { findGroup, findItem } from '@hongpan/core/watchlists/watchlistQueries';
import { useTranslation } from 'react-i18next';
import { formatExactAmount } from '../../format/money';
import { formatDate } from '../../format/times';
import { useActionHistories } from '../../portfolio/useActionHistories';
import { useWatchGroups } from '../../watchlists/useWatchlists';

/**
 * Returns a function that gives the error message for a sale of more shares than are held, or null.
 * Without the corporate actions the shares are unknown, so the sale passes and is flagged later.
 */
export function useCheckSale(groupId: string, symbol: string): (sale: Trade) => string | null {
  const { t } = useTranslation();
  const item = findItem(findGroup(useWatchGroups(), groupId), symbol);
  const history = useActionHistories().findHistory(symbol);

  return function checkSale(sale) {
    if (!item || !history) return null;
    const shares = countSellableShares(item, history, sale);
    if (shares.gte(sale.shares)) return null;
    return t('holdings.notEnoughShares', {
      shares: formatExactAmount(shares),
      date: formatDate(sale.date),
    });
  };
}
