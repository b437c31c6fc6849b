import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconSource } from './Icon';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

export type Choice<Value> = { value: Value; label: string; icon?: IconSource };

type Props<Value> = {
  title: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
};

/** A sheet of options with a check mark on the current one. It is shown while it is mounted. */
export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>): ReactNode {
  function selectOption(option: Choice<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} contentStyle={styles.content} onClose={onClose}>
      {options.map((option) => (
        <RadioRow
          key={option.label}
          title={option.label}
          icon={option.icon}
          isChecked={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 0 } });
