import { auditionTake, getPlayheadSec, seekTo } from '@/src/actions/audio/playback';
import { startRecording } from '@/src/actions/recording/startRecording';
import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream, recordTake } from '@/test/utilities/recordTake';
import { findOnsetFrames, sampleSignal } from '@/test/utilities/signals';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import { trimClipEdge } from './editClips';
import { editIdea, getOpenIdea, redoEdit, undoEdit } from './editIdea';
import { getSelectedClip } from './editorSelection';
import { openIdea } from './openIdea';
import { deleteTake, recordDouble, restoreTake } from './takes';

const getClipRanges = (idea) =>
  idea.clips
    .map((clip) => [clip.startSec, getClipEndSec(clip)].map((sec) => Number(sec.toFixed(4))))
    .sort();

describe('punch-in', () => {
  async function punchIn(lanes) {
    const app = await launchWithOpenIdea({
      bpm: 120,
      lanes,
      loopRegion: { startSec: 2, endSec: 3, enabled: false },
    });
    app.runtime.editorStore.setState({ isPunchInOn: true, countInBars: 0 });
    await startRecording(app.runtime);
    advanceStream(app.services, 4.1);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  it('replaces audio only between the markers', async () => {
    const { services } = await punchIn([{ clips: [{ samples: sampleSignal(() => 0.1, 5) }] }]);

    expect(getClipRanges(readStoredIdeas(services)[0])).toEqual([
      [0, 2],
      [2, 3],
      [3, 5],
    ]);
  });

  it('records past both markers', async () => {
    const { services } = await punchIn([{}]);

    const { takes, audioFiles } = readStoredIdeas(services)[0];
    expect(takes[0].inSec).toBeGreaterThan(1.9);
    expect(audioFiles[0].durationSec - takes[0].outSec).toBeGreaterThanOrEqual(1);
  });

  it('leaves the playhead at the in marker', async () => {
    const { runtime } = await punchIn([{}]);

    expect(getPlayheadSec(runtime)).toBe(2);
  });

  it('clicks through a bar of lead-in although the count-in is off', async () => {
    const { services } = await punchIn([{}]);

    const leadIn = services.audioOutput.getLatestStreamAudio().left.subarray(0, 2 * 44_100);
    expect(findOnsetFrames(leadIn)).toHaveLength(4);
  });
});

describe('loop recording', () => {
  /** The microphone's signal is a tenth of the time since the first pass started. */
  async function recordPasses(durationSec) {
    const app = await launchWithOpenIdea({ loopRegion: { startSec: 4, endSec: 6, enabled: true } });
    app.services.microphone.signal = (timeSec) => (timeSec - 0.05) / 10;
    await recordTake(app, durationSec);
    return { ...app, idea: readStoredIdeas(app.services)[0] };
  }

  it('keeps every pass as a take that starts at the loop start', async () => {
    const { services, idea } = await recordPasses(5.5);

    const passes = idea.takes.map((take) => [
      take.startSec,
      readCoveredSamples(services, idea, take)[0],
    ]);
    expect(passes).toEqual([0, 0.2, 0.4].map((sample) => [4, expect.closeTo(sample, 5)]));
  });

  it('plays the last complete pass', async () => {
    const { idea } = await recordPasses(5.5);

    expect(idea.clips).toMatchObject([{ audioFileId: idea.takes[1].audioFileId }]);
  });

  it('keeps a second on either side of a pass', async () => {
    const { idea } = await recordPasses(5.5);

    expect(idea.takes[1]).toMatchObject({ inSec: 1, outSec: 3 });
    expect(idea.audioFiles[1].durationSec).toBe(4);
  });

  it('plays an incomplete pass if it is the only one', async () => {
    const { idea } = await recordPasses(0.5);

    expect(getClipRanges(idea)).toEqual([[4, 4.5]]);
  });

  it('leaves only the files of the passes after the next launch', async () => {
    const { services } = await recordPasses(4.2);

    await launchRuntime(createFakeServices(services));

    expect(services.fileSystem.listFileUris().filter((uri) => uri.endsWith('.wav'))).toHaveLength(
      2,
    );
  });
});

describe('a take without a clip', () => {
  async function recordAndUndo() {
    const app = await launchWithOpenIdea();
    app.services.microphone.signal = () => 0.25;
    await recordTake(app, 1);
    undoEdit(app.runtime);
    return { ...app, take: getOpenIdea(app.runtime).takes[0] };
  }

  it('can be played', async () => {
    const { runtime, services, idea, take } = await recordAndUndo();

    await auditionTake(runtime, idea.id, { ...take, gainDb: 0 });
    advanceStream(services, 0.6);

    expect(services.audioOutput.getLatestStreamAudio().left[22_050]).toBeCloseTo(0.25, 4);
  });

  it('can be put back after its lane was deleted and the app restarted', async () => {
    const app = await launchWithOpenIdea({ lanes: [{ id: 'verse' }, {}] });
    seekTo(app.runtime, 3);
    await recordTake(app, 1);
    editIdea(app.runtime, (idea) => ({ ...idea, lanes: idea.lanes.slice(1), clips: [] }));
    const { runtime } = await launchRuntime(createFakeServices(app.services));
    await openIdea(runtime, app.idea.id);

    restoreTake(runtime, getOpenIdea(runtime).takes[0].id);

    expect(readStoredIdeas(app.services)[0].clips).toMatchObject([
      { laneId: 'verse', startSec: 3 },
    ]);
  });

  it('is selected when put back', async () => {
    const { runtime, take } = await recordAndUndo();

    restoreTake(runtime, take.id);

    expect(getSelectedClip(runtime)?.audioFileId).toBe(take.audioFileId);
  });

  it('moves back with the idea when an earlier reveal of a pickup is undone', async () => {
    const app = await launchWithOpenIdea({ bpm: 120 });
    await recordTake(app, 2.5, 1);
    trimClipEdge(app.runtime, getOpenIdea(app.runtime).clips[0].id, 'start', -0.5);
    seekTo(app.runtime, 6);
    await recordTake(app, 0.5);

    undoEdit(app.runtime);
    undoEdit(app.runtime);

    expect(getOpenIdea(app.runtime).takes.map((take) => take.startSec)).toEqual([0, 4]);
  });

  it("moves back with the beat when the reveal of the beat's opening is undone", async () => {
    const beatLane = { clips: [{ samples: sampleSignal(() => 0.1, 1), inSec: 0.5 }] };
    const app = await launchWithOpenIdea({ bpm: 120, lanes: [{}, beatLane] });
    trimClipEdge(app.runtime, getOpenIdea(app.runtime).clips[0].id, 'start', -0.5);
    seekTo(app.runtime, 6);
    await recordTake(app, 0.5);

    undoEdit(app.runtime);
    undoEdit(app.runtime);

    expect(getOpenIdea(app.runtime).takes.map((take) => take.startSec)).toEqual([4]);
  });

  it('loses its audio when deleted', async () => {
    const { runtime, services, take } = await recordAndUndo();

    deleteTake(runtime, take.id);

    expect(services.fileSystem.listFileUris().filter((uri) => !uri.endsWith('.json'))).toEqual([]);
  });

  it('gets no clip from redo after it was deleted', async () => {
    const { runtime, take } = await recordAndUndo();
    deleteTake(runtime, take.id);

    redoEdit(runtime);

    expect(getOpenIdea(runtime).clips).toEqual([]);
  });
});

it("records a double over the clip's range on a new lane with the same preset", async () => {
  const { runtime, services, idea } = await launchWithOpenIdea({
    lanes: [
      {
        name: 'Hook',
        preset: 'air',
        clips: [{ samples: sampleSignal(() => 0.1, 1), startSec: 2 }],
      },
    ],
  });

  await recordDouble(runtime, idea.clips[0].id);
  advanceStream(services, 4.1);
  await jest.advanceTimersByTimeAsync(0);

  const [savedIdea] = readStoredIdeas(services);
  expect(savedIdea.lanes[1]).toMatchObject({
    id: savedIdea.takes[0].laneId,
    name: 'Hook double',
    preset: 'air',
  });
  expect(getClipRanges(savedIdea)).toEqual([
    [2, 3],
    [2, 3],
  ]);
});

it('solos the double of a soloed lane, so that it is heard', async () => {
  const { runtime, idea } = await launchWithOpenIdea({
    lanes: [{ solo: true, clips: [{ samples: sampleSignal(() => 0.1, 1) }] }],
  });

  await recordDouble(runtime, idea.clips[0].id);

  expect(getOpenIdea(runtime).lanes[1].solo).toBe(true);
});
