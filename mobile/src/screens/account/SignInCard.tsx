import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

/** Asks for an email address, then for the code that was sent to it. */
export function SignInCard({ autoFocus = false }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipientEmail: string) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t(isCodeSent ? 'account.codeTitle' : 'account.signInTitle')}
      </AppText>
      <AppText color="textSecondary">
        {isCodeSent ? t('account.codeHint', { email }) : t('account.signInHint')}
      </AppText>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm initialEmail={email} autoFocus={autoFocus} onCodeSent={showCodeForm} />
      )}
    </Card>
  );
}
