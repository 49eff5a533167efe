import { NO_DISCOUNT, parseBrokerDiscount } from '@hongpan/core/portfolio/tradingCosts';
import { zodResolver } from '@hookform/resolvers/zod';
import Big from 'big.js';
import Percent from 'lucide-react-native/icons/percent';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/FormSheet';
import { MenuCard } from '../../components/MenuCard';
import { TextField } from '../../components/TextField';
import { useSettings } from '../../settings/useSettings';

const formSchema = z.object({
  brokerDiscount: z.string().transform(parseBrokerDiscount).pipe(z.number()),
});

/** 0.28 → `2.8`, the number that precedes 折. */
function formatTenths(brokerDiscount: number): string {
  return new Big(brokerDiscount).times(10).toFixed();
}

export function BrokerDiscountCard() {
  const { t } = useTranslation();
  const { brokerDiscount } = useSettings().settings;
  const [isEditing, setIsEditing] = useState(false);
  const hint =
    brokerDiscount === NO_DISCOUNT
      ? t('portfolio.discount.none')
      : t('portfolio.discount.value', {
          tenths: formatTenths(brokerDiscount),
          percent: new Big(brokerDiscount).times(100).toFixed(),
        });

  return (
    <>
      <MenuCard
        rows={[
          {
            icon: Percent,
            title: t('portfolio.discount.title'),
            hint,
            onPress: () => setIsEditing(true),
          },
        ]}
      />
      {isEditing && <BrokerDiscountSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

function BrokerDiscountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const hasDiscount = settings.brokerDiscount !== NO_DISCOUNT;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { brokerDiscount: hasDiscount ? formatTenths(settings.brokerDiscount) : '' },
    resolver: zodResolver(formSchema),
  });

  function saveDiscount(values: z.output<typeof formSchema>) {
    updateSettings(values);
    onClose();
  }

  return (
    <FormSheet
      title={t('portfolio.discount.title')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={() => void handleSubmit(saveDiscount)()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="brokerDiscount"
        label={t('portfolio.discount.label')}
        hint={t('portfolio.discount.hint')}
        errorMessage={t('portfolio.discount.invalid')}
        isFigure
        inputMode="decimal"
        autoFocus
        accessory={<AppText color="textSecondary">{t('portfolio.discount.unit')}</AppText>}
      />
    </FormSheet>
  );
}
