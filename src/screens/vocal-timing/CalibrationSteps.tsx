import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import type { AudioRoute } from '@/src/services/AudioSession';
import { createThemedStyles } from '@/src/theme/useTheme';

import { POSITION_STEPS } from './timingTexts';

type Props = Pick<AudioRoute, 'outputKind'>;

export function CalibrationSteps({ outputKind }: Props): ReactNode {
  const styles = useStyles();
  const steps = [
    'Find a quiet spot, and set the volume to about two thirds.',
    POSITION_STEPS[outputKind],
    'Start, and stay quiet for eight clicks.',
  ];
  return steps.map((step, index) => (
    <View key={step} style={styles.step}>
      <View style={styles.badge}>
        <AppText variant="label" color="accentOnTint" isCompact>
          {index + 1}
        </AppText>
      </View>
      <AppText variant="secondary" style={styles.text}>
        {step}
      </AppText>
    </View>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
