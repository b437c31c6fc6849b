import { ListenerSet } from '@/dev/ListenerSet';
import type { AudioRoute, AudioSession } from '@/src/services/AudioSession';

export const HEADPHONES_ROUTE: AudioRoute = {
  outputKind: 'wired',
  outputName: 'Headphones',
  inputLatencySec: 0,
  outputLatencySec: 0,
};

export const SPEAKER_ROUTE: AudioRoute = {
  ...HEADPHONES_ROUTE,
  outputKind: 'speaker',
  outputName: 'Speaker',
};

export class FakeAudioSession implements AudioSession {
  mode: 'playback' | 'record' | null = null;
  route = HEADPHONES_ROUTE;
  isCallActive = false;
  private readonly routeListeners = new ListenerSet();
  private readonly interruptionListeners = new ListenerSet();

  async activate(mode: 'playback' | 'record') {
    if (this.isCallActive) throw new Error('the audio session belongs to a call');
    this.mode = mode;
  }

  async deactivate() {
    this.mode = null;
  }

  getRoute() {
    return this.route;
  }

  addRouteChangeListener(listener: () => void) {
    return this.routeListeners.addListener(listener);
  }

  addInterruptionListener(listener: () => void) {
    return this.interruptionListeners.addListener(listener);
  }

  changeRoute(route: AudioRoute) {
    this.route = route;
    this.routeListeners.emitEvent();
  }

  startCall() {
    this.isCallActive = true;
    this.mode = null;
    this.interruptionListeners.emitEvent();
  }
}
