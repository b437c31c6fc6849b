import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from './renderApp';
import { EMAIL, type TestServer } from './testServer';

/** Returns user input that resolves once `api` has answered the requests that it causes. */
export function createOnlineInput(api: TestServer) {
  async function pressAndWait(name: string | RegExp) {
    await pressButton(name);
    await api.waitUntilIdle();
  }

  async function requestCode(email = EMAIL) {
    fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    await pressAndWait('Send code');
  }

  async function enterCode(code = api.server.getCode(EMAIL)) {
    fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
    await api.waitUntilIdle();
  }

  return { pressAndWait, requestCode, enterCode };
}
