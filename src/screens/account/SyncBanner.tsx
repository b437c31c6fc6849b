import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { dismissExpiredSession } from '@/src/actions/cloud/session';
import { retryFailedUploads, setSyncEnabled } from '@/src/actions/cloud/syncStates';
import { Banner, type BannerProps } from '@/src/components/Banner';
import { formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useStoreWhileFocused } from '@/src/hooks/useStoreWhileFocused';
import { listFailedIdeas } from '@/src/state/syncStore';

type Props = Pick<BannerProps, 'style'>;

/** Says why uploads have stopped, with the remedy. Renders nothing while they work. */
export function SyncBanner({ style }: Props): ReactNode {
  const runtime = useRuntime();
  const { account, expiredEmail, syncChoice } = useStore(runtime.accountStore);
  const { failureMessage, refusalMessage } = useStore(runtime.syncStore);
  const failedCount = listFailedIdeas(useStoreWhileFocused(runtime.libraryStore)).length;

  if (expiredEmail !== null) {
    return (
      <Banner
        tone="warning"
        title="You were signed out"
        message="Sign in again to back up and sync."
        action={{ label: 'Sign in', onPress: () => router.navigate('/account?next=back') }}
        onDismiss={() => dismissExpiredSession(runtime)}
        style={style}
      />
    );
  }
  if (!account || syncChoice !== 'on') return null;
  if (!account.syncActive) {
    return (
      <Banner
        tone="warning"
        title="Cloud Sync stopped"
        message={refusalMessage ?? 'Your subscription has ended. Your ideas stay on this phone.'}
        action={{ label: 'Renew', onPress: () => router.navigate('/paywall?reason=sync') }}
        onDismiss={() => setSyncEnabled(runtime, false)}
        style={style}
      />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Banner
      tone="error"
      title={`${formatCount(failedCount, 'idea')} didn't sync`}
      message={failureMessage ?? 'Everything is still on this phone.'}
      action={{ label: 'Retry', onPress: () => retryFailedUploads(runtime) }}
      style={style}
    />
  );
}
