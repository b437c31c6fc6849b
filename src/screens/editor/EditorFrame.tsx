import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useIsTyping } from '@/src/screens/lyrics/useIsTyping';

import { EditorHeader } from './EditorHeader';
import { PlayheadProvider } from './PlayheadProvider';
import { TransportBar } from './transport/TransportBar';
import { useInteractiveTransport } from './useInteractiveTransport';

type Props = { children: ReactNode };

/**
 * The header and the transport bar around the tabs. Both make room while lyrics are typed.
 * It must be a direct child of `Screen`, because the keyboard's overlap is computed from the
 * layout within the parent. Android needs the padding too: an edge-to-edge window is not resized.
 */
export function EditorFrame({ children }: Props): ReactNode {
  const isTyping = useIsTyping();
  const isShortWindow = useIsShortWindow();
  useInteractiveTransport();
  return (
    <KeyboardAvoidingView
      testID="editor-frame"
      behavior="padding"
      enabled={isTyping}
      style={styles.frame}
    >
      <PlayheadProvider>
        {!(isTyping && isShortWindow) && (
          // The header opens sheets and screens, which must not find a line still focused.
          <View onTouchStart={isTyping ? Keyboard.dismiss : undefined}>
            <EditorHeader />
          </View>
        )}
        {children}
        {!isTyping && <TransportBar />}
      </PlayheadProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
