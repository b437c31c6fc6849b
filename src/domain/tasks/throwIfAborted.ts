/** React Native's `AbortSignal` lacks the method of this name. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('signal was aborted');
}
