import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import type { ClipAction } from './useClipActions';

/** The toolbar's last visible button is cut off, which shows that more follow. */
const VISIBLE_BUTTON_COUNT = 6.6;
const MAX_WIDTH = 66;

type Props = ClipAction & { variant: 'toolbar' | 'tile' };

export function ClipActionButton(props: Props): ReactNode {
  const { title, icon, value, isDestructive, variant, ...buttonProps } = props;
  const styles = useStyles();
  const toolbarWidth = Math.min(useWindowDimensions().width / VISIBLE_BUTTON_COUNT, MAX_WIDTH);
  const isTile = variant === 'tile';
  const activeColor = value === undefined ? 'text' : 'accent';

  return (
    <AppPressable
      {...buttonProps}
      accessibilityLabel={value === undefined ? title : `${title}, ${value}`}
      style={isTile ? styles.tileTarget : { flexGrow: 1, minWidth: toolbarWidth }}
    >
      <View style={[styles.content, isTile && styles.tile]}>
        <View>
          <Icon
            icon={icon}
            size={isTile ? 26 : 22}
            color={isDestructive ? 'destructive' : activeColor}
          />
          {value !== undefined && <View style={styles.dot} />}
        </View>
        <AppText
          variant={isTile ? 'caption' : 'micro'}
          color={isTile ? 'text' : 'secondaryText'}
          isCompact
        >
          {title}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tileTarget: { width: '25%', height: 82, padding: 4 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 4 },
  tile: { gap: 6, borderRadius: RADII.card, backgroundColor: colors.fill },
  dot: {
    position: 'absolute',
    top: -1,
    right: -7,
    width: 5,
    height: 5,
    borderRadius: 2.5,
    backgroundColor: colors.accent,
  },
}));
