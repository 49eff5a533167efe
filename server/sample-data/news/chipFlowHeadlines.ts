import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { Headline, HeadlineFacts } from './headlineFacts';
import { formatDay, formatLots, formatNumber, formatRatio } from './headlineFormats';

const INVESTORS = ['foreign', 'trust', 'dealer'] as const;
type Investor = (typeof INVESTORS)[number];

export function listChipFlowHeadlines({ instrument, records }: HeadlineFacts): Headline[] {
  const { name } = instrument;
  const trades = records.institutional_trades ?? [];
  const margin = records.margin_balances?.at(-1);
  const holdingPct = records.foreign_holdings?.at(-1)?.foreign_holding_pct;
  if (!margin) return [];

  const { margin_lots, margin_limit_lots, short_lots } = margin;
  const day = formatDay(margin.date);
  function describeTrades(sessionCount: number, ...investors: Investor[]): string {
    const netShares = sumValues(
      trades
        .slice(-sessionCount)
        .flatMap((trade) => investors.map((investor) => trade[`${investor}_net_shares`] ?? 0)),
    );
    if (netShares === 0) return '買賣相抵';
    return `${netShares > 0 ? '買超' : '賣超'} ${formatLots(netShares)}`;
  }

  return [
    `${name} ${day} 外資${describeTrades(1, 'foreign')}`,
    `${name} ${day} 投信${describeTrades(1, 'trust')}，自營商${describeTrades(1, 'dealer')}`,
    `法人動向：${name} ${day} 三大法人合計${describeTrades(1, ...INVESTORS)}`,
    `${name}近 5 日外資累計${describeTrades(5, 'foreign')}`,
    `投信動向：${name}近 10 日${describeTrades(10, 'trust')}`,
    `${name}近 20 日自營商累計${describeTrades(20, 'dealer')}`,
    `籌碼月報：${name}外資${describeTrades(20, 'foreign')}，投信${describeTrades(20, 'trust')}`,
    holdingPct ? `${name}外資持股比率 ${holdingPct}%，統計至 ${day}` : null,
    margin_lots && margin_limit_lots
      ? `${name}融資餘額 ${formatNumber(margin_lots)} 張，使用率 ${formatRatio(margin_lots / margin_limit_lots)}`
      : null,
    margin_lots && short_lots
      ? `信用交易：${name}融券餘額 ${formatNumber(short_lots)} 張，券資比 ${formatRatio(short_lots / margin_lots)}`
      : null,
  ];
}
