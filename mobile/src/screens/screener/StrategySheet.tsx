import {
  MAX_STRATEGY_COUNT,
  strategyFieldsSchema,
  type ScreenRule,
  type Strategy,
} from '@hongpan/core/research/screenerSchemas';
import { MAX_GROUP_NAME_LENGTH } from '@hongpan/core/watchlists/watchlistSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessageKey, hasErrorCode } from '../../api/apiError';
import { useDeleteStrategy, useSaveStrategy, useStrategies } from '../../api/useStrategies';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormSheet } from '../../components/FormSheet';
import { TextField } from '../../components/TextField';
import { useShowToast } from '../../toasts/useShowToast';

/** Either saves `rules` under a name, or renames or deletes `strategy`. */
interface StrategySheetProps {
  rules?: ScreenRule[];
  strategy?: Strategy;
  onSaved?: () => void;
  onClose: () => void;
}

export function StrategySheet({ rules, strategy, onSaved, onClose }: StrategySheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveMutation = useSaveStrategy();
  const deleteMutation = useDeleteStrategy();
  const [isDeleting, setIsDeleting] = useState(false);

  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: strategy?.name ?? '' },
    resolver: zodResolver(strategyFieldsSchema.pick({ name: true })),
  });
  const typedName = useWatch({ control, name: 'name' }).trim();
  const sameNameStrategy = useStrategies().data?.items.find(
    ({ id, name }) => name === typedName && id !== strategy?.id,
  );

  function showError(error: Error) {
    const message = hasErrorCode(error, 'strategy_limit')
      ? t('screener.strategies.limit', { maxCount: MAX_STRATEGY_COUNT })
      : t(getErrorMessageKey(error));
    setError('name', { type: 'submit', message });
    setIsDeleting(false);
  }

  function saveStrategy({ name }: { name: string }) {
    if (strategy && sameNameStrategy) {
      setError('name', { type: 'submit', message: t('screener.strategies.nameTaken') });
      return;
    }
    const onSuccess = () => {
      onClose();
      onSaved?.();
      showToast({ message: t('screener.strategies.saved', { name }) });
    };
    const id = (strategy ?? sameNameStrategy)?.id;
    saveMutation.mutate({ id, name, rules }, { onSuccess, onError: showError });
  }
  const submitForm = () => void handleSubmit(saveStrategy)();

  return (
    <FormSheet
      title={
        strategy
          ? t('screener.strategies.edit', { name: strategy.name })
          : t('screener.strategies.save')
      }
      submitLabel={rules && sameNameStrategy && t('screener.strategies.replace')}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={saveMutation.isPending}
      onSubmit={submitForm}
      onClose={onClose}
      dialog={
        strategy &&
        isDeleting && (
          <ConfirmDialog
            title={t('screener.strategies.deleteTitle', { name: strategy.name })}
            message={t('screener.strategies.deleteMessage')}
            confirmLabel={t('common.delete')}
            isPending={deleteMutation.isPending}
            onConfirm={() =>
              deleteMutation.mutate(strategy.id, { onSuccess: onClose, onError: showError })
            }
            onCancel={() => setIsDeleting(false)}
          />
        )
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('screener.strategies.name')}
        hint={sameNameStrategy && t('screener.strategies.nameTaken')}
        errorMessage={t('screener.strategies.nameInvalid', { maxLength: MAX_GROUP_NAME_LENGTH })}
        autoFocus={!strategy}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {strategy && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('screener.strategies.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </FormSheet>
  );
}
