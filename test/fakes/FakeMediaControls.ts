import { ListenerSet } from '@/dev/ListenerSet';
import type { MediaCommand, MediaControls, NowPlaying } from '@/src/services/MediaControls';

export class FakeMediaControls implements MediaControls {
  nowPlaying: NowPlaying | null = null;
  private readonly listeners = new ListenerSet<[MediaCommand]>();

  async show(nowPlaying: NowPlaying) {
    this.nowPlaying = nowPlaying;
  }

  async hide() {
    this.nowPlaying = null;
  }

  addCommandListener(listener: (command: MediaCommand) => void) {
    return this.listeners.addListener(listener);
  }

  sendCommand(command: MediaCommand) {
    this.listeners.emitEvent(command);
  }
}
