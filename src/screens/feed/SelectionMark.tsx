import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { createThemedStyles } from '@/src/theme/useTheme';

import { COVER_CONTROL_COLOR } from './gridLayout';

const CHECK_ICON = { path: 'm5.5 12.5 4.5 4.5 8.5-9.5', isFilled: false };

type Props = { isSelected: boolean; isOnCover?: boolean };

export function SelectionMark({ isSelected, isOnCover = false }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        isOnCover && styles.onCover,
        isSelected && styles.selected,
        isSelected && !isOnCover && styles.borderless,
      ]}
    >
      {isSelected && <Icon icon={CHECK_ICON} size={18} color="onFill" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  onCover: {
    position: 'absolute',
    right: 10,
    bottom: 18,
    borderColor: colors.onFill,
    backgroundColor: COVER_CONTROL_COLOR,
  },
  selected: { backgroundColor: colors.accentFill },
  borderless: { borderWidth: 0 },
}));
