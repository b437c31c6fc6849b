import type { ComponentProps, ReactNode } from 'react';

import { PromptDialog } from '@/src/components/PromptDialog';
import { MAX_LABEL_LENGTH } from '@/src/lyrics/sectionLabels';

type Props = Omit<ComponentProps<typeof PromptDialog>, 'fieldLabel' | 'inputProps'>;

export function SectionNameDialog(props: Props): ReactNode {
  return (
    <PromptDialog
      {...props}
      fieldLabel="Section name"
      inputProps={{ maxLength: MAX_LABEL_LENGTH, autoCapitalize: 'words' }}
    />
  );
}
