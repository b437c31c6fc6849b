import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useRuntime } from '@/src/hooks/useRuntime';

import { GuestView } from './GuestView';
import { SignedInView } from './SignedInView';

/** With `?next=back`, signing in returns to the screen that asked for it. */
export function AccountScreen(): ReactNode {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const account = useStore(useRuntime().accountStore, (state) => state.account);
  const navigation = useNavigation();
  const goBack = useGoBack();

  function handleSignedIn(): void {
    if (next === 'back' && navigation.isFocused()) goBack();
  }

  return (
    <LargeTitleScreen title="Account">
      {account ? <SignedInView account={account} /> : <GuestView onSignedIn={handleSignedIn} />}
    </LargeTitleScreen>
  );
}
