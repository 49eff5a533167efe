import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../components/DiscardDialog';
import { useStackNavigation } from './routes';

/** Asks before the header's Back, Android's back or iOS's swipe-back removes its screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useStackNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;

  function leaveScreen(action: NavigationAction) {
    setPendingAction(null);
    navigation.dispatch(action);
  }

  return (
    <DiscardDialog
      onConfirm={() => leaveScreen(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
