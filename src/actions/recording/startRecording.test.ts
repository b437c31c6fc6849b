import { seekTo, toggleMetronome } from '@/src/actions/audio/playback';
import { getOpenIdea } from '@/src/actions/editor/editIdea';
import { HEADPHONES_ROUTE, SPEAKER_ROUTE } from '@/test/fakes/FakeAudioSession';
import { advanceAudio, IO_BUFFER_FRAME_COUNT } from '@/test/utilities/advanceAudio';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream, connectLoopback, recordTake } from '@/test/utilities/recordTake';
import { createConstant } from '@/test/utilities/renderedMix';
import {
  createSineSignal,
  findOnsetFrames,
  measureFrequencyHz,
  measurePeak,
} from '@/test/utilities/signals';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import { startRecording } from './startRecording';
import { stopRecording } from './stopRecording';

function readTakeSamples(services) {
  const [idea] = readStoredIdeas(services);
  return readCoveredSamples(services, idea, idea.takes[0]);
}

function getClickTimesSec(services) {
  const onsetFrames = findOnsetFrames(services.audioOutput.getLatestStreamAudio().left);
  return onsetFrames.map((frame) => Number((frame / 44_100).toFixed(2)));
}

describe('take position', () => {
  it.each([
    [0.01, 44_100],
    [0.08, 48_000],
    [0.3, 44_100],
    [0.3, 16_000],
  ])(
    'is within one I/O buffer of the grid with %d s of latency and late %d Hz buffers',
    async (latencySec, sampleRate) => {
      const app = await launchWithOpenIdea({ bpm: 120 });
      const { microphone, audioSession } = app.services;
      audioSession.route = {
        ...HEADPHONES_ROUTE,
        inputLatencySec: latencySec / 4,
        outputLatencySec: latencySec * 0.75,
      };
      connectLoopback(app.services, latencySec);
      microphone.sampleRate = sampleRate;
      const delaysSec = [0.37, 0.3, 0.2, 0.1, 0.04, 0.02, 0.03, 0.01, 0.02, 0];
      let bufferIndex = 0;
      microphone.getDeliveryDelaySec = () => delaysSec[bufferIndex++ % delaysSec.length];
      toggleMetronome(app.runtime);

      await recordTake(app, 4, 1);

      const [clickFrame] = findOnsetFrames(readTakeSamples(app.services).subarray(11_025), 0.01);
      expect(Math.abs(clickFrame - 11_025)).toBeLessThanOrEqual(IO_BUFFER_FRAME_COUNT);
    },
  );

  it('starts the clip at the playhead', async () => {
    const app = await launchWithOpenIdea();
    seekTo(app.runtime, 3);

    await recordTake(app, 3, 1);

    expect(readStoredIdeas(app.services)[0].clips).toMatchObject([{ startSec: 3 }]);
  });

  it('keeps one bar of pre-roll from a two-bar count-in', async () => {
    const app = await launchWithOpenIdea({ bpm: 120 });

    await recordTake(app, 5, 2);

    const { inSec } = readStoredIdeas(app.services)[0].takes[0];
    expect(inSec).toBeGreaterThan(1.9);
    expect(inSec).toBeLessThanOrEqual(2);
  });
});

describe('microphone sample rate', () => {
  it.each([[[48_000]], [[16_000]], [[48_000, 16_000]]])(
    'keeps pitch and length at %j Hz',
    async (sampleRates) => {
      const { runtime, services } = await launchWithOpenIdea();
      services.microphone.signal = createSineSignal(440, 0.5);

      await startRecording(runtime, 0);
      sampleRates.forEach((sampleRate, index) => {
        services.microphone.sampleRate = sampleRate;
        advanceStream(services, index + 1);
      });
      await stopRecording(runtime);

      const samples = readTakeSamples(services);
      expect(measureFrequencyHz(samples)).toBeCloseTo(440, 0);
      expect(samples.length / 44_100).toBeCloseTo(sampleRates.length, 2);
    },
  );
});

describe('clicks', () => {
  it('counts in on the grid when the take starts between beats', async () => {
    const app = await launchWithOpenIdea({ bpm: 120 });
    seekTo(app.runtime, 4.2);

    await recordTake(app, 3, 1);

    expect(getClickTimesSec(app.services)).toEqual([0.3, 0.8, 1.3, 1.8]);
  });

  it('continues after the count-in on headphones', async () => {
    const app = await launchWithOpenIdea({ bpm: 120 });
    toggleMetronome(app.runtime);

    await recordTake(app, 2.9, 1);

    expect(getClickTimesSec(app.services)).toEqual([0, 0.5, 1, 1.5, 2, 2.5]);
  });

  it('ends with the count-in on the speaker', async () => {
    const app = await launchWithOpenIdea({ bpm: 120 });
    app.services.audioSession.route = SPEAKER_ROUTE;
    toggleMetronome(app.runtime);

    await recordTake(app, 2.9, 1);

    expect(getClickTimesSec(app.services)).toEqual([0, 0.5, 1, 1.5]);
  });

  it('does not reach the take', async () => {
    const app = await launchWithOpenIdea();
    app.services.microphone.signal = () => 0;
    toggleMetronome(app.runtime);

    await recordTake(app, 3, 1);

    expect(measurePeak(readTakeSamples(app.services))).toBe(0);
  });
});

describe('backing mix', () => {
  it('silences only the recorded lane, from where the take starts', async () => {
    const app = await launchWithOpenIdea({
      lanes: [
        { clips: [{ samples: createConstant(0.25, 4) }] },
        { clips: [{ samples: createConstant(0.125, 4) }] },
      ],
    });
    seekTo(app.runtime, 2);

    await recordTake(app, 3, 1);

    const { left } = app.services.audioOutput.getLatestStreamAudio();
    expect(left[1.75 * 44_100]).toBeCloseTo(0.375, 4);
    expect(left[2.25 * 44_100]).toBeCloseTo(0.125, 4);
  });

  it('repeats a short beat during the first take', async () => {
    const app = await launchWithOpenIdea({
      lanes: [{}, { kind: 'beat', clips: [{ samples: createConstant(0.25, 2) }] }],
    });

    await recordTake(app, 5);

    expect(app.services.audioOutput.getLatestStreamAudio().left[4.5 * 44_100]).toBeCloseTo(0.25, 4);
  });

  it('keeps the loop count that covers the first take', async () => {
    const app = await launchWithOpenIdea({
      lanes: [{}, { kind: 'beat', clips: [{ samples: createConstant(0.25, 2) }] }],
    });

    await recordTake(app, 5);

    expect(readStoredIdeas(app.services)[0].clips).toContainEqual({
      ...app.idea.clips[0],
      loopCount: 3,
    });
  });
});

describe('input warning', () => {
  it.each([
    ['silent', () => 0],
    ['clipping', createSineSignal(220, 1)],
    [null, createSineSignal(220, 0.0001)],
  ])('is %s during the take', async (expectedWarning, signal) => {
    const { runtime, services } = await launchWithOpenIdea();
    services.microphone.signal = signal;

    await startRecording(runtime, 0);
    advanceAudio(services, 2);

    expect(runtime.recordingStore.getState().inputWarning).toBe(expectedWarning);
  });
});

describe('starting', () => {
  it('makes one recording from two quick calls', async () => {
    const { runtime, services } = await launchWithOpenIdea();

    await Promise.all([startRecording(runtime, 0), startRecording(runtime, 0)]);
    advanceAudio(services, 1);
    await stopRecording(runtime);

    expect(getOpenIdea(runtime).takes).toHaveLength(1);
  });

  it('stays idle when the microphone is denied', async () => {
    const { runtime, services } = await launchWithOpenIdea();
    services.microphone.promptAnswer = 'denied';

    await startRecording(runtime);

    expect(runtime.recordingStore.getState().status).toBe('idle');
    expect(runtime.deviceStore.getState().microphonePermission).toBe('denied');
  });

  it('refuses when the storage is already full', async () => {
    const { runtime, services } = await launchWithOpenIdea();
    services.fileSystem.setAvailableBytes(1000);

    await startRecording(runtime);

    expect(runtime.recordingStore.getState().problem).toEqual({
      kind: 'storageFull',
      hasTake: false,
    });
  });

  it('holds the wake lock until the take stops', async () => {
    const { runtime, services } = await launchWithOpenIdea();

    await startRecording(runtime);
    expect(services.wakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(services.wakeLock.release).not.toHaveBeenCalled();

    await stopRecording(runtime);
    expect(services.wakeLock.release).toHaveBeenCalledTimes(1);
  });
});
