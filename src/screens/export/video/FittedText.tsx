import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';

import { fitFontSize, LINE_HEIGHT_RATIO, type TextBox } from '@/src/export/video/fitFontSize';

import { toPoints } from './toPoints';

type Props = TextBox & { text: string; style: TextStyle };

/** Centred text that wraps, and is smaller the longer it is. Lengths are in video pixels. */
export function FittedText({ text, style, ...box }: Props): ReactNode {
  const fontSize = fitFontSize(text, box);
  const lineHeight = LINE_HEIGHT_RATIO * fontSize;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={Math.floor(box.height / lineHeight)}
      style={[
        styles.text,
        { fontSize: toPoints(fontSize), lineHeight: toPoints(lineHeight) },
        style,
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
