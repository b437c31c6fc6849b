import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ChoiceSheet, type Choice } from '@/src/components/ChoiceSheet';
import type { IconSource } from '@/src/components/Icon';
import { Row } from '@/src/components/Row';
import type { Settings } from '@/src/domain/settings';
import { useRuntime } from '@/src/hooks/useRuntime';

type Props<Name extends keyof Settings> = {
  name: Name;
  title: string;
  icon: IconSource;
  options: readonly Choice<Settings[Name]>[];
};

/** Shows the value of the setting `name`, and opens a sheet with its options. */
export function SettingRow<Name extends keyof Settings>({
  name,
  title,
  icon,
  options,
}: Props<Name>): ReactNode {
  const { settingsStore } = useRuntime();
  const value = useStore(settingsStore, (settings) => settings[name]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={title}
        icon={icon}
        value={options.find((option) => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={title}
          options={options}
          value={value}
          onChange={(nextValue) => settingsStore.setState({ [name]: nextValue })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
