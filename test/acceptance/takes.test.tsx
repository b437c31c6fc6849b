import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Path } from 'react-native-svg';

import { getClipRange } from '@/src/domain/arrangement/clipRanges';
import { toFrames } from '@/src/domain/units';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { queueToneFile } from '../utilities/pickedFiles';
import { advanceTime, advanceTimers, pressButton, pressControl } from '../utilities/renderApp';
import { createConstant } from '../utilities/renderedMix';
import { createSineSignal, measureFrequencyHz } from '../utilities/signals';
import { renderEditor, scrubBy, tapLane } from '../utilities/timelineInput';

const COUNT_IN_SEC = 2;

async function recordTone(services: FakeServices, frequencyHz: number) {
  services.microphone.signal = createSineSignal(frequencyHz, 0.25);
  await pressButton('Record');
  await advanceTime(services, COUNT_IN_SEC + 1.25);
  await pressButton('Stop recording');
}

/** A take at 220 Hz, and one at 440 Hz that was recorded over it. */
async function renderTwoTakes() {
  const editor = await renderEditor({ lanes: [{ name: 'Hook' }] });
  await recordTone(editor.services, 220);
  await recordTone(editor.services, 440);
  return editor;
}

async function measurePlayedFrequencyHz(services: FakeServices) {
  await advanceTime(services, 0.75);
  const { left } = services.audioOutput.getLatestStreamAudio();
  return measureFrequencyHz(left.subarray(toFrames(0.1), toFrames(0.6)));
}

/** The path that the UI thread draws in the first tile of the running take. */
function getLivePath(): string {
  const paths = screen.UNSAFE_getAllByType(Path);
  return paths.find(({ props }) => props.testID === 'live-waveform')!.props.jestAnimatedProps.value
    .d;
}

async function openAllTakes() {
  await pressButton('Idea menu');
  await pressButton(/^All Takes/);
}

describe('while recording', () => {
  it('counts down the beats of the count-in', async () => {
    const { services } = await renderEditor();

    await pressButton('Record');
    await advanceTime(services, 0.75);

    expect(screen.getByLabelText('Count-in: 3')).toBeOnTheScreen();
  });

  it('draws 16 bars of the live waveform for each second', async () => {
    const { services } = await renderEditor();
    const countBars = () => getLivePath().split('v').length;
    await pressButton('Record');
    await advanceTime(services, COUNT_IN_SEC + 0.5);
    const initialBarCount = countBars();

    await advanceTime(services, 1);

    expect(Math.abs(countBars() - initialBarCount - 16)).toBeLessThanOrEqual(1);
  });

  it.each([
    ['only zeros', () => 0, /No sound/],
    ['a clipped signal', createSineSignal(220, 1), /Too loud/],
  ])('warns of a microphone that delivers %s', async (_input, signal, expectedText) => {
    const { services } = await renderEditor();
    services.microphone.signal = signal;

    await pressButton('Record');
    await advanceTime(services, 2);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('ignores the second tap of a double tap', async () => {
    const { services } = await renderEditor();

    await pressButton('Record');
    await advanceTime(services, 0.2);
    await pressButton('Stop recording');

    expect(services.microphone.isCapturing).toBe(true);
  });

  it('saves the take on the back gesture', async () => {
    const { services, readIdea } = await renderEditor();
    await pressButton('Record');
    await advanceTime(services, COUNT_IN_SEC + 1);

    act(() => router.back());
    await advanceTimers();

    expect(readIdea().takes).toHaveLength(1);
  });
});

it('disables Record while the microphone is denied', async () => {
  const services = createFakeServices();
  services.microphone.permission = 'denied';

  await renderEditor({}, services);

  expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
});

it('records on the vocal lane after a tap on the beat', async () => {
  const { services, idea, readIdea } = await renderEditor({
    lanes: [{}, { kind: 'beat', clips: [{ samples: createConstant(0.1, 2) }] }],
  });
  await tapLane(0.5, 1);

  await recordTone(services, 220);

  expect(readIdea().takes[0].laneId).toBe(idea.lanes[0].id);
});

it("warns while the beat's lane is the one that records", async () => {
  await renderEditor({
    lanes: [{}, { kind: 'beat', name: 'Beat', clips: [{ samples: createConstant(0.1, 2) }] }],
  });

  await pressButton('Beat');

  expect(screen.getByText('A take on this lane replaces the beat.')).toBeOnTheScreen();
});

it("imports an empty idea's beat onto a lane of its own", async () => {
  const { services } = await renderEditor();
  queueToneFile(services, 'beat.wav', 1);

  await pressButton('Import a beat');

  expect(await screen.findByLabelText('Beat clip')).toBeOnTheScreen();
});

it('records where a touch on Record stops a fling', async () => {
  const { services, readIdea } = await renderEditor({
    lanes: [{}, { clips: [{ samples: createConstant(0.1, 4), loopCount: 16 }] }],
  });
  await scrubBy(5, -1000);

  fireEvent(screen.getByRole('button', { name: 'Record' }), 'touchStart');
  await advanceTimers(80);
  await recordTone(services, 220);

  expect(readIdea().takes[0].startSec).toBeGreaterThan(5);
});

it('punches in between the edges of the loop region', async () => {
  const { services, readIdea } = await renderEditor({
    lanes: [{ clips: [{ samples: createConstant(0.1, 4) }] }],
    loopRegion: { startSec: 2, endSec: 3, enabled: false },
  });

  await pressControl('switch', 'Punch-in');
  await pressButton('Record');
  await advanceTime(services, 4.5);

  expect(readIdea().clips.map(getClipRange)).toEqual([
    { startSec: 0, endSec: 2 },
    { startSec: 3, endSec: 4 },
    { startSec: 2, endSec: expect.closeTo(3, 5) },
  ]);
});

it('records a double of the selected clip in one tap', async () => {
  const { services, readIdea } = await renderEditor({
    lanes: [{ name: 'Hook', clips: [{ samples: createConstant(0.1, 1) }] }],
  });
  await tapLane(0.5);

  await pressButton('Double');
  await advanceTime(services, 4.5);

  expect(screen.getByLabelText('Hook double clip')).toBeOnTheScreen();
  expect(readIdea().takes).toHaveLength(1);
});

it('removes the lane of a double that is stopped during the count-in', async () => {
  const { services, readIdea } = await renderEditor({
    lanes: [{ name: 'Hook', clips: [{ samples: createConstant(0.1, 1) }] }],
  });
  await tapLane(0.5);
  await pressButton('Double');
  await advanceTime(services, 1);

  await pressButton('Stop recording');

  expect(readIdea().lanes.map(({ name }) => name)).toEqual(['Hook']);
  expect(screen.getByRole('button', { name: 'Double' })).toBeEnabled();
});

it('plays the take that is tapped in the Takes tool', async () => {
  const { services } = await renderTwoTakes();
  await tapLane(0.5);

  await pressButton('Takes');
  await pressControl('radio', 'Take 1');

  expect(await measurePlayedFrequencyHz(services)).toBeCloseTo(220, 0);
});

describe('All Takes', () => {
  it('plays a take that was recorded over', async () => {
    const { services } = await renderTwoTakes();
    await openAllTakes();

    await pressButton('Play Hook, take 1');

    expect(await measurePlayedFrequencyHz(services)).toBeCloseTo(220, 0);
  });

  it('puts a take back', async () => {
    const { services } = await renderTwoTakes();
    await openAllTakes();

    await pressButton('Put back Hook, take 1');
    await pressButton('Play');

    expect(await measurePlayedFrequencyHz(services)).toBeCloseTo(220, 0);
  });

  it('deletes an unused take only after confirmation', async () => {
    const { services, readIdea } = await renderEditor({ lanes: [{ name: 'Hook' }] });
    await recordTone(services, 220);
    await pressButton('Undo');
    await openAllTakes();

    await pressButton('Delete Hook, take 1');
    expect(readIdea().takes).toHaveLength(1);

    await pressButton('Delete');
    expect(readIdea().takes).toHaveLength(0);
  });
});
