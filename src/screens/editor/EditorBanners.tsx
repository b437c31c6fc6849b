import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { dismissRecordingProblem } from '@/src/actions/recording/stopRecording';
import { Banner } from '@/src/components/Banner';
import { MicrophoneDeniedBanner } from '@/src/components/MicrophoneDeniedBanner';
import { SaveFailedBanner } from '@/src/components/SaveFailedBanner';
import { useRuntime } from '@/src/hooks/useRuntime';
import { CalibrationOffer } from '@/src/screens/vocal-timing/CalibrationOffer';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { describeRecordingProblem } from './recordingProblemTexts';
import { useOpenIdea } from './useOpenIdea';

export function EditorBanners(): ReactNode {
  const runtime = useRuntime();
  const ideaId = useOpenIdea((idea) => idea.id);
  const problem = useStore(runtime.recordingStore, (state) => state.problem);
  const missingIds = useStore(runtime.libraryStore, (state) => state.missingAudioFileIds[ideaId]);
  const hasMissingAudio = useOpenIdea(({ clips }) =>
    clips.some((clip) => missingIds?.includes(clip.audioFileId)),
  );
  const [isMissingAudioDismissed, setIsMissingAudioDismissed] = useState(false);

  return (
    <>
      <MicrophoneDeniedBanner style={styles.banner} />
      <SaveFailedBanner style={styles.banner} />
      <CalibrationOffer style={styles.banner} />
      {problem && (
        <Banner
          tone="warning"
          {...describeRecordingProblem(problem)}
          onDismiss={() => dismissRecordingProblem(runtime)}
          style={styles.banner}
        />
      )}
      {hasMissingAudio && !isMissingAudioDismissed && (
        <Banner
          tone="warning"
          title="Some audio is missing"
          message="The marked clips are silent. Everything else plays."
          onDismiss={() => setIsMissingAudioDismissed(true)}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 } });
