import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { useLanguage } from '../../i18n/useLanguage';
import { SPACING } from '../../theme/layout';
import { formatMonth, type Month } from './monthDates';

interface MonthHeaderProps {
  month: Month;
  onStep: (monthCount: 1 | -1) => void;
  onSelectToday: () => void;
}

export function MonthHeader({ month, onStep, onSelectToday }: MonthHeaderProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {formatMonth(month.firstDate, language)}
      </AppText>
      <TextButton label={t('calendar.today')} onPress={onSelectToday} />
      <IconButton
        icon={ChevronLeft}
        label={t('calendar.previousMonth')}
        onPress={() => onStep(-1)}
      />
      <IconButton icon={ChevronRight} label={t('calendar.nextMonth')} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
});
