import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import type { UnreadableReason } from '@/src/state/libraryStore';
import { createThemedStyles } from '@/src/theme/useTheme';

import { gridStyles } from './gridLayout';

const DESCRIPTIONS = {
  invalid: {
    icon: ICONS.warning,
    message: "This idea can't be opened",
    title: 'Damaged idea',
    detail: 'Nothing was deleted',
  },
  newerFormat: {
    icon: { ios: 'arrow.up.circle', android: 'arrow_circle_up' },
    message: 'Update Sixteens to open this',
    title: 'Newer idea',
    detail: 'From a later version',
  },
} as const;

type Props = { reason: UnreadableReason };

export function UnreadableIdeaCard({ reason }: Props): ReactNode {
  const styles = useStyles();
  const { icon, message, title, detail } = DESCRIPTIONS[reason];
  return (
    <View accessible style={gridStyles.cell}>
      <View style={[gridStyles.cover, styles.cover]}>
        <Icon icon={icon} size={30} color={reason === 'invalid' ? 'warning' : 'accent'} />
        <AppText variant="caption" isCompact numberOfLines={3} style={styles.message}>
          {message}
        </AppText>
      </View>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {detail}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', gap: 8, backgroundColor: colors.fill },
  message: { paddingHorizontal: 24, textAlign: 'center' },
}));
