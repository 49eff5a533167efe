import type { ScreenRule, Strategy } from '@hongpan/core/research/screenerSchemas';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStrategies } from '../../api/useStrategies';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DividedRows } from '../../components/DividedRows';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { SkeletonBlock } from '../../components/Skeleton';
import { getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { ActionRow } from './ActionRow';
import { formatRuleRange } from './ruleForm';
import { StrategySheet } from './StrategySheet';

export function StrategiesSection({ onRun }: { onRun: (rules: ScreenRule[]) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const strategiesQuery = useStrategies();
  const [editedStrategy, setEditedStrategy] = useState<Strategy | null>(null);

  function renderStrategy(strategy: Strategy) {
    const { name, rules } = strategy;
    const ruleTexts = rules.map(
      (rule) =>
        `${getIndicatorName(rule.indicator, language)} ${formatRuleRange(rule, language) ?? ''}`,
    );
    return (
      <ActionRow
        title={name}
        onPress={() => onRun(rules)}
        accessory={
          <IconButton
            icon={Pencil}
            label={t('screener.strategies.edit', { name })}
            onPress={() => setEditedStrategy(strategy)}
          />
        }
      >
        <AppText variant="caption" color="textHint" numberOfLines={2}>
          {ruleTexts.join(' · ')}
        </AppText>
      </ActionRow>
    );
  }

  return (
    <Section title={t('screener.strategies.title')}>
      <QueryContent query={strategiesQuery} skeleton={<SkeletonBlock height={64} />}>
        {({ items }) => (
          <Card isPadded={items.length === 0}>
            {items.length === 0 && (
              <AppText color="textHint">{t('screener.strategies.empty')}</AppText>
            )}
            <DividedRows items={items} getKey={({ id }) => id} renderRow={renderStrategy} />
          </Card>
        )}
      </QueryContent>
      {editedStrategy && (
        <StrategySheet strategy={editedStrategy} onClose={() => setEditedStrategy(null)} />
      )}
    </Section>
  );
}
