import type { Headline, HeadlineFacts } from './headlineFacts';
import { describeChange, formatDay, formatRatio, formatThousands } from './headlineFormats';

const EVENT_ACTIONS = {
  agm: '召開股東會',
  investor_conf: '舉行法說會',
  underwriting: '辦理申購抽籤',
};

export function listRatioHeadlines({ instrument: { name }, records }: HeadlineFacts): Headline[] {
  const ratios = records.ratios?.at(-1);
  if (!ratios) return [];

  const { pe, pb, published_yield_pct: yieldPct } = ratios;
  const day = formatDay(ratios.date);
  return [
    pe ? `估值速覽：${name} ${day} 本益比 ${pe} 倍` : null,
    `${name} ${day} 股價淨值比 ${pb} 倍`,
    yieldPct ? `以 ${day} 收盤價計算，${name}現金殖利率 ${yieldPct}%` : null,
  ];
}

export function listRevenueHeadlines({ instrument: { name }, records }: HeadlineFacts): Headline[] {
  const [latest, previous, yearAgo] = [-1, -2, -13].map((index) =>
    records.monthly_revenue?.at(index),
  );
  if (!latest?.revenue || !previous?.revenue || !yearAgo?.revenue) return [];

  const { revenue } = latest;
  const subject = `${name} ${Number(latest.month.slice(5))} 月營收`;
  return [
    `${subject} ${formatThousands(revenue)}，${describeChange(revenue, yearAgo.revenue, ['年增', '年減'])}`,
    `營收速報：${subject}較上月${describeChange(revenue, previous.revenue, ['增加', '減少'])}`,
  ];
}

export function listStatementHeadlines({ instrument, records }: HeadlineFacts): Headline[] {
  const statement = records.statements?.at(-1);
  if (!statement?.revenue) return [];

  const { name } = instrument;
  const { year, quarter, eps, revenue, gross_profit, total_assets, total_liabilities } = statement;
  const period = `${year} 年${['第一季', '上半年', '前三季', '全年'][quarter - 1]}`;
  return [
    `${name} ${period}每股盈餘 ${eps} 元`,
    `財報重點：${name} ${period}營收 ${formatThousands(revenue)}`,
    gross_profit ? `${name} ${period}毛利率 ${formatRatio(gross_profit / revenue)}` : null,
    `${name}第 ${quarter} 季底每股淨值 ${statement.book_value_per_share} 元`,
    total_assets && total_liabilities
      ? `財務結構：${name}第 ${quarter} 季底負債比率 ${formatRatio(total_liabilities / total_assets)}`
      : null,
  ];
}

export function listEventHeadlines({ instrument, date, records }: HeadlineFacts): Headline[] {
  const { name } = instrument;
  const action = records.corporate_actions?.find(({ ex_date }) => ex_date > date);
  const event = records.market_events?.find((candidate) => candidate.date > date);
  return [
    action?.cash_dividend
      ? `${name}將於 ${formatDay(action.ex_date)} 除息，配發現金 ${action.cash_dividend} 元`
      : null,
    event ? `${name}訂於 ${formatDay(event.date)} ${EVENT_ACTIONS[event.type]}` : null,
  ];
}
