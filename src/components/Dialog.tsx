import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceProgress } from '@/src/hooks/useEntranceProgress';
import { RADII, SCREEN_MARGIN, SHADOWS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { Overlay } from './Overlay';
import { PrimaryButton } from './PrimaryButton';

type Props = {
  title: string;
  message?: string;
  buttons: readonly ComponentProps<typeof PrimaryButton>[];
  /** Called for the system's back gesture. A tap outside does nothing, so typed text is not lost. */
  onClose: () => void;
  children?: ReactNode;
};

/** A centred dialog that is shown while it is mounted. */
export function Dialog({ title, message, buttons, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  return (
    <Overlay progress={progress} onRequestClose={onClose}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View style={[styles.dialog, entranceStyle]}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.texts}>
              <AppText accessibilityRole="header" variant="headline" style={styles.text}>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText variant="secondary" color="secondaryText" style={styles.text}>
                  {message}
                </AppText>
              )}
            </View>
            {children}
            <View style={styles.buttons}>
              {buttons.map((button) => (
                <PrimaryButton key={button.label} style={styles.button} {...button} />
              ))}
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 304,
    borderRadius: RADII.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: 18, padding: 20 },
  texts: { gap: 6 },
  text: { textAlign: 'center' },
  // Buttons whose labels do not fit side by side wrap onto rows of their own.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', minHeight: 46 },
}));
