const QUANTUM_FRAMES = 128;
const BUFFER_DURATION_SEC = 0.05;
const BUFFER_FRAMES =
  Math.round((BUFFER_DURATION_SEC * sampleRate) / QUANTUM_FRAMES) * QUANTUM_FRAMES;

/** Posts its mono input as `{ samples, isLast }`. Any message to it ends the capture. */
class CaptureProcessor extends AudioWorkletProcessor {
  samples = new Float32Array(BUFFER_FRAMES);
  frameCount = 0;
  isCapturing = true;

  constructor() {
    super();
    this.port.onmessage = () => {
      this.isCapturing = false;
      this.postSamples();
    };
  }

  process([[channel]]) {
    if (!this.isCapturing) return false;
    // An input has no channel while its source is inactive, and that time counts as silence.
    this.samples.set(channel ?? new Float32Array(QUANTUM_FRAMES), this.frameCount);
    this.frameCount += QUANTUM_FRAMES;
    if (this.frameCount === BUFFER_FRAMES) this.postSamples();
    return true;
  }

  postSamples() {
    const samples = this.samples.slice(0, this.frameCount);
    this.port.postMessage({ samples, isLast: !this.isCapturing }, [samples.buffer]);
    this.frameCount = 0;
  }
}

registerProcessor('capture', CaptureProcessor);
