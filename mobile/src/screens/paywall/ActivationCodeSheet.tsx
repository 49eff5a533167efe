import { receiptSubmissionSchema } from '@hongpan/core/billing/billingSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getAccountErrorKey } from '../../auth/accountErrors';
import { AppText } from '../../components/AppText';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { PurchaseLink } from './PurchaseLink';
import type { Checkout } from './useCheckout';

export function ActivationCodeSheet({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { receipt: '' },
    resolver: zodResolver(receiptSubmissionSchema),
  });
  const showError = (error: unknown) =>
    setError('receipt', { type: 'submit', message: t(getAccountErrorKey(error)) });

  function submitForm() {
    void handleSubmit(({ receipt }) => checkout.redeemCode(receipt).catch(showError))();
  }

  return (
    <FormSheet
      title={t('paywall.enterCode')}
      submitLabel={t('paywall.activate')}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={checkout.closeCodeSheet}
    >
      <AppText color="textSecondary">{t('paywall.codeHint')}</AppText>
      <PurchaseLink planId={checkout.planId} />
      <TextField
        control={control}
        name="receipt"
        label={t('paywall.code')}
        errorMessage={t('paywall.codeMissing')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        isFigure
        autoFocus
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
