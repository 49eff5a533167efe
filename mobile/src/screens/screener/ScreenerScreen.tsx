import { PRESET_KEYS, SCREENER_PRESETS } from '@hongpan/core/research/screenerPresets';
import type { ScreenRule } from '@hongpan/core/research/screenerSchemas';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMatchCount } from '../../api/useScreenMatches';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { VipGate } from '../../components/research/VipGate';
import { ScreenScrollView, useBottomPadding } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../navigation/routes';
import { UnsavedChangesGuard } from '../../navigation/UnsavedChangesGuard';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { RulesSection } from './RulesSection';
import { StrategiesSection } from './StrategiesSection';
import { StrategySheet } from './StrategySheet';

export function ScreenerScreen() {
  return (
    <VipGate feature="screener">
      <RuleEditor />
    </VipGate>
  );
}

function RuleEditor() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const bottomPadding = useBottomPadding();
  const [rules, setRules] = useState<ScreenRule[]>([]);
  // The last rules that were loaded from a preset or a strategy, or saved as a strategy.
  const [savedRules, setSavedRules] = useState(rules);
  const [isSaving, setIsSaving] = useState(false);
  const matchCount = useMatchCount(rules);

  function loadRules(newRules: ScreenRule[]) {
    setRules(newRules);
    setSavedRules(newRules);
  }

  function runStrategy(strategyRules: ScreenRule[]) {
    loadRules(strategyRules);
    navigation.navigate('ScreenResults', { rules: strategyRules });
  }

  return (
    <>
      <ScreenScrollView>
        <Section title={t('screener.presets')}>
          <View role="radiogroup" style={styles.presets}>
            {PRESET_KEYS.map((key) => (
              <Chip
                key={key}
                role="radio"
                label={t(`screener.presetNames.${key}`)}
                isSelected={rules === SCREENER_PRESETS[key]}
                onPress={() => loadRules(SCREENER_PRESETS[key])}
              />
            ))}
          </View>
        </Section>
        <RulesSection rules={rules} onChange={setRules} />
        <StrategiesSection onRun={runStrategy} />
      </ScreenScrollView>

      <View style={[styles.footer, bottomPadding]}>
        <Button
          variant="secondary"
          icon={BookmarkPlus}
          label={t('common.save')}
          isDisabled={rules.length === 0}
          onPress={() => setIsSaving(true)}
        />
        <Button
          label={
            matchCount === undefined
              ? t('screener.run')
              : t('screener.runWithCount', { count: matchCount })
          }
          onPress={() => navigation.navigate('ScreenResults', { rules })}
          style={styles.runButton}
        />
      </View>
      {isSaving && (
        <StrategySheet
          rules={rules}
          onSaved={() => setSavedRules(rules)}
          onClose={() => setIsSaving(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={rules.length > 0 && rules !== savedRules} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  runButton: { flex: 1 },
}));
