import { useState, type ReactNode } from 'react';

import type { AccountResponse } from '@/common/api/account';
import { signOut } from '@/src/actions/cloud/account';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { ICONS } from '@/src/components/icons';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';

import { CloudSection } from './CloudSection';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ProfileCard } from './ProfileCard';
import { SyncBanner } from './SyncBanner';
import { useAccountRefresh } from './useAccountRefresh';

type Props = { account: AccountResponse };

export function SignedInView({ account }: Props): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);

  useAccountRefresh();

  return (
    <>
      <ProfileCard account={account} />
      <SyncBanner />
      <CloudSection />
      <RowGroup>
        <Row
          icon={{ ios: 'rectangle.portrait.and.arrow.right', android: 'logout' }}
          title="Sign out"
          onPress={() => setDialog('signOut')}
        />
        <Row
          icon={ICONS.delete}
          title="Delete account"
          isDestructive
          onPress={() => setDialog('delete')}
        />
      </RowGroup>
      {dialog === 'signOut' && (
        <ConfirmDialog
          title="Sign out?"
          message="Your ideas stay on this phone, and your backup stays in the cloud."
          confirmLabel="Sign out"
          onConfirm={() => runAction(() => signOut(runtime))}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'delete' && (
        <DeleteAccountDialog hasSubscription={account.syncActive} onClose={() => setDialog(null)} />
      )}
    </>
  );
}
