import { createAudioPlayer } from 'expo-audio';

import { createDeviceFilePlayer } from './filePlayer';

jest.mock('expo-audio', () => jest.requireActual('@/test/mocks/expoAudio'));

const PLAYING_STATUS = {
  currentTime: 1,
  playing: true,
  isBuffering: false,
  didJustFinish: false,
  error: null,
};

async function startPlayer() {
  const filePlayer = createDeviceFilePlayer();
  const onEnded = jest.fn();
  await filePlayer.play('file:///beat.mp3', onEnded);
  const player = jest.mocked(createAudioPlayer).mock.results.at(-1)!.value;
  const emitStatus = (status: object) =>
    player.emit('playbackStatusUpdate', { ...PLAYING_STATUS, ...status });
  return { filePlayer, onEnded, player, emitStatus };
}

it('keeps the player from deactivating the audio session', async () => {
  await startPlayer();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    { uri: 'file:///beat.mp3' },
    { keepAudioSessionActive: true },
  );
});

it.each([
  ['the file ends', { didJustFinish: true }],
  ['the system pauses the player', { playing: false }],
  ['the file cannot be played', { currentTime: 0, playing: false, error: 'Source error' }],
])('calls onEnded once when %s', async (_event, status) => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { onEnded, emitStatus } = await startPlayer();

  emitStatus(status);
  emitStatus(status);

  expect(onEnded).toHaveBeenCalledTimes(1);
});

it('does not call onEnded while the file loads', async () => {
  const { onEnded, emitStatus } = await startPlayer();

  emitStatus({ currentTime: 0, playing: false });

  expect(onEnded).not.toHaveBeenCalled();
});

it('does not call onEnded after stop', async () => {
  const { filePlayer, onEnded, emitStatus } = await startPlayer();

  filePlayer.stop();
  emitStatus({ playing: false });

  expect(onEnded).not.toHaveBeenCalled();
});

it('releases the previous player when another file starts', async () => {
  const { filePlayer, player } = await startPlayer();

  await filePlayer.play('file:///other.mp3', jest.fn());

  expect(player.release).toHaveBeenCalledTimes(1);
});
