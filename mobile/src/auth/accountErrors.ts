import { getErrorMessageKey, hasErrorCode } from '../api/apiError';

const ACCOUNT_ERROR_CODES = [
  'invalid_code',
  'code_expired',
  'code_already_sent',
  'too_many_codes',
  'too_many_failures',
  'mail_unavailable',
  'trial_used',
  'invalid_receipt',
  'receipt_used',
] as const;

/** Returns the key of the sentence that describes a failed sign-in or billing request. */
export function getAccountErrorKey(error: unknown) {
  const code = ACCOUNT_ERROR_CODES.find((errorCode) => hasErrorCode(error, errorCode));
  return code ? (`account.errors.${code}` as const) : getErrorMessageKey(error);
}
