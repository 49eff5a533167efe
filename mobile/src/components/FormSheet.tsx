import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'footer'> {
  hasUnsavedChanges: boolean;
  /** Defaults to "Save". */
  submitLabel?: string;
  isSubmitting?: boolean;
  onSubmit: () => void;
}

/** A sheet with a submit button. */
export function FormSheet({ submitLabel, isSubmitting, onSubmit, ...sheetProps }: FormSheetProps) {
  const { t } = useTranslation();
  const label = submitLabel ?? t('common.save');
  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={label} isPending={isSubmitting} onPress={onSubmit} />}
    />
  );
}
