import { codeVerificationSchema } from '@hongpan/core/auth/authSchemas';
import { signInWithCode } from '@hongpan/mobile/src/auth/accountRequests';
import { Button } from '@hongpan/mobile/src/components/Button';
import { ChipGroup } from '@hongpan/mobile/src/components/ChipGroup';
import { ErrorText } from '@hongpan/mobile/src/components/ErrorText';
import { Section } from '@hongpan/mobile/src/components/Section';
import { useRuntime } from '@hongpan/mobile/src/runtime/RuntimeContext';
import { SPACING } from '@hongpan/mobile/src/theme/layout';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SANDBOX_OUTCOMES, type BillingSandbox } from './fakeBillingService';

const TEST_LOGIN_LABELS = { free: 'Free', vip: 'VIP', expired: 'Expired' };
const OUTCOME_LABELS = { purchased: 'Succeed', cancelled: 'Cancel', failed: 'Fail' };

interface AccountControlsProps {
  billingSandbox: BillingSandbox;
  onSignedIn: () => void;
}

/** The dev menu's test logins and purchase outcome. */
export function AccountControls({ billingSandbox, onSignedIn }: AccountControlsProps) {
  const runtime = useRuntime();
  const { outcome } = useStore(billingSandbox);
  const testLogin = useMutation({
    async mutationFn(subscription: string) {
      const { email, code } = await runtime.apiClient.sendRequest({
        method: 'POST',
        path: '/dev/test-logins',
        body: { subscription },
        replySchema: codeVerificationSchema,
      });
      await signInWithCode(runtime, email, code);
    },
    onSuccess: onSignedIn,
  });

  return (
    <>
      <Section title="Test login">
        <View style={styles.buttons}>
          {Object.entries(TEST_LOGIN_LABELS).map(([subscription, label]) => (
            <Button
              key={subscription}
              variant="secondary"
              label={label}
              isDisabled={testLogin.isPending}
              onPress={() => testLogin.mutate(subscription)}
              style={styles.button}
            />
          ))}
        </View>
        {testLogin.error && <ErrorText message={testLogin.error.message} />}
      </Section>
      <Section title="Purchases">
        <ChipGroup
          isStretched
          options={SANDBOX_OUTCOMES}
          selectedOption={outcome}
          getLabel={(option) => OUTCOME_LABELS[option]}
          onSelect={(option) => billingSandbox.setState({ outcome: option })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
