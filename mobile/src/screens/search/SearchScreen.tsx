import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchInput } from '../../components/SearchInput';
import { TextButton } from '../../components/TextButton';
import type { ScreenProps } from '../../navigation/routes';
import { PushBanner } from '../../push/PushBanner';
import { SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <View style={styles.field}>
          <SearchInput
            autoFocus
            text={text}
            placeholder={t('search.placeholder')}
            onChangeText={setText}
          />
        </View>
        <TextButton label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
      <PushBanner />
      {searchText ? <SearchResults searchText={searchText} /> : <SearchSuggestions />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  field: { flex: 1 },
}));
