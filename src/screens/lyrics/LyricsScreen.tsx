import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';

import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';

import { LyricsList } from './LyricsList';
import { LyricsToolbar } from './LyricsToolbar';
import { useIsTyping } from './useIsTyping';

export function LyricsScreen(): ReactNode {
  const hasLines = useOpenIdea((idea) => idea.lyricLines.length > 0);
  const isTyping = useIsTyping();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isTyping) return;
    if (!isFocused) return Keyboard.dismiss();
    // Android's back gesture hides the keyboard but leaves the input focused.
    if (Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isFocused, isTyping]);

  return (
    <>
      <LyricsList />
      {hasLines && <LyricsToolbar />}
    </>
  );
}
