type Listener = (chunk?: Uint8Array) => void;

/** The part of a Node readable stream that jszip consumes: flow control, `data` and `end`. */
export class EntryStream {
  private readonly listeners = new Map<string, Listener>();
  private isPaused = false;
  private onResume?: () => void;

  on(eventName: string, listener: Listener): this {
    this.listeners.set(eventName, listener);
    return this;
  }

  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.onResume?.();
  }

  /** Waits while the consumer has paused the stream. */
  async emitEvent(eventName: 'data' | 'end', chunk?: Uint8Array): Promise<void> {
    if (this.isPaused) await new Promise<void>((resolve) => (this.onResume = resolve));
    this.listeners.get(eventName)?.(chunk);
  }
}
