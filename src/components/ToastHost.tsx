import { useEffect, useId, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII, READABLE_WIDTH, SCREEN_MARGIN, SHADOWS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ICONS } from './icons';

const VISIBILITY_MS = { info: 3000, error: 6000 };

type MessageProps = { kind: 'info' | 'error'; message?: string; isVisible: boolean };

function ToastMessage({ kind, message, isVisible }: MessageProps): ReactNode {
  const styles = useStyles();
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

/** The ids of the mounted overlays, lowest first. Only the top one renders toasts. */
const overlayStore = createStore<{ ids: string[] }>(() => ({ ids: [] }));

function useTopOverlayId(): string | undefined {
  return useStore(overlayStore, ({ ids }) => ids.at(-1));
}

function ToastLayer(): ReactNode {
  const topOffset = useSafeAreaInsets().top + 8;
  return <Toast config={TOAST_CONFIG} type="info" topOffset={topOffset} />;
}

/** Renders the toasts inside an overlay, which covers `ToastHost`. */
export function OverlayToasts(): ReactNode {
  const overlayId = useId();
  useEffect(() => {
    overlayStore.setState(({ ids }) => ({ ids: [...ids, overlayId] }));
    return () =>
      overlayStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== overlayId) }));
  }, [overlayId]);
  return useTopOverlayId() === overlayId && <ToastLayer />;
}

/** Shows each notice of `noticeStore` as a toast. */
export function ToastHost(): ReactNode {
  const notice = useStore(useRuntime().noticeStore, (state) => state.notice);
  const topOverlayId = useTopOverlayId();
  const hideAtMs = useRef(0);

  useEffect(() => {
    if (!notice) return;
    hideAtMs.current = Date.now() + VISIBILITY_MS[notice.kind];
    AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  // When an overlay opens or closes, a visible toast continues in the new top layer.
  useEffect(() => {
    const remainingMs = hideAtMs.current - Date.now();
    if (!notice || remainingMs <= 0) return;
    Toast.show({
      type: notice.kind,
      text1: notice.message,
      visibilityTime: remainingMs,
      onHide: () => (hideAtMs.current = 0),
    });
  }, [notice, topOverlayId]);

  return topOverlayId === undefined && <ToastLayer />;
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
