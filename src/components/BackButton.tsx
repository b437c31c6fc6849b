import type { ReactNode } from 'react';

import { useGoBack } from '@/src/hooks/useGoBack';

import type { ButtonProps } from './AppPressable';
import { RoundButton } from './RoundButton';

export function BackButton({ style }: Pick<ButtonProps, 'style'>): ReactNode {
  const goBack = useGoBack();
  return (
    <RoundButton
      accessibilityLabel="Back"
      icon={{ ios: 'chevron.left', android: 'arrow_back' }}
      iconSize={22}
      onPress={goBack}
      style={style}
    />
  );
}
