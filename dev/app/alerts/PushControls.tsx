import { ChipGroup } from '@hongpan/mobile/src/components/ChipGroup';
import { Section } from '@hongpan/mobile/src/components/Section';
import { PUSH_PERMISSIONS, type PushPermission } from '@hongpan/mobile/src/push/pushService';
import { useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { PushSandbox } from './fakePushService';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' };

/** The dev menu's notification permission. */
export function PushControls({ pushSandbox }: { pushSandbox: PushSandbox }) {
  const queryClient = useQueryClient();
  const { permission } = useStore(pushSandbox);

  function setPermission(newPermission: PushPermission) {
    pushSandbox.setState({ permission: newPermission });
    void queryClient.invalidateQueries();
  }

  return (
    <Section title="Notification permission">
      <ChipGroup
        isStretched
        options={PUSH_PERMISSIONS}
        selectedOption={permission}
        getLabel={(option) => PERMISSION_LABELS[option]}
        onSelect={setPermission}
      />
    </Section>
  );
}
