import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LyricsLanguage } from '@/common/lyricsSchemas';
import { countSyllables } from '@/common/rhymes/countSyllables';
import { seekToLine, selectLine } from '@/src/actions/lyrics/lyricsCursor';
import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { formatShortTimecode } from '@/src/domain/text/formatting';
import { formatCount } from '@/src/domain/text/quantities';
import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LineInput, type LineInputProps } from './LineInput';
import { useLineViewRef } from './LineScrollView';
import { LYRICS_ICONS } from './lyricsIcons';

type Props = LineInputProps & { stampSec: number | null; language: LyricsLanguage };

/** A line with its time and its syllable count. Every prop is a primitive, for `memo`. */
export const LineRow = memo(function LineRow({
  stampSec,
  language,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { lineId, text, isActive, isCurrent } = inputProps;
  const viewRef = useLineViewRef(lineId);
  const syllableCount = countSyllables(text, language);

  return (
    // If the view could be flattened, a change of its style would move the input and blur it.
    <View ref={viewRef} collapsable={false} style={[styles.row, isActive && styles.activeRow]}>
      <AppPressable
        accessibilityLabel={
          stampSec === null ? `Select line: ${text}` : `Go to ${formatShortTimecode(stampSec)}`
        }
        onPress={() =>
          stampSec === null ? selectLine(runtime, lineId) : seekToLine(runtime, lineId, stampSec)
        }
        style={styles.gutter}
      >
        <View style={[styles.time, isCurrent && styles.currentTime]}>
          {stampSec === null && isCurrent ? (
            <Icon icon={LYRICS_ICONS.stamp} size={16} color="accentOnTint" />
          ) : (
            <AppText
              variant="caption"
              color={isActive || isCurrent ? 'accentOnTint' : 'secondaryText'}
              isCompact
              style={styles.number}
            >
              {stampSec === null ? '–' : formatShortTimecode(stampSec)}
            </AppText>
          )}
        </View>
      </AppPressable>
      <LineInput {...inputProps} />
      <View style={styles.count}>
        {syllableCount > 0 && (
          <AppText
            role="note"
            accessibilityLabel={formatCount(syllableCount, 'syllable')}
            variant="caption"
            color={isActive ? 'accentOnTint' : 'secondaryText'}
            isCompact
            style={styles.number}
          >
            {syllableCount}
          </AppText>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: 6, borderRadius: RADII.pill },
  activeRow: { backgroundColor: colors.accentTint },
  gutter: { justifyContent: 'center', height: SIZES.touchTarget, paddingLeft: 4, paddingRight: 7 },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 24,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentTime: { borderColor: colors.accent },
  count: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: 32,
    height: SIZES.touchTarget,
    paddingRight: 10,
  },
  number: { fontVariant: ['tabular-nums'] },
}));
