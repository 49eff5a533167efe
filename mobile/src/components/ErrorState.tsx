import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessageKey } from '../api/apiError';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText color="textSecondary" style={styles.message}>
        {t(getErrorMessageKey(error))}
      </AppText>
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  message: { textAlign: 'center' },
});
