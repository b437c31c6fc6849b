import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/src/components/EmptyState';
import { Screen } from '@/src/components/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={{ ios: 'questionmark', android: 'question_mark' }}
        title="Nothing here"
        message="This link doesn't lead anywhere in Sixteens."
        action={{ label: 'Back to Ideas', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
