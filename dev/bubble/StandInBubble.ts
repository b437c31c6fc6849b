import type { Bubble } from '@/src/services/Bubble';
import { joinUri } from '@/src/services/FileSystem';
import type { Unsubscribe } from '@/src/services/Unsubscribe';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { withFile } from '@/src/storage/files';
import { WAV_HEADER_BYTES } from '@/src/storage/wavFormat';

import { ListenerSet } from '../ListenerSet';

/** Follows BubbleStateMachine.kt. A take is `getSamples()`, written when the take starts. */
export class StandInBubble implements Bubble {
  isOverlayGranted = false;
  /** What the user chooses in the system's overlay settings. */
  shouldGrantOverlay = true;
  wasNotificationPermissionRequested = false;
  toast: string | null = null;

  private takeDirectory: string | null = null;
  private allowance = { freeIdeaCount: 0, unlimitedUntilMs: 0 };
  private isSuspended = false;
  private activeTakeName: string | null = null;
  private readonly listeners = new ListenerSet();

  constructor(
    private readonly services: AudioStorageServices,
    public getSamples: () => Float32Array,
  ) {}

  get isVisible(): boolean {
    return this.takeDirectory !== null && !this.isSuspended;
  }

  hasOverlayPermission(): boolean {
    return this.isOverlayGranted;
  }

  async requestOverlayPermission(): Promise<void> {
    this.isOverlayGranted = this.shouldGrantOverlay;
  }

  async requestNotificationPermission(): Promise<void> {
    this.wasNotificationPermissionRequested = true;
  }

  show(takeDirectoryUri: string): void {
    if (!this.isOverlayGranted) throw new Error('show was called without the overlay permission');
    this.takeDirectory = takeDirectoryUri;
  }

  hide(): void {
    this.takeDirectory = null;
    this.stopTake();
  }

  setAllowance(freeIdeaCount: number, unlimitedUntilMs: number): void {
    this.allowance = { freeIdeaCount, unlimitedUntilMs };
  }

  async setSuspended(isSuspended: boolean): Promise<void> {
    this.isSuspended = isSuspended;
    if (isSuspended) this.stopTake();
  }

  getActiveTakeName(): string | null {
    return this.activeTakeName;
  }

  addTakeEndedListener(listener: () => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  tap(): void {
    if (this.activeTakeName !== null) this.stopTake();
    else if (this.takeDirectory !== null && !this.isSuspended) this.startTake(this.takeDirectory);
  }

  private startTake(directory: string): void {
    const { audioDsp, fileSystem } = this.services;
    const { freeIdeaCount, unlimitedUntilMs } = this.allowance;
    const pendingTakeCount = fileSystem.listDirectory(directory).length;
    if (Date.now() >= unlimitedUntilMs && pendingTakeCount >= freeIdeaCount) {
      this.toast = 'Idea limit reached';
      return;
    }
    this.activeTakeName = `${Date.now()}.take`;
    fileSystem.createDirectory(directory);
    withFile(fileSystem.createFile(joinUri(directory, this.activeTakeName)), (file) => {
      file.write(0, new Uint8Array(WAV_HEADER_BYTES));
      file.write(WAV_HEADER_BYTES, audioDsp.encodePcm([this.getSamples()], 1));
    });
  }

  private stopTake(): void {
    if (this.activeTakeName === null) return;
    this.activeTakeName = null;
    this.toast = 'Bubble take saved';
    this.listeners.emitEvent();
  }
}
