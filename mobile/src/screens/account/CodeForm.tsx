import {
  codeVerificationSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_RESEND_INTERVAL_SECONDS,
} from '@hongpan/core/auth/authSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAccountErrorKey } from '../../auth/accountErrors';
import { requestSignInCode, signInWithCode } from '../../auth/accountRequests';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { TextButton } from '../../components/TextButton';
import { useLanguage } from '../../i18n/useLanguage';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useCountdown } from './useCountdown';

const codeFormSchema = codeVerificationSchema.pick({ code: true });

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const { remainingSeconds, restartCountdown } = useCountdown(SIGN_IN_RESEND_INTERVAL_SECONDS);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(codeFormSchema),
  });
  const showError = (error: unknown) =>
    setError('code', { type: 'submit', message: t(getAccountErrorKey(error)) });

  function submitForm() {
    void handleSubmit(({ code }) => signInWithCode(runtime, email, code).catch(showError))();
  }

  async function resendCode() {
    await requestSignInCode(runtime, email, language);
    reset();
    restartCountdown();
  }

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('account.code')}
        errorMessage={t('account.codeInvalid')}
        isFigure
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={SIGN_IN_CODE_LENGTH}
        onSubmitEditing={submitForm}
        style={styles.codeInput}
      />
      <Button label={t('account.signIn')} isPending={formState.isSubmitting} onPress={submitForm} />
      <View style={styles.links}>
        <TextButton label={t('account.changeEmail')} onPress={onChangeEmail} />
        {remainingSeconds > 0 ? (
          <AppText color="textHint">{t('account.resendIn', { seconds: remainingSeconds })}</AppText>
        ) : (
          <TextButton
            label={t('account.resend')}
            onPress={() => void resendCode().catch(showError)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: 24, letterSpacing: 8, textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
