import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDataDates } from '../../api/useDataDates';
import { AppText } from '../../components/AppText';
import { DataDatesNote } from '../../components/research/DataDatesNote';
import { SPACING } from '../../theme/layout';

const DATE_FIELDS = ['close_date', 'statement_quarter', 'revenue_month', 'chip_flow_date'] as const;

export function ResultsHeader({ matchCount }: { matchCount: number }) {
  const { t } = useTranslation();
  const dates = useDataDates().data;

  return (
    <View style={styles.header}>
      <AppText variant="caption" color="textSecondary">
        {t('screener.results.count', { count: matchCount })}
      </AppText>
      {dates && (
        <DataDatesNote
          dates={dates}
          fields={DATE_FIELDS}
          prefix={t('screener.results.latestData')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: SPACING.lg },
});
