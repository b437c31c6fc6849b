import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/src/theme/useTheme';

import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'accessory' | 'disabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so the switch in it only shows the state. */
export function SwitchRow({ isOn, onChange, accessory, ...rowProps }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <>
          {accessory}
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              thumbColor={colors.onFill}
              trackColor={{ false: colors.track, true: colors.success }}
            />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
