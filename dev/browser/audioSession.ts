import type { AudioRoute, AudioSession } from '@/src/services/AudioSession';
import type { Unsubscribe } from '@/src/services/Unsubscribe';

import { ListenerSet } from '../ListenerSet';

type OutputKind = AudioRoute['outputKind'];

const OUTPUT_NAMES: Record<OutputKind, string> = {
  speaker: 'Speaker',
  wired: 'Headphones',
  bluetooth: 'Bluetooth headphones',
  external: 'Living room',
};

/** A browser reports latencies, but neither the kind of its output nor interruptions. */
export class BrowserAudioSession implements AudioSession {
  private readonly routeListeners = new ListenerSet();
  private readonly interruptionListeners = new ListenerSet();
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
    return this.routeListeners.addListener(listener);
  }

  addInterruptionListener(listener: () => void): Unsubscribe {
    return this.interruptionListeners.addListener(listener);
  }

  changeRoute(outputKind: OutputKind): void {
    this.outputKind = outputKind;
    this.routeListeners.emitEvent();
  }

  raiseInterruption(): void {
    this.interruptionListeners.emitEvent();
  }
}
