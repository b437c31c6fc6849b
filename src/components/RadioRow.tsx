import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ICONS } from './icons';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'icon'> & { isChecked: boolean; onPress: () => void };

export function RadioRow({ isChecked, ...rowProps }: Props): ReactNode {
  return (
    <Row
      {...rowProps}
      accessibilityRole="radio"
      aria-checked={isChecked}
      accessory={isChecked && <Icon icon={ICONS.check} size={20} color="accent" />}
    />
  );
}
