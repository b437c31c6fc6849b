import type { MediaCommand, MediaControls, NowPlaying } from '@/src/services/MediaControls';

export class FakeMediaControls implements MediaControls {
  nowPlaying: NowPlaying | null = null;
  private readonly listeners = new Set<(command: MediaCommand) => void>();

  async show(nowPlaying: NowPlaying) {
    this.nowPlaying = nowPlaying;
  }

  async hide() {
    this.nowPlaying = null;
  }

  addCommandListener(listener: (command: MediaCommand) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  sendCommand(command: MediaCommand) {
    this.listeners.forEach((listener) => listener(command));
  }
}
