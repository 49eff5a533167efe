import type { IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import { MAX_COLUMN_COUNT } from '@hongpan/core/watchlists/watchlistSchemas';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DividedRows } from '../../../components/DividedRows';
import { FormSheet } from '../../../components/FormSheet';
import { IconButton } from '../../../components/IconButton';
import { IndicatorPicker } from '../../../components/research/IndicatorPicker';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { getIndicatorName } from '../../../format/indicators';
import { useLanguage } from '../../../i18n/useLanguage';

const TABS = ['choose', 'arrange'] as const;

interface ColumnSheetProps {
  savedKeys: IndicatorKey[];
  onSave: (keys: IndicatorKey[]) => void;
  onClose: () => void;
}

export function ColumnSheet({ savedKeys, onSave, onClose }: ColumnSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [keys, setKeys] = useState(savedKeys);
  const [tab, setTab] = useState<(typeof TABS)[number]>('choose');

  function toggleKey(key: IndicatorKey) {
    setKeys(keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]);
  }

  function moveKeyUp(key: IndicatorKey) {
    const otherKeys = keys.filter((other) => other !== key);
    otherKeys.splice(keys.indexOf(key) - 1, 0, key);
    setKeys(otherKeys);
  }

  function renderColumn(key: IndicatorKey) {
    const name = getIndicatorName(key, language);
    return (
      <View style={styles.row}>
        <AppText variant="label" style={styles.name}>
          {name}
        </AppText>
        <IconButton
          icon={ArrowUp}
          label={t('research.columns.moveUp', { name })}
          isDisabled={key === keys[0]}
          onPress={() => moveKeyUp(key)}
        />
        <IconButton
          icon={X}
          label={t('research.remove', { name })}
          onPress={() => toggleKey(key)}
        />
      </View>
    );
  }

  return (
    <FormSheet
      title={t('research.columns.edit')}
      hasUnsavedChanges={keys.join() !== savedKeys.join()}
      onSubmit={() => onSave(keys)}
      onClose={onClose}
    >
      <UnderlineTabs
        options={TABS}
        selectedOption={tab}
        getLabel={(option) =>
          t(`research.columns.${option}`, {
            selectedCount: keys.length,
            maxCount: MAX_COLUMN_COUNT,
          })
        }
        onSelect={setTab}
      />
      {tab === 'choose' ? (
        <IndicatorPicker
          selectedKeys={keys}
          isFull={keys.length >= MAX_COLUMN_COUNT}
          onPress={toggleKey}
        />
      ) : (
        <View>
          {keys.length === 0 && <AppText color="textHint">{t('research.columns.none')}</AppText>}
          <DividedRows items={keys} getKey={(key) => key} renderRow={renderColumn} />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
