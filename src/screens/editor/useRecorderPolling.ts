import { useEffect, useEffectEvent } from 'react';

/** About the duration of one microphone buffer. */
const RECORDER_POLL_INTERVAL_MS = 50;

/** Calls `onPoll` on mount and at an interval, for recorder values that no store holds. */
export function useRecorderPolling(onPoll: () => void): void {
  const pollRecorder = useEffectEvent(onPoll);
  useEffect(() => {
    pollRecorder();
    const timer = setInterval(() => pollRecorder(), RECORDER_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
