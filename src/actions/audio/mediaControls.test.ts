import { startApp } from '@/src/actions/appLifecycle';
import { closeIdea } from '@/src/actions/editor/openIdea';
import { updateIdea } from '@/src/actions/library/updateIdea';
import { startRecording } from '@/src/actions/recording/startRecording';
import { createRuntime } from '@/src/state/runtime';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { SPEAKER_ROUTE } from '@/test/fakes/FakeAudioSession';
import { advanceAudio } from '@/test/utilities/advanceAudio';
import { flushPromises } from '@/test/utilities/flushPromises';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream } from '@/test/utilities/recordTake';
import { sampleSignal } from '@/test/utilities/signals';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';

import { getPlayheadSec, seekTo, startPlayback } from './playback';

// No test here runs a timer after launch, as in the Android background.

/** Opens "Night Drive", which is 32 s of the constant 0.25. */
async function launchApp(services = createFakeServices()) {
  const clip = { samples: sampleSignal(() => 0.25, 4), loopCount: 8 };
  const app = await launchWithOpenIdea({ lanes: [{}, { clips: [clip] }] }, services);
  async function sendCommand(command) {
    services.mediaControls.sendCommand(command);
    await flushPromises();
  }
  async function getNowPlaying() {
    await flushPromises();
    return services.mediaControls.nowPlaying;
  }
  return { ...app, sendCommand, getNowPlaying };
}

it('shows nothing for an idea that is only open', async () => {
  const app = await launchApp();

  seekTo(app.runtime, 3);

  expect(await app.getNowPlaying()).toBeNull();
});

it('shows nothing for a take without the microphone permission', async () => {
  const services = createFakeServices();
  services.microphone.promptAnswer = 'denied';
  const show = jest.spyOn(services.mediaControls, 'show');

  await startRecording((await launchApp(services)).runtime);
  await flushPromises();

  expect(show).not.toHaveBeenCalled();
});

it('stops playback from the feed when the app is closed', async () => {
  jest.useFakeTimers();
  const services = createFakeServices();
  const idea = storeIdea(services, {
    lanes: [{ clips: [{ samples: sampleSignal(() => 0.25, 4) }] }],
  });
  const runtime = createRuntime(services);
  const closeApp = startApp(runtime);
  await jest.advanceTimersByTimeAsync(0);
  await startPlayback(runtime, idea.id);

  closeApp();

  expect(runtime.transport.getPositionSec()).toBeNull();
});

describe('during playback from 0:20', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
    seekTo(app.runtime, 20);
    await startPlayback(app.runtime, app.idea.id);
  });

  it("shows the idea's name and position", async () => {
    expect(await app.getNowPlaying()).toEqual({
      title: 'Night Drive',
      status: 'playing',
      positionSec: 20,
      durationSec: 32,
    });
  });

  it('shows a new name', async () => {
    updateIdea(app.runtime, app.idea.id, (idea) => ({ ...idea, name: 'Day Trip' }));

    expect((await app.getNowPlaying()).title).toBe('Day Trip');
  });

  it('pauses at the playhead', async () => {
    advanceStream(app.services, 1);

    await app.sendCommand({ kind: 'pause' });

    expect(await app.getNowPlaying()).toMatchObject({ status: 'paused', positionSec: 21 });
  });

  it('releases the audio session after a pause', async () => {
    await app.sendCommand({ kind: 'pause' });

    advanceAudio(app.services, 2.1);
    await flushPromises();

    expect(app.services.audioSession.mode).toBeNull();
  });

  it('is still audible three seconds after pause and play', async () => {
    await app.sendCommand({ kind: 'pause' });
    await app.sendCommand({ kind: 'play' });

    advanceStream(app.services, 2.5);
    await flushPromises();
    advanceStream(app.services, 3.1);

    expect(app.services.audioOutput.getLatestStreamAudio().left[3 * 44_100]).toBeCloseTo(0.25);
  });

  it.each([
    [{ kind: 'jumpBack', intervalSec: 15 }, 5],
    [{ kind: 'jumpBack', intervalSec: 30 }, 0],
    [{ kind: 'seek', positionSec: 9 }, 9],
  ])('continues after %j from %d s', async (command, expectedSec) => {
    await app.sendCommand(command);
    advanceStream(app.services, 0.5);

    expect(getPlayheadSec(app.runtime)).toBe(expectedSec + 0.5);
  });

  it.each([
    ['a call', (audioSession) => audioSession.startCall()],
    ['unplugging the headphones', (audioSession) => audioSession.changeRoute(SPEAKER_ROUTE)],
  ])('shows a pause after %s', async (_description, raiseEvent) => {
    raiseEvent(app.services.audioSession);

    expect((await app.getNowPlaying()).status).toBe('paused');
  });

  it('ignores a dismissal', async () => {
    await app.sendCommand({ kind: 'dismiss' });

    expect(await app.getNowPlaying()).not.toBeNull();
  });

  it('hides the controls when they are dismissed after a pause', async () => {
    await app.sendCommand({ kind: 'pause' });
    await app.sendCommand({ kind: 'dismiss' });

    expect(await app.getNowPlaying()).toBeNull();
  });

  it('hides the controls when the idea is closed', async () => {
    await closeIdea(app.runtime, app.idea.id);

    expect(await app.getNowPlaying()).toBeNull();
  });
});

describe('two seconds into a take from 0:20', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
    seekTo(app.runtime, 20);
    await startRecording(app.runtime, 0);
    advanceStream(app.services, 2);
  });

  it("shows the idea's name as recording", async () => {
    expect(await app.getNowPlaying()).toMatchObject({ title: 'Night Drive', status: 'recording' });
  });

  it.each([{ kind: 'pause' }, { kind: 'jumpBack', intervalSec: 15 }])(
    'saves the take on $kind',
    async (command) => {
      await app.sendCommand(command);

      const [take] = readStoredIdeas(app.services)[0].takes;
      expect(take.outSec - take.inSec).toBeCloseTo(2);
    },
  );

  it('releases the microphone on pause', async () => {
    await app.sendCommand({ kind: 'pause' });

    expect(app.services.microphone.isCapturing).toBe(false);
  });

  it('plays from 0:07 after jumping back', async () => {
    await app.sendCommand({ kind: 'jumpBack', intervalSec: 15 });

    expect(await app.getNowPlaying()).toMatchObject({ status: 'playing', positionSec: 7 });
  });

  it.each([{ kind: 'play' }, { kind: 'seek', positionSec: 1 }, { kind: 'dismiss' }])(
    'keeps recording on $kind',
    async (command) => {
      await app.sendCommand(command);

      expect((await app.getNowPlaying()).status).toBe('recording');
    },
  );
});
