const ALIGNMENT_BYTES = Float32Array.BYTES_PER_ELEMENT;

/** Memory that a stream reuses for each block. Its arrays are not zeroed, and last until `reset`. */
export class ScratchBuffer {
  private buffer = new ArrayBuffer(0);
  private usedBytes = 0;

  reset(): void {
    this.usedBytes = 0;
  }

  allocateBytes(byteCount: number): Uint8Array {
    const offset = this.usedBytes;
    this.usedBytes += Math.ceil(byteCount / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
    // Earlier arrays keep the previous buffer, so growing copies nothing.
    if (this.usedBytes > this.buffer.byteLength) this.buffer = new ArrayBuffer(2 * this.usedBytes);
    return new Uint8Array(this.buffer, offset, byteCount);
  }

  allocateSamples(sampleCount: number): Float32Array {
    const { buffer, byteOffset } = this.allocateBytes(sampleCount * Float32Array.BYTES_PER_ELEMENT);
    return new Float32Array(buffer, byteOffset, sampleCount);
  }
}
