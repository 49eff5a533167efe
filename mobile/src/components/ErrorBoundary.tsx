import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../theme/useTheme';
import { EmptyState } from './EmptyState';

/** Replaces children that throw with a message and a button that mounts them again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    // After an error during the launch, the splash screen would cover the message.
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashMessage({ onRestart }: { onRestart: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{ label: t('common.crash.action'), onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
