import { SIGN_IN_CODE_LIFETIME_MINUTES, type Language } from '@hongpan/core/auth/authSchemas';
import type { MailMessage } from '../mail/createMailer';

export function createSignInEmail(email: string, code: string, language: Language): MailMessage {
  const translations = {
    'zh-TW': {
      subject: `${code} 是你的紅盤登入驗證碼`,
      paragraphs: [
        '請在紅盤 App 輸入以下驗證碼：',
        code,
        `驗證碼 ${SIGN_IN_CODE_LIFETIME_MINUTES} 分鐘內有效，請勿提供給他人。若你沒有要求登入，請忽略這封信。`,
      ],
    },
    en: {
      subject: `${code} is your Hongpan sign-in code`,
      paragraphs: [
        'Enter this code in the Hongpan app:',
        code,
        `It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask to sign in, ignore this email.`,
      ],
    },
  };

  const { subject, paragraphs } = translations[language];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
