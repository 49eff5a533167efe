import type { PlanId } from '@hongpan/core/billing/billingSchemas';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePlans } from '../../api/usePlans';
import { Button } from '../../components/Button';
import { useShowToast } from '../../toasts/useShowToast';

/** Opens the address at which the operator sells activation codes, if the server has one. */
export function PurchaseLink({ planId }: { planId: PlanId }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const url = usePlans().data?.find((plan) => plan.id === planId)?.purchase_url;
  if (!url) return null;

  const showError = () => showToast({ message: t('paywall.linkError', { url }) });
  return (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t('paywall.buyCode')}
      onPress={() => void Linking.openURL(url).catch(showError)}
    />
  );
}
