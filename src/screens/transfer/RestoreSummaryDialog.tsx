import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/Dialog';
import { Icon } from '@/src/components/Icon';
import type { RestoreSummary } from '@/src/state/transferStore';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { getSummaryTitle, listSummaryLines } from './summaryLines';

type Props = { summary: RestoreSummary; onClose: () => void };

export function RestoreSummaryDialog({ summary, onClose }: Props): ReactNode {
  const styles = useStyles();
  const lines = listSummaryLines(summary);
  return (
    <Dialog
      title={getSummaryTitle(summary)}
      message={summary.stopMessage ?? undefined}
      buttons={[{ label: 'Done', onPress: onClose }]}
      onClose={onClose}
    >
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map(({ icon, color, text, detail }) => (
            <View key={text} accessible style={styles.line}>
              <Icon icon={icon} size={20} color={color} />
              <View style={styles.texts}>
                <AppText variant="label">{text}</AppText>
                {detail !== undefined && (
                  <AppText variant="caption" color="secondaryText">
                    {detail}
                  </AppText>
                )}
              </View>
            </View>
          ))}
        </View>
      )}
    </Dialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { gap: 14, padding: 14, borderRadius: RADII.card, backgroundColor: colors.inset },
  line: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1 },
}));
