import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pill } from './Pill';

/** With more options than this, pills of equal width are too narrow for the longest label. */
const MAX_EQUAL_WIDTH_COUNT = 4;

export type SelectorProps<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

/** A radio group of pills that fills its row. */
export function PillSelector<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SelectorProps<Value>): ReactNode {
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.row, style]}
    >
      {options.map((option) => (
        <Pill
          key={option.label}
          accessibilityRole="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          isStretched
          style={options.length <= MAX_EQUAL_WIDTH_COUNT && styles.equalWidth}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  equalWidth: { flexBasis: 0 },
});
