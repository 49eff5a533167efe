import type { EtfDividend } from '@hongpan/core/etfs/etfSchemas';
import { useTranslation } from 'react-i18next';
import { FigureTable, type TableColumn } from '../../components/FigureTable';
import { Section } from '../../components/Section';
import { formatDate } from '../../format/times';
import { formatUnitAmount } from './formatUnitAmount';

/** Renders nothing without dividends, and leaves out a column that would add nothing. */
export function DividendTable({ title, dividends }: { title: string; dividends: EtfDividend[] }) {
  const { t } = useTranslation();
  if (dividends.length === 0) return null;

  const columns: TableColumn<EtfDividend>[] = [
    { title: t('etf.dividends.exDate'), getText: (row) => formatDate(row.date) },
  ];
  if (dividends.some((dividend) => dividend.payment_date !== null)) {
    columns.push({
      title: t('etf.dividends.paymentDate'),
      getText: (row) => formatDate(row.payment_date),
    });
  }
  columns.push({
    title: t('etf.dividends.amount'),
    getText: (row) => formatUnitAmount(row.amount),
  });
  if (dividends.some((dividend) => dividend.adjusted_amount !== dividend.amount)) {
    columns.push({
      title: t('etf.dividends.adjusted'),
      getText: (row) => formatUnitAmount(row.adjusted_amount),
    });
  }

  return (
    <Section title={title}>
      <FigureTable columns={columns} rows={dividends} />
    </Section>
  );
}
