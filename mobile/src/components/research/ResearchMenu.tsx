import { isTaiwanStock } from '@hongpan/core/research/coverage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VipTag } from '../../billing/VipTag';
import { useStackNavigation } from '../../navigation/routes';
import { MenuCard } from '../MenuCard';
import { Section } from '../Section';
import { SymbolPickerSheet } from '../SymbolPickerSheet';
import { RESEARCH_ICONS } from './researchIcons';

/** The research section of More. A report on one company first asks for the stock. */
export function ResearchMenu() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [reportRoute, setReportRoute] = useState<'Valuation' | 'HealthCheck' | null>(null);

  function createRow(feature: keyof typeof RESEARCH_ICONS, onPress: () => void) {
    return {
      icon: RESEARCH_ICONS[feature],
      title: t(`${feature}.title`),
      hint: t(`${feature}.hint`),
      accessory: feature !== 'compare' && <VipTag />,
      onPress,
    };
  }

  return (
    <Section title={t('research.title')}>
      <MenuCard
        rows={[
          createRow('screener', () => navigation.navigate('Screener')),
          createRow('compare', () => navigation.navigate('Compare')),
          createRow('valuation', () => setReportRoute('Valuation')),
          createRow('healthCheck', () => setReportRoute('HealthCheck')),
        ]}
      />
      {reportRoute && (
        <SymbolPickerSheet
          title={t('compare.choose')}
          filter={isTaiwanStock}
          onClose={() => setReportRoute(null)}
          onSelect={({ symbol }) => {
            setReportRoute(null);
            navigation.navigate(reportRoute, { symbol });
          }}
        />
      )}
    </Section>
  );
}
