import type { DataDates } from '@hongpan/core/research/indicatorSchemas';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../format/times';
import { AppText } from '../AppText';

const DATE_LABELS = [
  ['close_date', 'close'],
  ['statement_quarter', 'statements'],
  ['revenue_month', 'revenue'],
  ['chip_flow_date', 'chipFlow'],
] as const;

/** Says how recent the records behind a screen's figures are. */
export function DataDatesNote({ dates, prefix }: { dates: DataDates; prefix?: string }) {
  const { t } = useTranslation();
  const parts = DATE_LABELS.filter(([field]) => dates[field]).map(([field, label]) =>
    t(`research.dates.${label}`, { date: formatDate(dates[field]) }),
  );
  if (parts.length === 0) return null;

  return (
    <AppText variant="caption" color="textHint">
      {(prefix ? [prefix, ...parts] : parts).join(' · ')}
    </AppText>
  );
}
