import { useEffect, useState, type ReactNode } from 'react';

import { auditionImport } from '@/src/actions/transfer/auditionImport';
import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { PickedFile } from '@/src/services/FilePicker';

type Props = { file: PickedFile };

export function AuditionButton({ file }: Props): ReactNode {
  const runtime = useRuntime();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (isPlaying) return auditionImport(runtime, file, () => setIsPlaying(false));
  }, [runtime, file, isPlaying]);

  return (
    <RoundButton
      accessibilityLabel={isPlaying ? 'Stop the beat' : 'Play the beat'}
      icon={isPlaying ? ICONS.stop : ICONS.play}
      iconSize={22}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
