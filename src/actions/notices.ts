import type { Runtime } from '@/src/state/runtime';

export function showNotice(runtime: Runtime, message: string): void {
  runtime.noticeStore.setState({ notice: { kind: 'info', message } });
}

/** Shows `message` to the user and logs `cause` for the developer. */
export function reportError(runtime: Runtime, message: string, cause: unknown): void {
  console.warn(message, cause);
  runtime.noticeStore.setState({ notice: { kind: 'error', message } });
}
