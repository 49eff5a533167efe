import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="label" color="selection">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
