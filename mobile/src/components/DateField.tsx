import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useRuntime } from '../runtime/RuntimeContext';
import { FormField } from './FormField';

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  errorMessage: string;
  maxDate: string;
}

/** A field of a React Hook Form whose value is a `YYYY-MM-DD` date. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  errorMessage,
  maxDate,
}: DateFieldProps<Values, Output>) {
  const { DateInput } = useRuntime().services;
  const { field, fieldState } = useController({ control, name });

  return (
    <FormField label={label} errorMessage={fieldState.invalid ? errorMessage : undefined}>
      <DateInput label={label} date={field.value} maxDate={maxDate} onChange={field.onChange} />
    </FormField>
  );
}
