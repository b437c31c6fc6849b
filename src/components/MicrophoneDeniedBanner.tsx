import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { openAppSettings } from '@/src/actions/audio/deviceStatus';
import { useRuntime } from '@/src/hooks/useRuntime';

import { Banner, type BannerProps } from './Banner';
import { ICONS } from './icons';

/** Renders nothing unless the microphone permission is denied. */
export function MicrophoneDeniedBanner({ style }: Pick<BannerProps, 'style'>): ReactNode {
  const runtime = useRuntime();
  const permission = useStore(runtime.deviceStore, (state) => state.microphonePermission);
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="error"
      icon={ICONS.microphoneOff}
      title="Microphone is off"
      message="Allow it in Settings to record."
      action={{
        label: 'Settings',
        accessibilityLabel: 'Open Settings',
        onPress: () => openAppSettings(runtime),
      }}
      style={style}
    />
  );
}
