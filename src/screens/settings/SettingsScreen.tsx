import type { ReactNode } from 'react';

import { COUNT_IN_OPTIONS } from '@/src/components/CountInSelector';
import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { RowGroup } from '@/src/components/RowGroup';
import { useRuntime } from '@/src/hooks/useRuntime';
import { AccountRow } from '@/src/screens/account/AccountRow';
import { BackupRow } from '@/src/screens/backup/BackupRow';
import { BubbleRow } from '@/src/screens/bubble/BubbleRow';
import { ProRow } from '@/src/screens/paywall/ProRow';
import { VocalTimingRow } from '@/src/screens/vocal-timing/VocalTimingRow';

import { AboutSection } from './AboutSection';
import { PlaceTaggingRow } from './PlaceTaggingRow';
import { SettingRow } from './SettingRow';
import { StorageRow } from './StorageRow';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'German' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const { bubble } = useRuntime().services;
  return (
    <LargeTitleScreen title="Settings">
      <RowGroup>
        <AccountRow />
        <ProRow />
        <BackupRow />
      </RowGroup>
      <RowGroup title="Recording">
        {bubble && <BubbleRow bubble={bubble} />}
        <SettingRow
          name="defaultCountInBars"
          title="Default count-in"
          icon={{ ios: 'stopwatch', android: 'timer' }}
          options={COUNT_IN_OPTIONS}
        />
        <VocalTimingRow />
      </RowGroup>
      <RowGroup title="Ideas">
        <SettingRow
          name="rhymeLanguage"
          title="Rhyme language"
          icon={{ ios: 'book', android: 'menu_book' }}
          options={LANGUAGE_OPTIONS}
        />
        <PlaceTaggingRow />
        <SettingRow
          name="appearance"
          title="Appearance"
          icon={{ ios: 'circle.lefthalf.filled', android: 'contrast' }}
          options={APPEARANCE_OPTIONS}
        />
        <StorageRow />
      </RowGroup>
      <AboutSection />
    </LargeTitleScreen>
  );
}
