import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRestorePurchases } from '../../billing/useRestorePurchases';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../theme/layout';
import type { Checkout } from './useCheckout';

export function PaywallFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { restorePurchases } = useRestorePurchases(checkout.closePaywall);

  return (
    <View>
      <AppText variant="caption" color="textHint" style={styles.terms}>
        {t('paywall.terms')}
      </AppText>
      <View style={styles.links}>
        <TextButton label={t('paywall.enterCode')} onPress={() => checkout.startAction('code')} />
        <TextButton label={t('paywall.restore')} onPress={restorePurchases} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center', lineHeight: 18 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
