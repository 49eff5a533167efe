import { useEffect } from 'react';
import { useUser } from '../../auth/useUser';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../navigation/routes';
import { SignInCard } from './SignInCard';

/** Returns to the previous screen once the user is signed in. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const isSignedIn = useUser() !== null;
  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <ScreenScrollView>
      <SignInCard autoFocus />
    </ScreenScrollView>
  );
}
