import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppPressable, type ButtonProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

const PLUS_ICON = { path: 'M12 4v16M4 12h16', isFilled: false };

type Props = ButtonProps & {
  accessibilityLabel: string;
  glyph: 'plus' | 'rec' | 'dot' | 'stop';
  size?: number;
};

/** The red disc that is the main action of a screen. */
export function RecordDisc({
  glyph,
  size = SIZES.recordDisc,
  style,
  ...buttonProps
}: Props): ReactNode {
  const styles = useStyles();
  const borderRadius = size / 2;
  const hasRing = glyph === 'plus' || glyph === 'rec';
  return (
    <AppPressable
      style={[
        styles.disc,
        hasRing && styles.raised,
        { width: size, height: size, borderRadius },
        style,
      ]}
      {...buttonProps}
    >
      {hasRing && (
        <View style={[styles.ring, glyph === 'rec' && styles.textRing, { borderRadius }]} />
      )}
      {glyph === 'plus' && <Icon icon={PLUS_ICON} size={28} color="onFill" />}
      {glyph === 'rec' && (
        <AppText variant="label" color="onFill" allowFontScaling={false} style={styles.rec}>
          REC
        </AppText>
      )}
      {!hasRing && <View style={styles[glyph]} />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.record },
  raised: { boxShadow: SHADOWS.floating },
  ring: { position: 'absolute', inset: 7, borderWidth: 4, borderColor: colors.onFill },
  textRing: { backgroundColor: colors.recordFill },
  rec: { fontWeight: '800' },
  dot: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.onFill },
  stop: { width: 18, height: 18, borderRadius: 4, backgroundColor: colors.onFill },
}));
