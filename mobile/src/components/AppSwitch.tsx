import { Switch } from 'react-native';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/useTheme';

interface AppSwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function AppSwitch({ label, isOn, onChange }: AppSwitchProps) {
  const { colors, scheme } = useTheme();
  return (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      trackColor={{ false: colors.textHint, true: colors.success }}
      thumbColor={scheme === 'dark' ? colors.textPrimary : colors.cardBackground}
    />
  );
}
