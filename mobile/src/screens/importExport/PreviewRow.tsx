import type { PlannedRecord, PlannedRow } from '@hongpan/core/csv/planImport';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { WarningText } from '../../components/WarningText';
import { getDisplayName } from '../../format/names';
import { formatDate } from '../../format/times';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';
import { formatTrade } from '../holdings/formatTrade';

const STATUS_COLORS = {
  new: 'selection',
  duplicate: undefined,
  invalid: 'error',
  rejected: 'error',
} as const;

const MAX_QUOTED_LENGTH = 40;

export function PreviewRow({ row }: { row: PlannedRow }) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View accessible testID={`import-row-${row.rowNumber}`} style={styles.row}>
      <View style={styles.headline}>
        <AppText variant="caption" color="textHint">
          {t('importExport.row', { rowNumber: row.rowNumber })}
        </AppText>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {row.status !== 'invalid' &&
            `${row.instrument.symbol} ${getDisplayName(row.instrument, language)}`}
        </AppText>
        <Tag label={t(`importExport.statuses.${row.status}`)} color={STATUS_COLORS[row.status]} />
      </View>
      {row.status === 'invalid' ? (
        <AppText variant="caption" color="error">
          {t(`importExport.rowProblems.${row.problem.reason}`, {
            text: row.problem.text.slice(0, MAX_QUOTED_LENGTH) || t('importExport.emptyCell'),
          })}
        </AppText>
      ) : (
        <RecordDetails row={row} />
      )}
    </View>
  );
}

function RecordDetails({ row }: { row: PlannedRecord }) {
  const { t } = useTranslation();
  const { groupName, symbol, trade } = row.record;
  const details = [
    trade && `${t(`holdings.sides.${trade.side}`)} ${formatTrade(trade, t)}`,
    trade?.date && formatDate(trade.date),
    groupName,
  ].filter(Boolean);

  return (
    <>
      {details.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      )}
      {row.status === 'rejected' && (
        <AppText variant="caption" color="error">
          {t(`watchlist.rejections.${row.reason}`)}
        </AppText>
      )}
      {row.warnings.map((warning) => (
        <WarningText key={warning} message={t(`importExport.warnings.${warning}`, { symbol })} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
