import { MAX_SEARCH_QUERY_LENGTH } from '@hongpan/core/instruments/instrumentSchemas';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchInputProps {
  text: string;
  placeholder: string;
  /** Receives the text as typed. Rewriting it would break Zhuyin composition. */
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ text, placeholder, onChangeText, autoFocus }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <View>
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <Touchable
          aria-label={t('search.clearText')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        >
          <Icon icon={X} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: MIN_TOUCH_SIZE },
  clearButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
