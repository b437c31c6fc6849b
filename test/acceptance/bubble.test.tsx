import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeBubble } from '../fakes/createFakeBubble';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTimers, pressButton, renderApp } from '../utilities/renderApp';

const SWITCH_NAME = /^Recording bubble/;
const TAKE_NAME = /^Bubble take \d\d:\d\d/;

const getSwitch = () => screen.getByRole('switch', { name: SWITCH_NAME });

async function turnBubbleOn(services = createFakeServices()) {
  await renderApp(services);
  await pressButton('Settings');
  fireEvent.press(getSwitch());
  await pressButton('Continue');
  return services;
}

/** Starts a new process, whose bubble is not running yet. */
async function restartProcess({ fileSystem, keyValueStore }, isOverlayGranted, permission) {
  screen.unmount();
  const bubble = Object.assign(createFakeBubble(fileSystem)!, { isOverlayGranted });
  const services = createFakeServices({ fileSystem, keyValueStore, bubble });
  services.microphone.permission = permission;
  return renderApp(services, '/settings');
}

it('has the bubble switch on Android only', async () => {
  await renderApp(createFakeServices(), '/settings');

  const expectedCount = Platform.OS === 'android' ? 1 : 0;
  expect(screen.queryAllByRole('switch', { name: SWITCH_NAME })).toHaveLength(expectedCount);
});

if (Platform.OS === 'android') {
  it('check 10: lists a bubble take after two taps, and leaves the other app playing', async () => {
    const { audioSession, bubble } = await turnBubbleOn();
    const activate = jest.spyOn(audioSession, 'activate');
    await pressButton('Back');

    bubble!.tap();
    await act(async () => bubble!.tap());

    expect(screen.getByRole('button', { name: TAKE_NAME })).toHaveTextContent(/0:01/);
    expect(activate).not.toHaveBeenCalled();
  });

  it('lists the takes that were recorded without JavaScript at the next launch', async () => {
    const services = await turnBubbleOn();
    screen.unmount();
    for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
      await advanceTimers(1000);
      services.bubble!.tap();
    }

    await renderApp(createFakeServices(services));

    expect(screen.getAllByRole('button', { name: TAKE_NAME })).toHaveLength(2);
  });

  it('asks for the microphone, the overlay and notifications', async () => {
    const { microphone, bubble } = await turnBubbleOn();

    expect(microphone.permission).toBe('granted');
    expect(bubble!.isOverlayGranted).toBe(true);
    expect(bubble!.wasNotificationPermissionRequested).toBe(true);
  });

  it('hides the bubble when the switch is turned off', async () => {
    const { bubble } = await turnBubbleOn();

    fireEvent.press(getSwitch());

    expect(bubble!.isVisible).toBe(false);
  });

  it('stays off and says why when the overlay is denied', async () => {
    const services = createFakeServices();
    services.bubble!.shouldGrantOverlay = false;

    await turnBubbleOn(services);

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Display over other apps/);
  });

  it('stays off and says why when the microphone is denied', async () => {
    const services = createFakeServices();
    services.microphone.promptAnswer = 'denied';

    await turnBubbleOn(services);

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Microphone is off/);
  });

  it('shows the bubble again at the next launch', async () => {
    const { bubble } = await restartProcess(await turnBubbleOn(), true, 'granted');

    expect(bubble!.isVisible).toBe(true);
  });

  it.each([
    ['overlay', false, 'granted'],
    ['microphone', true, 'undetermined'],
  ])('goes off when the %s permission is revoked', async (_name, isOverlayGranted, permission) => {
    await restartProcess(await turnBubbleOn(), isOverlayGranted, permission);

    expect(getSwitch()).not.toBeChecked();
  });
}
