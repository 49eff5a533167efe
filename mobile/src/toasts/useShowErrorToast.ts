import { useTranslation } from 'react-i18next';
import { getErrorMessageKey } from '../api/apiError';
import { useShowToast } from './useShowToast';

/** Returns a function that reports a failed request in a toast. */
export function useShowErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) => showToast({ message: t(getErrorMessageKey(error)) });
}
