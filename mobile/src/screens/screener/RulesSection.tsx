import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { ScreenRule } from '@hongpan/core/research/screenerSchemas';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';
import { ActionRow } from './ActionRow';
import { formatRuleRange } from './ruleForm';
import { RuleSheet } from './RuleSheet';

interface RulesSectionProps {
  /** At most one for each indicator. */
  rules: ScreenRule[];
  onChange: (rules: ScreenRule[]) => void;
}

export function RulesSection({ rules, onChange }: RulesSectionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [sheet, setSheet] = useState<{ initialKey?: IndicatorKey } | null>(null);

  function applyRule(newRule: ScreenRule) {
    const rulesByKey = new Map([...rules, newRule].map((rule) => [rule.indicator, rule]));
    onChange([...rulesByKey.values()]);
    setSheet(null);
  }

  function renderRule(rule: ScreenRule) {
    const name = getIndicatorName(rule.indicator, language);
    const removeRule = () => onChange(rules.filter((other) => other !== rule));
    return (
      <ActionRow
        title={name}
        onPress={() => setSheet({ initialKey: rule.indicator })}
        accessory={
          <IconButton icon={X} label={t('research.remove', { name })} onPress={removeRule} />
        }
      >
        <AppText variant="figure" color="selection">
          {formatRuleRange(rule, language) ?? t('screener.rules.noLimit')}
        </AppText>
      </ActionRow>
    );
  }

  return (
    <Section
      title={t('screener.rules.title')}
      accessory={
        rules.length > 0 && (
          <TextButton label={t('screener.rules.clear')} onPress={() => onChange([])} />
        )
      }
    >
      <Card isPadded={false}>
        {rules.length === 0 && (
          <AppText color="textHint" style={styles.hint}>
            {t('screener.rules.empty')}
          </AppText>
        )}
        <DividedRows items={rules} getKey={(rule) => rule.indicator} renderRow={renderRule} />
        <Divider />
        <TextButton label={t('screener.rules.add')} onPress={() => setSheet({})} />
      </Card>
      {sheet && (
        <RuleSheet {...sheet} rules={rules} onApply={applyRule} onClose={() => setSheet(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.lg },
});
