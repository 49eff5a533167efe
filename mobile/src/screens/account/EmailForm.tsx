import { codeRequestSchema } from '@hongpan/core/auth/authSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/apiError';
import { getAccountErrorKey } from '../../auth/accountErrors';
import { requestSignInCode } from '../../auth/accountRequests';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useLanguage } from '../../i18n/useLanguage';
import { useRuntime } from '../../runtime/RuntimeContext';

const emailFormSchema = codeRequestSchema.pick({ email: true });

interface EmailFormProps {
  initialEmail: string;
  autoFocus: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, autoFocus, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });

  async function requestCode({ email }: { email: string }) {
    try {
      await requestSignInCode(runtime, email, language);
      onCodeSent(email);
    } catch (error) {
      // The code from less than a minute ago is still valid.
      if (hasErrorCode(error, 'code_already_sent')) onCodeSent(email);
      else setError('email', { type: 'submit', message: t(getAccountErrorKey(error)) });
    }
  }
  const submitForm = () => void handleSubmit(requestCode)();

  return (
    <>
      <TextField
        control={control}
        name="email"
        label={t('account.email')}
        errorMessage={t('account.emailInvalid')}
        autoFocus={autoFocus}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('account.sendCode')}
        isPending={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
