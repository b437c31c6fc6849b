import type { RecordingProblem, RecordingProblemKind } from '@/src/state/recordingStore';

const PROBLEM_TEXTS: Record<RecordingProblemKind, { title: string; advice: string }> = {
  storageFull: { title: 'Your phone is out of space', advice: 'Free up space to record more.' },
  writeFailed: { title: "The recording couldn't be written", advice: 'Try again.' },
  interrupted: {
    title: 'Recording was interrupted',
    advice: 'A call or another app cut in.',
  },
  routeChanged: {
    title: 'Your audio output changed',
    advice: 'Check your headphones, then record again.',
  },
  microphoneFailed: {
    title: "The microphone isn't available",
    advice: 'End any call, close other apps that use it, then try again.',
  },
  playbackFailed: { title: 'The music stopped playing', advice: 'Try again.' },
};

export function describeRecordingProblem({ kind, hasTake }: RecordingProblem): {
  title: string;
  message: string;
} {
  const { title, advice } = PROBLEM_TEXTS[kind];
  return { title, message: hasTake ? `Your take is saved up to that moment. ${advice}` : advice };
}
