import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: IconComponent, color = 'textSecondary', size = 18 }: IconProps) {
  const { colors } = useTheme();
  return <IconComponent color={colors[color]} size={size} />;
}
