import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import type { SelectorProps } from './PillSelector';

const TRACK_INSET = (SIZES.touchTarget - SIZES.pill) / 2;
const SEGMENT_INSET = 2;

/** Tabs that switch between the views of one screen. */
export function SegmentedControl<Value>(props: SelectorProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessibilityRole="tablist"
      accessibilityLabel={props.accessibilityLabel}
      style={[styles.row, props.style]}
    >
      <View style={styles.track} />
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <AppPressable
            key={label}
            accessibilityRole="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="caption"
                isCompact
                style={isSelected ? styles.selectedLabel : styles.label}
              >
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', height: SIZES.touchTarget },
  track: {
    position: 'absolute',
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
  target: {
    flex: 1,
    paddingHorizontal: SEGMENT_INSET,
    paddingVertical: TRACK_INSET + SEGMENT_INSET,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: colors.surface },
  label: { fontWeight: '500', opacity: 0.64 },
  selectedLabel: { fontWeight: '600' },
}));
