import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';

type Props = { label: string };

export function TagChip({ label }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <AppText variant="caption" color="accentOnTint" isCompact style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: RADII.chip,
    backgroundColor: colors.accentTint,
  },
  label: { fontSize: 12, fontWeight: '500' },
}));
