import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { previewMasterGain } from '@/src/actions/editor/editMix';
import { AppText } from '@/src/components/AppText';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { MeteredFader } from './MeteredFader';
import { PeakReadout } from './PeakReadout';
import { MASTER_METER_ID, type MeterLevels } from './useMeterLevels';

type Props = { levels: MeterLevels };

export function MasterStrip({ levels }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const masterGainDb = useOpenIdea((idea) => idea.masterGainDb);
  return (
    <View style={styles.strip}>
      <View style={styles.header}>
        <AppText variant="label" isCompact>
          Master
        </AppText>
        <PeakReadout />
      </View>
      <MeteredFader
        name="Master"
        gainDb={masterGainDb}
        color={colors.success}
        levels={levels}
        meterId={MASTER_METER_ID}
        onChange={(gainDb) => previewMasterGain(runtime, gainDb)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.inset,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -3,
  },
}));
