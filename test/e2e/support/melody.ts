import { encodeWav } from '@/test/utilities/encodedAudio';
import { measureFrequencyHz, measureRms, sampleSignal } from '@/test/utilities/signals';

const NOTES = [
  { name: 'A4', frequencyHz: 440 },
  { name: 'E5', frequencyHz: 660 },
  { name: 'C#5', frequencyHz: 554 },
];
const NOTE_DURATION_SEC = 0.5;
const AMPLITUDE = 0.5;
const WINDOW_FRAMES = 2048;

export const MELODY = NOTES.map(({ name }) => name).join(' ');
export const MELODY_DURATION_SEC = NOTES.length * NOTE_DURATION_SEC;

export function encodeMelodyWav() {
  const samples = sampleSignal((timeSec) => {
    const { frequencyHz } = NOTES[Math.floor(timeSec / NOTE_DURATION_SEC)];
    return AMPLITUDE * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  }, MELODY_DURATION_SEC);
  return encodeWav([samples]);
}

/** Accepts a note within 1% of its frequency and 5% of its level. */
function identifyNote(samples: Float32Array) {
  if (Math.abs(measureRms(samples) / (AMPLITUDE * Math.SQRT1_2) - 1) > 0.05) return undefined;
  const measuredHz = measureFrequencyHz(samples);
  return NOTES.find(({ frequencyHz }) => Math.abs(measuredHz / frequencyHz - 1) < 0.01)?.name;
}

/**
 * Returns the melody's notes that occur in `samples`, in order. It skips other windows, because
 * Chromium's file-fed microphone has dropouts on a loaded machine.
 */
export function transcribeMelody(samples: Float32Array) {
  const noteNames: string[] = [];
  for (let frame = 0; frame + WINDOW_FRAMES <= samples.length; frame += WINDOW_FRAMES) {
    const noteName = identifyNote(samples.subarray(frame, frame + WINDOW_FRAMES));
    if (noteName && noteName !== noteNames.at(-1)) noteNames.push(noteName);
  }
  return noteNames.join(' ');
}
