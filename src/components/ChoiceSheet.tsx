import type { ReactNode } from 'react';

import { ActionMenu, type ActionMenuItem } from './ActionMenu';
import { Icon, type IconSource } from './Icon';
import { ICONS } from './icons';

export type Choice<Value> = { value: Value; label: string; icon?: IconSource };

type Props<Value> = {
  title: string;
  subtitle?: string;
  options: readonly Choice<Value>[];
  /** Undefined if no option is the current one. */
  value: Value | undefined;
  /** Actions below the options. */
  extraItems?: readonly ActionMenuItem[];
  onChange: (value: Value) => void;
  /** Also called before `onChange`. */
  onClose: () => void;
};

/** A sheet of options with a check mark on the current one. It is shown while it is mounted. */
export function ChoiceSheet<Value>({
  options,
  value,
  extraItems = [],
  onChange,
  ...menuProps
}: Props<Value>): ReactNode {
  const items = options.map<ActionMenuItem>((option) => ({
    title: option.label,
    icon: option.icon,
    accessibilityRole: 'radio',
    'aria-checked': option.value === value,
    accessory: option.value === value && <Icon icon={ICONS.check} size={20} color="accent" />,
    onPress: () => onChange(option.value),
  }));
  return <ActionMenu {...menuProps} items={[...items, ...extraItems]} />;
}
