import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/layout';

interface ActionRowProps extends PropsWithChildren {
  title: string;
  onPress: () => void;
  /** A second control at the end of the row. */
  accessory: ReactNode;
}

/** A rule or a strategy in its card: a title over `children`. */
export function ActionRow({ title, onPress, accessory, children }: ActionRowProps) {
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.target}>
        <AppText variant="subheading">{title}</AppText>
        {children}
      </Touchable>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  target: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
});
