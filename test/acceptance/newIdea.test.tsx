import { act, fireEvent, screen } from 'expo-router/testing-library';

import { synthesizeBeat } from '@/dev/music/beat';

import type { FakeServices } from '../fakes/createFakeServices';
import { SPEAKER_ROUTE } from '../fakes/FakeAudioSession';
import { encodeWav } from '../utilities/encodedAudio';
import { queueTextFile, queueToneFile, stallDecoder } from '../utilities/pickedFiles';
import { advanceTime, advanceTimers, pressButton, renderApp } from '../utilities/renderApp';
import { findOnsetFrames } from '../utilities/signals';
import { readStoredIdeas } from '../utilities/storedIdeas';

const getBpmField = () => screen.getByLabelText('BPM');
const getButton = (name: string) => screen.getByRole('button', { name });

async function openNewIdea() {
  const services = await renderApp();
  await pressButton('New idea');
  return services;
}

async function tapTempo(tapCount: number, intervalMs: number) {
  for (let index = 0; index < tapCount; index++) {
    fireEvent.press(getButton('Tap the tempo'));
    await advanceTimers(intervalMs);
  }
}

async function chooseBeat(services: FakeServices) {
  queueToneFile(services, 'night drive.wav', 2);
  await pressButton('Choose a beat');
}

async function chooseLoopAt96Bpm({ filePicker }: FakeServices) {
  const samples = synthesizeBeat({ bpm: 96, rootNote: 57 }, 'boomBap');
  filePicker.queueFile('loop.wav', encodeWav([samples]));
  await pressButton('Choose a beat');
}

describe('tempo', () => {
  it('check 2: shows 120 BPM after 8 taps at 0.5 s intervals', async () => {
    await openNewIdea();
    await tapTempo(8, 500);
    expect(getBpmField()).toHaveDisplayValue('120');
  });

  it('ignores the taps before a pause of more than 2 s', async () => {
    await openNewIdea();
    await tapTempo(4, 500);
    await advanceTimers(2000);
    await tapTempo(2, 750);
    expect(getBpmField()).toHaveDisplayValue('80');
  });

  it.each([
    ['Slower', '92'],
    ['Faster', '93'],
    ['Halve the tempo', '46.25'],
    ['Double the tempo', '185'],
  ])('"%s" changes 92.5 BPM to %s', async (buttonName, expectedText) => {
    await openNewIdea();
    fireEvent.changeText(getBpmField(), '92.5');
    await pressButton(buttonName);
    expect(getBpmField()).toHaveDisplayValue(expectedText);
  });

  it('disables doubling when the result would exceed 240 BPM', async () => {
    await openNewIdea();
    fireEvent.changeText(getBpmField(), '121');
    expect(getButton('Double the tempo')).toBeDisabled();
  });

  it.each(['39', '241', ''])('rejects a BPM of "%s"', async (text) => {
    await openNewIdea();
    fireEvent.changeText(getBpmField(), text);
    expect(screen.getByText('Enter a tempo from 40 to 240 BPM')).toBeOnTheScreen();
    expect(getButton('REC')).toBeDisabled();
  });

  it('takes the tempo that is detected in the beat', async () => {
    await chooseLoopAt96Bpm(await openNewIdea());
    expect(await screen.findByText('0:10 · tempo detected')).toBeOnTheScreen();
    expect(getBpmField()).toHaveDisplayValue('96');
  });

  it.each([
    ['typed', async () => fireEvent.changeText(getBpmField(), '120')],
    ['tapped', () => tapTempo(4, 500)],
  ])('keeps a tempo that was %s during the import', async (_inputMethod, enterTempo) => {
    const services = await openNewIdea();
    const resumeDecoder = stallDecoder(services);
    await chooseLoopAt96Bpm(services);
    await enterTempo();
    resumeDecoder();
    await screen.findByRole('button', { name: 'Remove the beat' });
    expect(getBpmField()).toHaveDisplayValue('120');
  });
});

describe('beat', () => {
  it('plays while it is still importing', async () => {
    const services = await openNewIdea();
    stallDecoder(services);
    await chooseBeat(services);
    await pressButton('Play the beat');
    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
    expect(services.filePlayer.play).toHaveBeenCalledTimes(1);
    expect(services.audioSession.mode).toBe('playback');
  });

  it('releases the audio session after it ends', async () => {
    const services = await openNewIdea();
    await chooseBeat(services);
    await pressButton('Play the beat');
    const [, onEnded] = services.filePlayer.play.mock.calls[0];
    act(onEnded);
    await advanceTimers(3000);
    expect(getButton('Play the beat')).toBeOnTheScreen();
    expect(services.audioSession.mode).toBeNull();
  });

  it.each(['Stop the beat', 'Remove the beat', 'Close', 'REC'])(
    'stops playing on "%s"',
    async (name) => {
      const services = await openNewIdea();
      await chooseBeat(services);
      await pressButton('Play the beat');
      await pressButton(name);
      expect(services.filePlayer.stop).toHaveBeenCalledTimes(1);
    },
  );

  it('shows a toast when it cannot play during a call', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const services = await openNewIdea();
    await chooseBeat(services);
    services.audioSession.isCallActive = true;
    await pressButton('Play the beat');
    expect(screen.getByText("The beat can't be played right now. Try again.")).toBeOnTheScreen();
  });

  it('names the cause when the file is not audio', async () => {
    queueTextFile(await openNewIdea());
    await pressButton('Choose a beat');
    expect(screen.getByRole('alert', { name: /isn't an audio file/ })).toBeOnTheScreen();
  });

  it('leaves no file behind when the screen is closed', async () => {
    const services = await openNewIdea();
    await chooseBeat(services);
    await pressButton('Close');
    expect(screen).toHavePathname('/');
    expect(services.fileSystem.listFileUris()).toEqual([]);
  });
});

describe('REC', () => {
  it('saves the beat at the typed tempo and records in the editor', async () => {
    const services = await openNewIdea();
    await chooseBeat(services);
    fireEvent.changeText(getBpmField(), '101,5');
    await pressButton('REC');
    const [idea] = readStoredIdeas(services);
    expect(idea).toMatchObject({ bpm: 101.5, audioFiles: [{ originalName: 'night drive.wav' }] });
    expect(screen).toHavePathname(`/idea/${idea.id}`);
    expect(services.microphone.isCapturing).toBe(true);
  });

  it.each([
    ['Off', 0],
    ['2 bars', 8],
  ])('with the count-in "%s" plays %i clicks', async (name, expectedClickCount) => {
    const services = await openNewIdea();
    fireEvent.changeText(getBpmField(), '240');
    fireEvent.press(screen.getByRole('radio', { name }));
    await pressButton('REC');
    await advanceTime(services, 2.5);
    expect(findOnsetFrames(services.audioOutput.getPlayedAudio().left)).toHaveLength(
      expectedClickCount,
    );
  });

  it('keeps the audio session after the beat was playing', async () => {
    const services = await openNewIdea();
    await chooseBeat(services);
    await pressButton('Play the beat');
    await pressButton('REC');
    await advanceTime(services, 2.5);
    expect(services.audioSession.mode).toBe('record');
  });

  it('records right after an import is cancelled', async () => {
    const services = await openNewIdea();
    stallDecoder(services);
    await chooseBeat(services);
    await pressButton('Cancel import');
    await pressButton('REC');
    expect(services.microphone.isCapturing).toBe(true);
  });

  it('makes one idea with one take on a double tap', async () => {
    const services = await openNewIdea();
    await chooseBeat(services);
    fireEvent.press(screen.getByRole('radio', { name: 'Off' }));
    fireEvent.press(getButton('REC'));
    fireEvent.press(getButton('REC'));
    await advanceTime(services, 1.5);
    await pressButton('Stop recording');
    expect(readStoredIdeas(services).map((idea) => idea.takes.length)).toEqual([1]);
  });

  it('is disabled, with a banner, after the microphone is refused', async () => {
    const services = await openNewIdea();
    services.microphone.promptAnswer = 'denied';
    await chooseBeat(services);
    await pressButton('REC');
    expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
    expect(getButton('REC')).toBeDisabled();
    expect(readStoredIdeas(services)).toEqual([]);
  });
});

it('suggests headphones once the output is the speaker', async () => {
  const { audioSession } = await openNewIdea();
  act(() => audioSession.changeRoute(SPEAKER_ROUTE));
  expect(screen.getByText('Use headphones for a cleaner take')).toBeOnTheScreen();
});

describe('the second take of a new idea', () => {
  async function countClicksOfSecondTake(services: FakeServices) {
    await advanceTime(services, 1);
    await pressButton('Stop recording');
    await pressButton('Record');
    await advanceTime(services, 3);
    return findOnsetFrames(services.audioOutput.getLatestStreamAudio().left).length;
  }

  it('has the default count-in after quick record', async () => {
    const services = await renderApp();
    services.microphone.signal = () => 0;
    await pressButton('Record now');
    expect(await countClicksOfSecondTake(services)).toBe(4);
  });

  it('has the count-in that was chosen on New Idea', async () => {
    const services = await openNewIdea();
    fireEvent.press(screen.getByRole('radio', { name: 'Off' }));
    await pressButton('REC');
    expect(await countClicksOfSecondTake(services)).toBe(0);
  });
});
