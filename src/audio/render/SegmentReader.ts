import type { AudioFile } from '@/common/arrangementSchemas';
import { MAX_LANE_COUNT } from '@/common/limits';
import { ScratchBuffer } from '@/src/domain/tasks/ScratchBuffer';
import type { LaneBlock, Segment } from '@/src/services/AudioMixer';
import type { FileHandle, FileSystem } from '@/src/services/FileSystem';
import { getAudioUri } from '@/src/storage/libraryLayout';
import { BYTES_PER_SAMPLE, getFrameByteOffset } from '@/src/storage/wavFormat';

import type { LanePlan } from './LanePlanner';
import type { Region } from './regions';

/** Enough for every lane to change its file within one block. */
const MAX_OPEN_FILE_COUNT = 2 * MAX_LANE_COUNT;

/** Reads the PCM of regions, and keeps the most recently used files open. */
export class SegmentReader {
  /** By audio file id, from least to most recently used. A missing file is null. */
  private readonly files = new Map<string, FileHandle | null>();
  private readonly scratch = new ScratchBuffer();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
  ) {}

  /** The next call overwrites the PCM of the result. */
  readLanes(plans: LanePlan[]): LaneBlock[] {
    this.scratch.reset();
    // No spread: adding a field to a spread copy gives each object a hidden class of its own in V8.
    return plans.map(({ key, presetIndex, leftGain, rightGain, regions }) => {
      const segments = regions.map((region) => this.readSegment(region));
      return { key, presetIndex, leftGain, rightGain, segments };
    });
  }

  dispose(): void {
    for (const audioFileId of [...this.files.keys()]) this.closeFile(audioFileId);
  }

  /** Frames that a missing or truncated file lacks are left out, so they play as silence. */
  private readSegment(region: Region): Segment {
    const { audioFile, sourceFrame, isReversed, gain, fades } = region;
    const channelCount = audioFile.channels;
    const frameBytes = channelCount * BYTES_PER_SAMPLE;
    const frameCount = region.endFrame - region.startFrame;
    const firstFrame = isReversed ? sourceFrame - frameCount : sourceFrame;
    const offset = getFrameByteOffset(firstFrame, channelCount);
    const scratch = this.scratch.allocateBytes(frameCount * frameBytes);
    const pcm = this.getFile(audioFile)?.read(offset, scratch.length, scratch) ?? new Uint8Array(0);
    const startFrame = isReversed
      ? region.endFrame - Math.floor(pcm.length / frameBytes)
      : region.startFrame;
    return { pcm, channelCount, startFrame, isReversed, gain, fades };
  }

  private getFile(audioFile: AudioFile): FileHandle | null {
    const cachedFile = this.files.get(audioFile.id);
    const file = cachedFile === undefined ? this.openFile(audioFile) : cachedFile;
    this.files.delete(audioFile.id);
    this.files.set(audioFile.id, file);
    return file;
  }

  private openFile(audioFile: AudioFile): FileHandle | null {
    if (this.files.size === MAX_OPEN_FILE_COUNT) this.closeFile([...this.files.keys()][0]!);
    const uri = getAudioUri(this.directory, audioFile);
    return this.fileSystem.exists(uri) ? this.fileSystem.openFile(uri, 'read') : null;
  }

  private closeFile(audioFileId: string): void {
    this.files.get(audioFileId)?.close();
    this.files.delete(audioFileId);
  }
}
