import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RESEARCH_ICONS } from '../../components/research/researchIcons';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/layout';

export function ShortcutRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Card isPadded={false} style={styles.row}>
      <Shortcut
        icon={ChartPie}
        label={t('etf.shortcut')}
        onPress={() => navigation.navigate('EtfZone')}
      />
      <Shortcut
        icon={CalendarDays}
        label={t('calendar.title')}
        onPress={() => navigation.navigate('Calendar')}
      />
      <Shortcut
        icon={RESEARCH_ICONS.screener}
        label={t('screener.title')}
        onPress={() => navigation.navigate('Screener')}
      />
      <Shortcut
        icon={RESEARCH_ICONS.compare}
        label={t('compare.title')}
        onPress={() => navigation.navigate('Compare')}
      />
    </Card>
  );
}

interface ShortcutProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <Icon icon={icon} size={20} />
      <AppText variant="caption" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  shortcut: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md },
});
