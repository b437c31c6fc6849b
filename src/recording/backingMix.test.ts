import { getOpenIdea } from '@/src/actions/editor/editIdea';
import { addLane, updateLane } from '@/src/actions/editor/editLanes';
import { startRecording } from '@/src/actions/recording/startRecording';
import { findClip } from '@/src/domain/arrangement/clipEdits';
import { toFrames } from '@/src/domain/units';
import { advanceAudio } from '@/test/utilities/advanceAudio';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream, recordTake } from '@/test/utilities/recordTake';
import { createConstant } from '@/test/utilities/renderedMix';

function launchWithOneSecondBeat() {
  return launchWithOpenIdea({
    lanes: [{}, { id: 'beat', kind: 'beat', clips: [{ samples: createConstant(0.25, 1) }] }],
  });
}

it('repeats a short beat during a retake of the first take', async () => {
  const app = await launchWithOneSecondBeat();
  await recordTake(app, 0.5);

  await recordTake(app, 2.5);

  const { left } = app.services.audioOutput.getLatestStreamAudio();
  expect(left[toFrames(2.25)]).toBeCloseTo(0.25, 4);
});

it('keeps the loop count of the beat once another take plays', async () => {
  const app = await launchWithOneSecondBeat();
  await recordTake(app, 0.5);
  addLane(app.runtime);

  await recordTake(app, 2.5);

  expect(findClip(getOpenIdea(app.runtime), app.idea.clips[0].id)?.loopCount).toBe(1);
});

it('plays a change of the mix within 200 ms during a take', async () => {
  const { runtime, services } = await launchWithOneSecondBeat();
  const { audioOutput } = services;
  await startRecording(runtime, 0);
  advanceStream(services, 0.3);

  updateLane(runtime, 'beat', { gainDb: -20 });
  advanceAudio(services, 0.2);

  expect(audioOutput.getPlayedSample(audioOutput.clockFrame - 1)).toBeCloseTo(0.025, 4);
});
