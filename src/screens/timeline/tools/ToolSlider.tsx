import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commitGesture } from '@/src/actions/editor/editIdea';
import { Slider } from '@/src/components/Slider';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ToolRow } from './ToolRow';

type Props = Omit<ComponentProps<typeof Slider>, 'onCommit'>;

/** A labelled slider whose `onChange` previews an edit. Each drag is one undo step. */
export function ToolSlider(props: Props): ReactNode {
  const runtime = useRuntime();
  return (
    <ToolRow label={props.accessibilityLabel} value={props.formatValue(props.value)}>
      <Slider {...props} onCommit={() => commitGesture(runtime)} style={styles.slider} />
    </ToolRow>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
