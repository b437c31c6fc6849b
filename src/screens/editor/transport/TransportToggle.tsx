import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconSource } from '@/src/components/Icon';
import { RoundButton } from '@/src/components/RoundButton';
import { createThemedStyles } from '@/src/theme/useTheme';

type Props = {
  accessibilityLabel: string;
  icon: IconSource;
  isOn: boolean;
  /** When on, a toggle with a circle gets a ring, and one without gets a dot beneath it. */
  hasCircle?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

export function TransportToggle({ isOn, hasCircle = false, ...buttonProps }: Props): ReactNode {
  const styles = useStyles();
  const circleVariant = isOn ? 'outlined' : 'filled';
  return (
    <View>
      <RoundButton
        {...buttonProps}
        accessibilityRole="switch"
        aria-checked={isOn}
        size={hasCircle ? 'small' : 'regular'}
        iconSize={hasCircle ? 18 : 24}
        variant={hasCircle ? circleVariant : 'plain'}
        color={isOn ? 'accent' : 'secondaryText'}
      />
      {isOn && !hasCircle && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    bottom: 1,
    alignSelf: 'center',
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
