import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from '../components/DiscardDialog';
import { useStackNavigation } from './routes';

/** Asks before the header's Back, Android's back or iOS's swipe-back removes its screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useStackNavigation();
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // A deep link can remove a covered screen, whose dialog would not show.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setPendingAction(data.action);
  });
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
