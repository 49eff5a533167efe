import type { EtfDividend, EtfInfo } from '@hongpan/core/etfs/etfSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { TableHeader } from '../../components/TableHeader';
import { formatDate } from '../../format/times';
import { SPACING } from '../../theme/layout';
import { formatUnitAmount } from './formatUnitAmount';

export function DividendTable({ etf }: { etf: EtfInfo }) {
  const { t } = useTranslation();
  return (
    <Card isPadded={false}>
      <TableHeader
        columns={[
          { label: t('etf.dividends.exDate'), style: styles.date },
          { label: t('etf.dividends.paymentDate'), style: styles.date },
          { label: t('etf.dividends.amount'), style: styles.amount },
        ]}
      />
      <DividedRows
        items={etf.dividends}
        getKey={(dividend) => dividend.date}
        renderRow={(dividend) => (
          <DividendRow dividend={dividend} isUpcoming={dividend.date > etf.as_of} />
        )}
      />
    </Card>
  );
}

function DividendRow({ dividend, isUpcoming }: { dividend: EtfDividend; isUpcoming: boolean }) {
  const { t } = useTranslation();
  return (
    <View testID="dividend-row" accessible style={styles.row}>
      <View style={styles.cells}>
        <AppText variant="figure" style={styles.date}>
          {formatDate(dividend.date)}
        </AppText>
        <AppText variant="figure" color="textSecondary" style={styles.date}>
          {formatDate(dividend.payment_date)}
        </AppText>
        <AppText variant="figure" style={styles.amount}>
          {formatUnitAmount(dividend.amount)}
        </AppText>
      </View>
      {isUpcoming && (
        <AppText variant="caption" color="selection">
          {t('etf.dividends.upcoming')}
        </AppText>
      )}
      {dividend.adjusted_amount !== dividend.amount && (
        <AppText variant="caption" color="textHint" style={styles.adjustedAmount}>
          {t('etf.dividends.adjusted', { amount: formatUnitAmount(dividend.adjusted_amount) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  date: { flex: 2 },
  amount: { flex: 1, textAlign: 'right' },
  adjustedAmount: { textAlign: 'right' },
});
