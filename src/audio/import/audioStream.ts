import type { AudioFormat } from '@/src/services/AudioDecoder';
import type { FileHandle } from '@/src/services/FileSystem';

export type ByteRange = { startOffset: number; endOffset: number };

/** The audio in a file: `header` and then that range of its bytes make a well-formed file. */
export type AudioStream = ByteRange & { format: AudioFormat; header: Uint8Array };

const COPY_BLOCK_BYTES = 1024 * 1024;

export function copyAudioStream(source: FileHandle, stream: AudioStream, target: FileHandle): void {
  const { header, startOffset, endOffset } = stream;
  target.write(0, header);
  for (let offset = startOffset; offset < endOffset; offset += COPY_BLOCK_BYTES) {
    const bytes = source.read(offset, Math.min(COPY_BLOCK_BYTES, endOffset - offset));
    target.write(header.length + offset - startOffset, bytes);
  }
}
