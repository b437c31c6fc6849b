import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '@/src/theme/useTheme';

import { OverlayToasts } from './ToastHost';

type Props = {
  /** From 0 (hidden) to 1 (shown). */
  progress: SharedValue<number>;
  /** Called for Android's back gesture and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onScrimPress?: () => void;
  children: ReactNode;
};

/** A modal layer that dims the screen and keeps its children above the keyboard. */
export function Overlay({ progress, onRequestClose, onScrimPress, children }: Props): ReactNode {
  const styles = useStyles();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable tabIndex={-1} onPress={onScrimPress} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
      <OverlayToasts />
    </GestureHandlerRootView>
  );

  // On iOS a Modal is a view controller, which is not presented while another is being dismissed.
  // That would lose a dialog that follows a menu or the file picker.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
