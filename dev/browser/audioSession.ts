import type { AudioRoute, AudioSession, Unsubscribe } from '@/src/services/AudioSession';

type OutputKind = AudioRoute['outputKind'];

const OUTPUT_NAMES: Record<OutputKind, string> = {
  speaker: 'Speaker',
  wired: 'Headphones',
  bluetooth: 'Bluetooth headphones',
  external: 'Living room',
};

/** A browser reports latencies, but neither the kind of its output nor interruptions. */
export class BrowserAudioSession implements AudioSession {
  private readonly events = new EventTarget();
  private outputKind: OutputKind = 'wired';

  constructor(
    private readonly context: AudioContext,
    private readonly getInputLatencySec: () => number | null,
  ) {}

  // A page shares the computer's audio, so there is no claim to make or release.
  async activate(): Promise<void> {}
  async deactivate(): Promise<void> {}

  getRoute(): AudioRoute {
    return {
      outputKind: this.outputKind,
      outputName: OUTPUT_NAMES[this.outputKind],
      inputLatencySec: this.getInputLatencySec(),
      outputLatencySec: this.context.baseLatency + this.context.outputLatency,
    };
  }

  addRouteChangeListener(listener: () => void): Unsubscribe {
    return this.addListener('routeChange', listener);
  }

  addInterruptionListener(listener: () => void): Unsubscribe {
    return this.addListener('interruption', listener);
  }

  changeRoute(outputKind: OutputKind): void {
    this.outputKind = outputKind;
    this.events.dispatchEvent(new Event('routeChange'));
  }

  raiseInterruption(): void {
    this.events.dispatchEvent(new Event('interruption'));
  }

  private addListener(type: 'routeChange' | 'interruption', listener: () => void): Unsubscribe {
    this.events.addEventListener(type, listener);
    return () => this.events.removeEventListener(type, listener);
  }
}
