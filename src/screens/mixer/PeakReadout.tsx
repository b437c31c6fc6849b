import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { formatDecibels } from '@/src/domain/text/formatting';
import { toDecibels } from '@/src/domain/units';

import { useMixPeakPolling } from './useMixPeakPolling';

const HOLD_DURATION_MS = 2000;

/** The mix's highest recent peak before the safety limiter. It stays when the transport stops. */
export function PeakReadout(): ReactNode {
  const [heldPeak, setHeldPeak] = useState(0);
  const holdEndMs = useRef(0);

  useMixPeakPolling((peaks) => {
    if (!peaks || (peaks.masterPeak <= heldPeak && Date.now() < holdEndMs.current)) return;
    holdEndMs.current = Date.now() + HOLD_DURATION_MS;
    setHeldPeak(peaks.masterPeak);
  });

  const isOverloaded = heldPeak > 1;
  return (
    <AppText
      variant="caption"
      color={isOverloaded ? 'destructive' : 'secondaryText'}
      isCompact
      style={styles.text}
    >
      {isOverloaded && 'Too loud · '}Peak {formatDecibels(toDecibels(heldPeak))}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
