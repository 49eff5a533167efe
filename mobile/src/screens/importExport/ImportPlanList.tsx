import type { ImportRow } from '@hongpan/core/csv/importRows';
import { countRows, type ImportLookup } from '@hongpan/core/csv/planImport';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { FormField } from '../../components/FormField';
import { ListSection } from '../../components/ListSection';
import { ScreenList } from '../../components/ScreenList';
import { useBottomPadding } from '../../components/ScreenScrollView';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { useShowToast } from '../../toasts/useShowToast';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';
import { useSelectedGroup, useWatchGroups } from '../../watchlists/useWatchlists';
import { PreviewRow } from './PreviewRow';
import { useImportPlan } from './useImportPlan';

export interface ImportPlanListProps extends PropsWithChildren {
  rows: ImportRow[];
  lookup: ImportLookup;
  onCancel: () => void;
  onSaved: () => void;
}

/** Lists each row with its outcome, over the button that saves them. `children` are options. */
export function ImportPlanList({ rows, lookup, onCancel, onSaved, children }: ImportPlanListProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const editWatchlists = useEditWatchlists();
  const showToast = useShowToast();
  const openPaywall = useOpenPaywall();
  const { isVip } = useEntitlement();
  const groupNames = useWatchGroups().map((group) => group.name);
  const { selectedGroup } = useSelectedGroup();
  const [groupName, setGroupName] = useState(
    selectedGroup?.name ?? t('watchlist.defaultGroupName'),
  );
  const plan = useImportPlan(rows, lookup, groupName);
  const counts = countRows(plan.rows);
  const needsGroup = rows.some((row) => 'record' in row && row.record.groupName === null);

  function saveRows() {
    if (!editWatchlists(...plan.mutations)) return;
    onSaved();
    showToast({ message: t('importExport.imported', { count: counts.new }) });
  }

  return (
    <>
      <ScreenList
        data={plan.rows}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={
          <ListSection>
            <View style={styles.summary}>
              <AppText role="heading" variant="subheading">
                {t('importExport.summary', {
                  newCount: counts.new,
                  duplicateCount: counts.duplicate,
                  problemCount: counts.invalid + counts.rejected,
                })}
              </AppText>
              <AppText variant="caption" color="textHint">
                {t('importExport.summaryHint')}
              </AppText>
            </View>
            {children}
            {needsGroup && groupNames.length > 1 && (
              <FormField label={t('importExport.targetGroup')}>
                <ChipGroup
                  options={groupNames}
                  selectedOption={groupName}
                  getLabel={(name) => name}
                  onSelect={setGroupName}
                />
              </FormField>
            )}
            {counts.rejected > 0 && !isVip && (
              <Button variant="secondary" label={t('importExport.upgrade')} onPress={openPaywall} />
            )}
          </ListSection>
        }
      />
      <View style={[styles.footer, bottomPadding]}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('importExport.confirm', { count: counts.new })}
          isDisabled={counts.new === 0}
          onPress={saveRows}
          style={styles.confirmButton}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: SPACING.xs },
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  confirmButton: { flex: 1 },
}));
