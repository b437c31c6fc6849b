import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Lane } from '@/common/arrangementSchemas';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LANE_HEADER_HEIGHT } from '../canvas/canvasMetrics';

type Props = { lane: Lane; isSelected: boolean };

/** The lane's colour, name and state. The selected lane shows that it records and has a menu. */
export function LaneName({ lane, isSelected }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: lane.colour }]} />
      <AppText
        variant="micro"
        color={isSelected ? 'text' : 'secondaryText'}
        isCompact
        style={styles.name}
      >
        {lane.name}
      </AppText>
      {lane.muted && (
        <AppText variant="micro" allowFontScaling={false} style={styles.badge}>
          M
        </AppText>
      )}
      {lane.solo && (
        <AppText variant="micro" allowFontScaling={false} style={[styles.badge, styles.soloBadge]}>
          S
        </AppText>
      )}
      {isSelected && <Icon icon={ICONS.microphone} size={14} color="record" />}
      {isSelected && <Icon icon={ICONS.more} size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: LANE_HEADER_HEIGHT,
    marginTop: 1,
    paddingHorizontal: 8,
  },
  dot: { width: 7, height: 7, marginRight: 1, borderRadius: 3.5 },
  name: { maxWidth: 112, fontSize: 12, fontWeight: '600' },
  badge: {
    overflow: 'hidden',
    width: 15,
    borderRadius: 3,
    backgroundColor: colors.track,
    fontSize: 10,
    fontWeight: '700',
    textAlign: 'center',
  },
  soloBadge: { backgroundColor: colors.highlight, color: colors.onHighlight },
}));
