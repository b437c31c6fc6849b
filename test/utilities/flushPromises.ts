/** Runs promise callbacks but no timer, as in the Android background. */
export async function flushPromises() {
  await new Promise(jest.requireActual('node:timers').setImmediate);
}
