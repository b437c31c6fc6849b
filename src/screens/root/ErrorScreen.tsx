import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/src/components/EmptyState';
import { ICONS } from '@/src/components/icons';
import { Screen } from '@/src/components/Screen';

/** Replaces the whole stack after a screen throws while rendering. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  async function returnToFeed(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <Screen>
      <EmptyState
        icon={ICONS.warning}
        title="Something went wrong"
        message="Your ideas and takes are still on this phone."
        action={{ label: 'Back to Ideas', onPress: () => void returnToFeed() }}
      />
    </Screen>
  );
}
