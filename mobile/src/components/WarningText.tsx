import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Says why the figures beside it are incomplete or need checking. */
export function WarningText({ message }: { message: string }) {
  return (
    <View style={styles.row}>
      <Icon icon={TriangleAlert} color="warning" size={14} />
      <AppText variant="caption" color="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
