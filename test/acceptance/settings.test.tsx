import { screen } from 'expo-router/testing-library';

import { renderFeed } from '../utilities/feedInput';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../utilities/renderApp';
import { readStoredIdeas } from '../utilities/storedIdeas';

/** Changes a setting, and returns the services after a restart. */
async function changeSetting(rowName: RegExp, optionLabel: string) {
  const services = await renderApp(undefined, '/settings');
  await pressButton(rowName);
  await pressControl('radio', optionLabel);
  return restartApp(services);
}

it('starts New Idea with the default count-in', async () => {
  await changeSetting(/^Default count-in/, '2 bars');
  await pressButton('New idea');
  expect(screen.getByRole('radio', { name: '2 bars' })).toBeChecked();
});

it('gives a new idea the rhyme language', async () => {
  const services = await changeSetting(/^Rhyme language/, 'German');
  await pressButton('Record now');
  await advanceTime(services, 0.5);
  await pressButton('Stop recording');
  expect(readStoredIdeas(services)[0].lyricsLanguage).toBe('de');
});

it("applies the appearance to the app's views and the system's", async () => {
  const services = await changeSetting(/^Appearance/, 'Dark');
  expect(screen.getByRole('header', { name: 'Ideas' })).toHaveStyle({ color: '#FFFFFF' });
  expect(services.systemAppearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('shows the storage that the audio uses', async () => {
  await renderFeed([{ lanes: [{ clips: [{ samples: new Float32Array(100_000) }] }] }]);
  await pressButton('Settings');
  expect(screen.getByText('300 KB')).toBeOnTheScreen();
});

it.each([
  [/^FFmpeg/, /GNU LESSER GENERAL PUBLIC LICENSE Version 2\.1/],
  [/^CMU Pronouncing Dictionary/, /PROVIDED BY CARNEGIE MELLON UNIVERSITY/],
])('shows the licence text of %s', async (rowName, expectedText) => {
  await renderApp(undefined, '/settings');
  await pressButton('Licences');
  await pressButton(rowName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
