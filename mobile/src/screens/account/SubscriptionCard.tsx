import type { User } from '@hongpan/core/auth/authSchemas';
import { listHoldings } from '@hongpan/core/watchlists/watchlistQueries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeSubscription } from '../../billing/describeSubscription';
import { useEntitlement } from '../../billing/useEntitlement';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { useRestorePurchases } from '../../billing/useRestorePurchases';
import { VipTag } from '../../billing/VipTag';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { SPACING } from '../../theme/layout';
import { useWatchGroups } from '../../watchlists/useWatchlists';

export function SubscriptionCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const { isVip, limits } = useEntitlement();
  const groups = useWatchGroups();
  const openPaywall = useOpenPaywall();
  const { restorePurchases, isRestoring } = useRestorePurchases();

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="subheading" numberOfLines={1} ellipsizeMode="middle" style={styles.email}>
          {user.email}
        </AppText>
        {isVip && <VipTag />}
      </View>
      <Divider />
      <KeyValueRow variant="body" label={t('account.plan')} value={describeSubscription(user, t)} />
      <KeyValueRow
        label={t('paywall.benefits.groups')}
        value={`${groups.length} / ${limits.maxGroupCount}`}
      />
      <KeyValueRow
        label={t('paywall.benefits.holdings')}
        value={`${listHoldings(groups).length} / ${limits.maxHoldingCount}`}
      />
      <View style={styles.buttons}>
        <Button
          label={t(isVip ? 'paywall.extend' : 'paywall.title')}
          onPress={openPaywall}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label={t('paywall.restore')}
          isPending={isRestoring}
          onPress={restorePurchases}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  email: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
