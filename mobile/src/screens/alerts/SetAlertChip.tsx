import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { AlertSheet } from './AlertSheet';

export function SetAlertChip({ symbol }: { symbol: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon={BellPlus} label={t('alerts.set')} onPress={() => setIsOpen(true)} />
      {isOpen && <AlertSheet initialSymbol={symbol} onClose={() => setIsOpen(false)} />}
    </>
  );
}
