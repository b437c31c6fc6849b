import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp } from '../utilities/renderApp';
import { storeIdea } from '../utilities/storedIdeas';

it("ends the feed's selection", async () => {
  const services = createFakeServices();
  storeIdea(services, { name: 'Night Drive' });
  await renderApp(services);
  await pressButton('Select ideas');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Select ideas' })).toBeOnTheScreen();
});
