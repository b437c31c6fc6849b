import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';

import type { IdeaItemProps } from './ideaItem';

type Props = Pick<IdeaItemProps, 'idea' | 'onOpenMenu'> & { style?: StyleProp<ViewStyle> };

export function IdeaMenuButton({ idea, onOpenMenu, style }: Props): ReactNode {
  return (
    <RoundButton
      accessibilityLabel={`Options for ${idea.name}`}
      icon={ICONS.more}
      iconSize={22}
      variant="plain"
      color="secondaryText"
      onPress={() => onOpenMenu(idea.id)}
      style={style}
    />
  );
}
