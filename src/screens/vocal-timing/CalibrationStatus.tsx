import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconSource } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import type { CalibrationOutcome } from '@/src/state/calibrationStore';
import type { ColorName } from '@/src/theme/colors';

import { ClickTrack } from './ClickTrack';
import { FAILURE_TEXTS } from './timingTexts';

/** `outcome` is null while the clicks play. */
type Props = { outcome: CalibrationOutcome | null; detections: readonly boolean[] };
type Description = { title: string; advice: string; icon: IconSource; color: ColorName };

function describeOutcome(outcome: CalibrationOutcome | null): Description {
  if (!outcome) {
    const advice = 'Keep still and stay quiet until the clicks stop.';
    return { title: 'Listening…', advice, icon: ICONS.microphone, color: 'accent' };
  }
  if (outcome.kind === 'measured') {
    const advice = 'New takes now land on the beat. You can turn the volume down.';
    return { title: "You're in time", advice, icon: ICONS.check, color: 'success' };
  }
  return { ...FAILURE_TEXTS[outcome.failure], icon: ICONS.warning, color: 'warning' };
}

export function CalibrationStatus({ outcome, detections }: Props): ReactNode {
  const { title, advice, icon, color } = describeOutcome(outcome);
  // The microphone would pick up an announcement during the clicks.
  useEffect(() => {
    if (outcome) AccessibilityInfo.announceForAccessibility(title);
  }, [outcome, title]);

  return (
    <>
      <ClickTrack detections={detections} foundColor={color} />
      <View style={styles.status}>
        <Icon icon={icon} size={22} color={color} />
        <View style={styles.texts}>
          <AppText variant="headline">{title}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {advice}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
