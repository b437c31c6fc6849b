import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { hasHeadphones } from '@/src/domain/audioRoutes';
import { SCREEN_MARGIN } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { formatOutputName, SOURCE_LABELS } from './timingTexts';
import { useRouteTiming } from './useRouteTiming';

const SPEAKER_ICON = { ios: 'speaker.wave.2', android: 'volume_up' } as const;

export function OutputCard(): ReactNode {
  const styles = useStyles();
  const { route, latency } = useRouteTiming();
  return (
    <Card style={styles.card}>
      <View style={styles.disc}>
        <Icon icon={hasHeadphones(route) ? ICONS.headphones : SPEAKER_ICON} color="accentOnTint" />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="headline" numberOfLines={2}>
          {formatOutputName(route)}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {`${SOURCE_LABELS[latency.source]} · ${Math.round(latency.roundTripSec * 1000)} ms delay`}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  disc: { padding: 12, borderRadius: 24, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
