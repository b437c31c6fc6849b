import { useState, type ReactNode } from 'react';

import { DELETION_CONFIRMATION } from '@/common/api/account';
import { deleteAccount } from '@/src/actions/cloud/account';
import { showNotice } from '@/src/actions/notices';
import { Dialog } from '@/src/components/Dialog';
import { useRuntime } from '@/src/hooks/useRuntime';

import { FormField } from './FormField';
import { useRequest } from './useRequest';

const MESSAGE = 'Everything in your cloud is deleted for good. The ideas on this phone stay.';
const SUBSCRIPTION_MESSAGE = 'Only your app store can cancel Cloud Sync.';

type Props = { hasSubscription: boolean; onClose: () => void };

/** Stays open until the server has answered, so a failure appears beside the button. */
export function DeleteAccountDialog({ hasSubscription, onClose }: Props): ReactNode {
  const runtime = useRuntime();
  const [text, setText] = useState('');
  const { isBusy, errorMessage, runRequest } = useRequest();

  async function confirmDeletion(): Promise<void> {
    await deleteAccount(runtime);
    showNotice(runtime, 'Account deleted');
  }

  function closeUnlessBusy(): void {
    if (!isBusy) onClose();
  }

  return (
    <Dialog
      title="Delete your account?"
      message={hasSubscription ? `${MESSAGE} ${SUBSCRIPTION_MESSAGE}` : MESSAGE}
      buttons={[
        { label: 'Cancel', variant: 'secondary', disabled: isBusy, onPress: onClose },
        {
          label: 'Delete',
          variant: 'destructive',
          disabled: text.trim() !== DELETION_CONFIRMATION,
          isBusy,
          onPress: () => runRequest(confirmDeletion),
        },
      ]}
      onClose={closeUnlessBusy}
    >
      <FormField
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        errorMessage={errorMessage}
        autoCapitalize="characters"
        value={text}
        onChangeText={setText}
      />
    </Dialog>
  );
}
