import type { ReactNode } from 'react';

import { COUNT_IN_OPTIONS } from '@/src/components/CountInSelector';
import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { RowGroup } from '@/src/components/RowGroup';

import { SettingRow } from './SettingRow';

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
  return (
    <LargeTitleScreen title="Settings">
      <RowGroup title="Recording">
        <SettingRow
          name="defaultCountInBars"
          title="Default count-in"
          icon={{ ios: 'stopwatch', android: 'timer' }}
          options={COUNT_IN_OPTIONS}
        />
      </RowGroup>
      <RowGroup title="Ideas">
        <SettingRow
          name="rhymeLanguage"
          title="Rhyme language"
          icon={{ ios: 'book', android: 'menu_book' }}
          options={LANGUAGE_OPTIONS}
        />
        <SettingRow
          name="appearance"
          title="Appearance"
          icon={{ ios: 'circle.lefthalf.filled', android: 'contrast' }}
          options={APPEARANCE_OPTIONS}
        />
      </RowGroup>
    </LargeTitleScreen>
  );
}
