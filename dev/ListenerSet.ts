import type { Unsubscribe } from '@/src/services/Unsubscribe';

/** The listeners of one event of a stand-in. */
export class ListenerSet<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...eventArguments: Arguments) => void>();

  addListener(listener: (...eventArguments: Arguments) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(...eventArguments: Arguments): void {
    this.listeners.forEach((listener) => listener(...eventArguments));
  }
}
