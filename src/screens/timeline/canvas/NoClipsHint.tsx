import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { importBeat } from '@/src/actions/transfer/audioImport';
import { AppText } from '@/src/components/AppText';
import { ICONS } from '@/src/components/icons';
import { TextButton } from '@/src/components/TextButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { RULER_HEIGHT } from './canvasMetrics';

export function NoClipsHint(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();

  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="label">Nothing here yet</AppText>
        <AppText variant="caption" color="secondaryText">
          Tap the red button to record, or bring in a beat.
        </AppText>
      </View>
      <TextButton
        label="Import"
        accessibilityLabel="Import a beat"
        icon={ICONS.import}
        onPress={() => void importBeat(runtime)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 20,
    marginTop: -RULER_HEIGHT,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: RULER_HEIGHT + SCREEN_MARGIN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 2 },
}));
