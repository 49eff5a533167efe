import { isPercentType } from '@hongpan/core/alerts/alertConditions';
import { alertTypeSchema, type AlertRule } from '@hongpan/core/alerts/alertSchemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { Icon } from '../../components/Icon';
import { QuoteSummary } from '../../components/quotes/QuoteSummary';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useInstrument, useQuoteSubscription } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { alertFormSchema, getValueFieldName, type AlertFormValues } from './alertForm';
import { TargetPreview } from './TargetPreview';

interface AlertFieldsProps {
  control: Control<AlertFormValues, unknown, AlertRule>;
  symbol: string;
  onPressSymbol: () => void;
}

export function AlertFields({ control, symbol, onPressSymbol }: AlertFieldsProps) {
  const { t } = useTranslation();
  useQuoteSubscription([symbol]);
  const instrument = useInstrument(symbol);
  const { field: typeField } = useController({ control, name: 'type' });
  const rule = alertFormSchema.safeParse(useWatch({ control })).data;
  const valueFieldName = getValueFieldName(typeField.value);
  const isPercent = isPercentType(typeField.value);
  const priceUnit = instrument?.kind === 'index' ? t('alerts.points') : instrument?.currency;

  return (
    <>
      <Touchable accessibilityHint={t('alerts.chooseSymbol')} onPress={onPressSymbol}>
        <Card isPadded={false} style={styles.symbolCard}>
          <View style={styles.quote}>
            {instrument ? (
              <QuoteSummary instrument={instrument} />
            ) : (
              <AppText variant="figureStrong" style={styles.symbol}>
                {symbol}
              </AppText>
            )}
          </View>
          <Icon icon={ChevronDown} color="textHint" />
        </Card>
      </Touchable>
      <ChipGroup
        isStretched
        options={alertTypeSchema.options}
        selectedOption={typeField.value}
        getLabel={(type) => t(`alerts.types.${type}`)}
        onSelect={typeField.onChange}
      />
      <TextField
        key={valueFieldName}
        control={control}
        name={valueFieldName}
        label={t(`alerts.fields.${valueFieldName}`)}
        errorMessage={t(
          typeField.value === 'pct_down' ? 'alerts.fallInvalid' : 'alerts.valueInvalid',
        )}
        isFigure
        inputMode="decimal"
        autoFocus={!rule}
        accessory={<AppText color="textSecondary">{isPercent ? '%' : priceUnit}</AppText>}
      />
      <TargetPreview symbol={symbol} condition={rule} isPercent={isPercent} />
    </>
  );
}

const styles = StyleSheet.create({
  symbolCard: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  quote: { flex: 1, marginRight: -SPACING.sm },
  symbol: { padding: SPACING.lg },
});
