import { TIER_LIMITS } from '@hongpan/core/watchlists/limits';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../auth/useUser';
import { describeSubscription } from '../../billing/describeSubscription';
import type { PaywallReason } from '../../billing/useOpenPaywall';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/layout';

/** Says why the Paywall opened, or how long a subscriber's VIP lasts. */
export function PaywallHeader({ reason }: { reason: PaywallReason | undefined }) {
  const { t } = useTranslation();
  const user = useUser();
  const isVip = user?.tier === 'vip';

  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Icon icon={Crown} color="warning" size={24} />
        <AppText role="heading" variant="title">
          {t(isVip ? 'paywall.extend' : 'paywall.title')}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {isVip
          ? t('paywall.extendHint', { status: describeSubscription(user, t) })
          : t(`paywall.reasons.${reason ?? 'none'}`, { ...TIER_LIMITS.free })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
