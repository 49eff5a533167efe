import {
  sumPayments,
  type DividendMonth,
  type DividendPayment,
} from '@hongpan/core/portfolio/dividendSchedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TableHeader } from '../../components/TableHeader';
import { formatMoney } from '../../format/money';
import { formatDate } from '../../format/times';
import { MONO_FONT } from '../../theme/typography';
import { formatTrade } from '../holdings/formatTrade';
import { AmountRow } from './AmountRow';

export function MonthHeader({ month, payments }: DividendMonth) {
  return (
    <TableHeader
      columns={[
        { label: formatDate(month), style: styles.month },
        { label: formatMoney(sumPayments(payments)), style: styles.total },
      ]}
    />
  );
}

export function PaymentRow(payment: DividendPayment) {
  const { t } = useTranslation();
  const { symbol, action, shares, homeAmount, premium, isUpcoming } = payment;
  const dateKey = action.payment_date ? 'paymentDate' : 'exDate';
  const details: string[] = [
    t(`portfolio.dividends.${dateKey}`, { date: formatDate(payment.date) }),
    action.cash_dividend === null
      ? t('portfolio.dividends.unknownAmount')
      : formatTrade({ shares: shares.toNumber(), price: action.cash_dividend }, t),
  ];
  if (premium.gt(0)) {
    details.push(t('portfolio.dividends.premiumAmount', { amount: formatMoney(premium) }));
  }

  return (
    <AmountRow
      symbol={symbol}
      tag={
        isUpcoming ? { label: t('portfolio.dividends.upcoming'), color: 'selection' } : undefined
      }
      amount={formatMoney(homeAmount)}
      details={details}
    />
  );
}

const styles = StyleSheet.create({
  month: { flex: 1, fontFamily: MONO_FONT },
  total: { fontFamily: MONO_FONT },
});
