import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/src/theme/metrics';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE } from '@/src/theme/typography';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { ICONS } from './icons';
import { RoundButton } from './RoundButton';
import { TextButton } from './TextButton';

const TONE_COLORS = { info: 'accent', warning: 'warning', error: 'destructive' } as const;

export type BannerProps = {
  tone?: keyof typeof TONE_COLORS;
  /** Defaults to the icon of the tone. */
  icon?: IconSource;
  title: string;
  message?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** An inline message that stays until its cause is gone. Screen readers announce its title. */
export function Banner({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  // Beside an action, larger text would break within words.
  const maxFontScale = action ? MAX_CONTROL_FONT_SCALE : MAX_FONT_SCALE;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.banner, style]}>
      <Icon icon={icon} size={22} color={TONE_COLORS[tone]} />
      <View accessible accessibilityRole="alert" style={styles.texts}>
        <AppText variant="label" maxFontSizeMultiplier={maxFontScale}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" maxFontSizeMultiplier={maxFontScale} style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {action && <TextButton color="accentOnTint" {...action} />}
      {onDismiss && (
        <RoundButton
          accessibilityLabel="Dismiss"
          icon={ICONS.close}
          iconSize={18}
          variant="plain"
          color="secondaryText"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1, paddingVertical: 11 },
  message: { opacity: 0.68 },
  dismiss: { marginLeft: -10, marginRight: -12 },
}));
