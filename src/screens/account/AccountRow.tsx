import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/src/components/Row';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ACCOUNT_ICONS } from './accountIcons';

export function AccountRow(): ReactNode {
  const email = useStore(useRuntime().accountStore, (state) => state.account?.email);
  return (
    <Row
      icon={ACCOUNT_ICONS.account}
      title="Account"
      subtitle={email ?? 'Sign in for cloud backup'}
      hasChevron
      onPress={() => router.navigate('/account')}
    />
  );
}
