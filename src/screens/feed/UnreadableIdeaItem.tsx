import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { deleteIdeasPermanently } from '@/src/actions/library/deleteIdeas';
import { AppText } from '@/src/components/AppText';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { useIdeaRowStyles } from '@/src/components/library/ideaRowStyles';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { UnreadableReason } from '@/src/state/libraryStore';
import { createThemedStyles } from '@/src/theme/useTheme';

import { gridStyles } from './gridLayout';

const DESCRIPTIONS = {
  invalid: {
    icon: ICONS.warning,
    color: 'warning',
    message: "This idea can't be opened",
    title: 'Damaged idea',
    detail: 'Nothing was deleted',
  },
  newerFormat: {
    icon: { ios: 'arrow.up.circle', android: 'arrow_circle_up' },
    color: 'accent',
    message: 'Update Sixteens to open this',
    title: 'Newer idea',
    detail: 'From a later version',
  },
} as const;

type Props = { ideaId: string; reason: UnreadableReason; isInGrid: boolean };

export function UnreadableIdeaItem({ ideaId, reason, isInGrid }: Props): ReactNode {
  const styles = useStyles();
  const rowStyles = useIdeaRowStyles();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, color, message, title, detail } = DESCRIPTIONS[reason];
  const removeButton = reason === 'invalid' && (
    <RoundButton
      accessibilityLabel="Remove damaged idea"
      icon={ICONS.delete}
      size="small"
      color="destructive"
      onPress={() => setIsConfirming(true)}
      style={isInGrid && styles.cornerButton}
    />
  );

  return (
    <>
      {isInGrid ? (
        <View style={gridStyles.cell}>
          <View style={[gridStyles.cover, styles.cover]}>
            <Icon icon={icon} size={30} color={color} />
            <AppText variant="caption" isCompact numberOfLines={3} style={styles.message}>
              {message}
            </AppText>
            {removeButton}
          </View>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        </View>
      ) : (
        <View style={[rowStyles.container, rowStyles.row]}>
          <View accessible style={rowStyles.summary}>
            <View style={[rowStyles.thumbnail, styles.cover]}>
              <Icon icon={icon} color={color} />
            </View>
            <View style={rowStyles.texts}>
              <AppText style={rowStyles.name}>{title}</AppText>
              <AppText variant="caption" color="secondaryText">
                {message}
              </AppText>
            </View>
          </View>
          {removeButton}
        </View>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Remove this damaged idea?"
          message="Its recordings will be deleted from this phone. This can't be undone."
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => deleteIdeasPermanently(runtime, [ideaId])}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', gap: 8, backgroundColor: colors.fill },
  message: { paddingHorizontal: 24, textAlign: 'center' },
  cornerButton: { position: 'absolute', top: 2, right: 2 },
}));
