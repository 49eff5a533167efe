import {
  calculateTargetPrice,
  isConditionMet,
  type AlertCondition,
} from '@hongpan/core/alerts/alertConditions';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { KeyValueRow } from '../../components/KeyValueRow';
import { useQuote } from '../../quotes/quoteHooks';
import { formatDerivedPrice, formatDistance } from './formatAlerts';

interface TargetPreviewProps {
  symbol: string;
  /** Undefined while the form is not valid. */
  condition: AlertCondition | undefined;
  isPercent: boolean;
}

/** How far the live price is from the condition being typed. */
export function TargetPreview({ symbol, condition, isPercent }: TargetPreviewProps) {
  const { t } = useTranslation();
  const quote = useQuote(symbol);
  const targetPrice = condition && quote && calculateTargetPrice(condition, quote.reference_price);
  const isMet = condition && quote && isConditionMet(condition, quote);

  return (
    <>
      {isPercent && (
        <KeyValueRow label={t('alerts.fields.price')} value={formatDerivedPrice(targetPrice)} />
      )}
      <KeyValueRow label={t('alerts.distance')} value={formatDistance(condition, quote, t)} />
      <AppText variant="caption" color={isMet ? 'warning' : 'textHint'}>
        {t(isMet ? 'alerts.alreadyMet' : 'alerts.frequencyHint')}
      </AppText>
    </>
  );
}
