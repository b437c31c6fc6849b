import type { ReactNode } from 'react';

import type { CountInBars } from '@/src/domain/settings';

import { PillSelector, type SelectorProps } from './PillSelector';

export const COUNT_IN_OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 1, label: '1 bar' },
  { value: 2, label: '2 bars' },
] as const;

type Props = Pick<SelectorProps<CountInBars>, 'value' | 'onChange'>;

export function CountInSelector(props: Props): ReactNode {
  return <PillSelector accessibilityLabel="Count-in" options={COUNT_IN_OPTIONS} {...props} />;
}
