import { screen, within } from 'expo-router/testing-library';

import { Overlay } from '@/src/components/Overlay';

import { advanceTime, advanceTimers, pressButton } from '../utilities/renderApp';
import { renderEditor } from '../utilities/timelineInput';

const MESSAGE = /^Can't play right now/;

/** Plays a take from the All Takes sheet during a call. */
async function failInSheet() {
  const { services } = await renderEditor({ lanes: [{ name: 'Hook' }] });
  await pressButton('Record');
  await advanceTime(services, 3);
  await pressButton('Stop recording');
  await pressButton('Idea menu');
  await pressButton(/^All Takes/);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  services.audioSession.isCallActive = true;
  await pressButton('Play Hook, take 1');
}

it('shows a toast above an open sheet', async () => {
  await failInSheet();

  expect(within(screen.UNSAFE_getByType(Overlay)).getByText(MESSAGE)).toBeOnTheScreen();
});

it('keeps a toast when its sheet closes', async () => {
  await failInSheet();

  await pressButton('Close');
  await advanceTimers(500);

  expect(screen.UNSAFE_queryByType(Overlay)).toBeNull();
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
