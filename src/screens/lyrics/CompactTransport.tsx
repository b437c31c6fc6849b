import type { ReactNode } from 'react';

import { stopRecording } from '@/src/actions/recording/stopRecording';
import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { PlayButton } from '@/src/screens/editor/transport/PlayButton';

/** The one button that stands in for the transport bar while the keyboard is open. */
export function CompactTransport(): ReactNode {
  const runtime = useRuntime();
  const isRecorderBusy = useIsRecorderBusy();
  if (!isRecorderBusy) return <PlayButton iconSize={26} />;
  return (
    <RoundButton
      accessibilityLabel="Stop recording"
      icon={ICONS.stop}
      color="record"
      onPress={() => void stopRecording(runtime)}
    />
  );
}
