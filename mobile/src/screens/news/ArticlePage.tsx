import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useRuntime } from '../../runtime/RuntimeContext';
import { createStylesHook } from '../../theme/useTheme';

const INITIAL_PROGRESS = 0.1;

/** The web view of an article, with its loading and error states. */
export function ArticlePage({ url, title }: { url: string; title: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { WebView } = useRuntime().services;
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={styles.page}>
        <EmptyState
          icon={CloudOff}
          title={t('news.pageError')}
          hint={t('news.pageErrorHint')}
          action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }
  return (
    <View style={styles.page}>
      <WebView
        url={url}
        title={title}
        onProgress={setProgress}
        onError={() => setHasFailed(true)}
      />
      {progress < 1 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={[styles.progressBar, { width: `${progress * 100}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1 },
  progressBar: { position: 'absolute', height: 2, backgroundColor: colors.selection },
}));
