import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, READABLE_WIDTH, SCREEN_MARGIN, SHADOWS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';

const VISIBILITY_MS = { info: 3000, error: 6000 };

type MessageProps = { kind: 'info' | 'error'; message?: string; isVisible: boolean };

function showToast(kind: MessageProps['kind'], message?: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: VISIBILITY_MS[kind] });
}

function ToastMessage({ kind, message, isVisible }: MessageProps): ReactNode {
  const styles = useStyles();
  // A toast outlives the overlay that it first appears in.
  const moveToLowerLayer = useEffectEvent(() => {
    if (isVisible) showToast(kind, message);
  });
  useEffect(() => () => moveToLowerLayer(), []);

  return (
    <View accessible accessibilityRole="alert" aria-hidden={!isVisible} style={styles.toast}>
      <Icon icon={ICONS[kind]} size={20} color={kind === 'error' ? 'destructive' : 'accent'} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) => (
    <ToastMessage kind="info" message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage kind="error" message={text1} isVisible={isVisible} />
  ),
};

/** Toasts appear in the layer that was mounted last. Each overlay has one, as it covers the rest. */
export function ToastLayer(): ReactNode {
  const topOffset = useSafeAreaInsets().top + 8;
  return <Toast config={TOAST_CONFIG} type="info" topOffset={topOffset} />;
}

/** Shows each notice of `noticeStore` as a toast. */
export function ToastHost(): ReactNode {
  const notice = useStore(useRuntime().noticeStore, (state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    showToast(notice.kind, notice.message);
    AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  return <ToastLayer />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: READABLE_WIDTH,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.dialog,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.track,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  message: { flexShrink: 1, fontWeight: '500' },
}));
