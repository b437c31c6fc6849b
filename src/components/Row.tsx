import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

import { AppPressable, type ButtonProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { ICONS } from './icons';

const ICON_SIZE = 24;
const GAP = 12;
export const ROW_TEXT_INSET = SCREEN_MARGIN + ICON_SIZE + GAP;

export type RowProps = Pick<
  ButtonProps,
  'accessibilityLabel' | 'accessibilityRole' | 'aria-checked'
> & {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** The current setting, shown at the end of the row. */
  value?: string;
  accessory?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Without it the row is static text. */
  onPress?: () => void;
};

export function Row({
  title,
  subtitle,
  icon,
  value,
  accessory,
  hasChevron = false,
  isDestructive = false,
  ...buttonProps
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && (
        <Icon icon={icon} size={ICON_SIZE} color={isDestructive ? 'destructive' : 'accent'} />
      )}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={isDestructive ? 'destructive' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="secondaryText" numberOfLines={1}>
            {value}
          </AppText>
        )}
      </View>
      {accessory}
      {hasChevron && <Icon icon={ICONS.chevronRight} size={18} color="secondaryText" />}
    </>
  );
  if (!buttonProps.onPress) return <View style={styles.row}>{content}</View>;

  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <AppPressable accessibilityLabel={label} style={styles.row} {...buttonProps}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: SIZES.groupedRow,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 7,
  },
  // A value that does not fit beside the titles wraps below them.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP },
  titles: { flexGrow: 1, flexShrink: 1 },
});
