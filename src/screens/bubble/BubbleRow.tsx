import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { disableBubble, enableBubble } from '@/src/actions/recording/bubble';
import { Banner } from '@/src/components/Banner';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { MicrophoneDeniedBanner } from '@/src/components/MicrophoneDeniedBanner';
import { SwitchRow } from '@/src/components/SwitchRow';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { Bubble } from '@/src/services/Bubble';

type Props = { bubble: Bubble };

export function BubbleRow({ bubble }: Props): ReactNode {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const isOn = useStore(runtime.settingsStore, (settings) => settings.isBubbleOn);
  const missingPermission = useStore(runtime.bubbleStore, (state) => state.missingPermission);
  const [isOverlayDialogOpen, setIsOverlayDialogOpen] = useState(false);

  function requestBubble(): void {
    void runAction(() => enableBubble(runtime, bubble));
  }

  function toggleBubble(): void {
    if (isOn) disableBubble(runtime);
    else if (bubble.hasOverlayPermission()) requestBubble();
    else setIsOverlayDialogOpen(true);
  }

  return (
    <>
      <SwitchRow
        title="Recording bubble"
        subtitle="Record over any other app"
        icon={{ ios: 'record.circle', android: 'adjust' }}
        isOn={isOn}
        onChange={toggleBubble}
      />
      {missingPermission === 'overlay' && (
        <Banner
          tone="warning"
          title="The bubble is off"
          message="It needs “Display over other apps”."
          action={{ label: 'Allow', onPress: requestBubble }}
          style={styles.banner}
        />
      )}
      {missingPermission === 'microphone' && <MicrophoneDeniedBanner style={styles.banner} />}
      {isOverlayDialogOpen && (
        <ConfirmDialog
          title="Record over other apps"
          message="Your phone’s settings open next. Choose Sixteens, allow “Display over other apps”, then come back."
          confirmLabel="Continue"
          onConfirm={requestBubble}
          onClose={() => setIsOverlayDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 8, marginBottom: 8 } });
