import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ICONS } from '@/src/components/icons';
import { Row } from '@/src/components/Row';

import { formatOffset, SOURCE_LABELS } from './timingTexts';
import { useRouteTiming } from './useRouteTiming';

export function VocalTimingRow(): ReactNode {
  const { latency, offsetMs } = useRouteTiming();
  return (
    <Row
      title="Vocal timing"
      icon={ICONS.headphones}
      value={offsetMs === 0 ? SOURCE_LABELS[latency.source] : formatOffset(offsetMs)}
      hasChevron
      onPress={() => router.navigate('/settings/vocal-timing')}
    />
  );
}
