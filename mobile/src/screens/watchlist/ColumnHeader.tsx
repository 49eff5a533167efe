import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getIndicatorName } from '../../format/indicators';
import { useLanguage } from '../../i18n/useLanguage';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';
import { ColumnSheet } from './columns/ColumnSheet';
import { CUSTOM_COLUMN_WIDTH, type ColumnPages } from './columns/useColumnPages';

/** The column titles, with the buttons that choose custom columns and page through them. */
export function ColumnHeader({ groupId, pages }: { groupId: string; pages: ColumnPages }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isVip } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const editWatchlists = useEditWatchlists();
  const [isEditing, setIsEditing] = useState(false);
  const { keys, pageKeys, pageIndex, pageCount, showPage } = pages;

  function saveColumns(columns: IndicatorKey[]) {
    if (!editWatchlists({ type: 'set_columns', group_id: groupId, columns })) return;
    setIsEditing(false);
    showPage(0);
  }

  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        <Touchable
          aria-label={t('research.columns.edit')}
          onPress={() => (isVip ? setIsEditing(true) : openPaywall('vip_required'))}
          style={styles.button}
        >
          <Icon icon={Columns3} color="selection" size={16} />
          {pageCount === 1 && (
            <AppText variant="caption" color="selection">
              {t('research.columns.shortLabel')}
            </AppText>
          )}
        </Touchable>
        {pageCount > 1 && (
          <Touchable
            aria-label={t('research.columns.nextPage', { page: pageIndex + 1, pageCount })}
            onPress={() => showPage(pageIndex + 1)}
            style={styles.button}
          >
            <AppText
              variant="figureCaption"
              color="selection"
            >{`${pageIndex + 1}/${pageCount}`}</AppText>
            <Icon icon={ChevronRight} color="selection" size={16} />
          </Touchable>
        )}
      </View>
      <ColumnTitles keys={pageKeys} />
      {isEditing && (
        <ColumnSheet savedKeys={keys} onSave={saveColumns} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

function ColumnTitles({ keys }: { keys: IndicatorKey[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const customTitles = keys.map((key) => ({
    title: getIndicatorName(key, language),
    style: styles.customTitle,
  }));
  const defaultTitles = [
    { title: t('watchlist.columns.priceAndVolume'), style: undefined },
    { title: t('watchlist.columns.change'), style: styles.changeTitle },
  ];

  return (keys.length > 0 ? customTitles : defaultTitles).map(({ title, style }) => (
    <AppText key={title} variant="caption" color="textHint" style={style}>
      {title}
    </AppText>
  ));
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.inputBackground,
  },
  buttons: { flex: 1, flexDirection: 'row' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  changeTitle: { minWidth: 64, textAlign: 'right' },
  customTitle: { width: CUSTOM_COLUMN_WIDTH, textAlign: 'right' },
}));
