import { useState, type ReactNode } from 'react';

import { AppText } from '@/src/components/AppText';
import { getLiveTakeNumber } from '@/src/recording/liveTake';
import type { TakeRecorder } from '@/src/recording/TakeRecorder';

import { useRecorderPolling } from '../useRecorderPolling';

type Props = { recorder: TakeRecorder };

export function TakeCounter({ recorder }: Props): ReactNode {
  const [takeNumber, setTakeNumber] = useState(() => getLiveTakeNumber(recorder));
  useRecorderPolling(() => setTakeNumber(getLiveTakeNumber(recorder)));
  return (
    <AppText variant="secondary" color="secondaryText" isCompact>
      Take {takeNumber}
    </AppText>
  );
}
