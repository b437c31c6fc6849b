import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { Row } from '@/src/components/Row';
import { RowGroup } from '@/src/components/RowGroup';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ACCOUNT_ICONS } from './accountIcons';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

type Props = { onSignedIn: () => void };

export function GuestView({ onSignedIn }: Props): ReactNode {
  const expiredEmail = useStore(useRuntime().accountStore, (state) => state.expiredEmail);
  const [{ email, isCodeSent }, setStep] = useState({
    email: expiredEmail ?? '',
    isCodeSent: false,
  });

  return (
    <>
      {expiredEmail !== null && !isCodeSent && (
        <Banner tone="warning" title="You were signed out" message="Your ideas are still here." />
      )}
      {isCodeSent ? (
        <CodeStep
          email={email}
          onChangeEmail={() => setStep({ email, isCodeSent: false })}
          onSignedIn={onSignedIn}
        />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
        />
      )}
      <RowGroup title="With an account">
        <Row
          icon={ACCOUNT_ICONS.upload}
          title="Cloud backup"
          subtitle="Free. Restore ideas on a new phone"
        />
        <Row
          icon={ACCOUNT_ICONS.sync}
          title="Cloud Sync"
          subtitle="Subscribe to upload as you work"
        />
        <Row
          icon={ICONS.microphone}
          title="Your takes stay yours"
          subtitle="Nothing is uploaded until you ask"
        />
      </RowGroup>
    </>
  );
}
