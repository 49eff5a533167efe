import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { ScreenRule } from '@hongpan/core/research/screenerSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/FormSheet';
import { IndicatorPicker } from '../../components/research/IndicatorPicker';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { getIndicatorDescription, getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';
import { convertToFormValues, createRuleFormSchema, getInputUnit } from './ruleForm';

// The number pads of iOS have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const BOUND_NAMES = ['min', 'max'] as const;

interface RuleSheetProps {
  rules: ScreenRule[];
  /** The indicator of the rule to edit. Without it, the sheet first asks for one. */
  initialKey?: IndicatorKey;
  onApply: (rule: ScreenRule) => void;
  onClose: () => void;
}

export function RuleSheet({ rules, initialKey, onApply, onClose }: RuleSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [key, setKey] = useState(initialKey);
  const existingRule = rules.find((rule) => rule.indicator === key);

  const {
    control,
    formState: { isDirty },
    handleSubmit,
  } = useForm({
    values: existingRule ? convertToFormValues(existingRule, language) : { min: '', max: '' },
    resolver: key && zodResolver(createRuleFormSchema(key, language)),
  });
  const submitForm = () => void handleSubmit(onApply)();

  if (!key) {
    return (
      <Sheet title={t('screener.rules.add')} onClose={onClose}>
        <IndicatorPicker selectedKeys={rules.map((rule) => rule.indicator)} onPress={setKey} />
      </Sheet>
    );
  }

  return (
    <FormSheet
      title={getIndicatorName(key, language)}
      hasUnsavedChanges={isDirty}
      submitLabel={t('screener.rules.apply')}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="textSecondary">{getIndicatorDescription(key, language)}</AppText>
      <View style={styles.bounds}>
        {BOUND_NAMES.map((name) => (
          <View key={name} style={styles.bound}>
            <TextField
              isFigure
              control={control}
              name={name}
              label={t(`screener.rules.${name}`)}
              errorMessage={t(`screener.rules.${name}Invalid`)}
              placeholder={t('screener.rules.noLimit')}
              keyboardType={SIGNED_NUMBER_KEYBOARD}
              returnKeyType="done"
              onSubmitEditing={submitForm}
              accessory={
                <AppText color="textSecondary">{getInputUnit(key, language).suffix.trim()}</AppText>
              }
            />
          </View>
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: SPACING.lg },
  bound: { flex: 1 },
});
