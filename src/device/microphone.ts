import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import type { Microphone, MicrophoneListener, PermissionStatus } from '@/src/services/Microphone';

const BUFFER_DURATION_SEC = 0.05;
const LAST_BUFFER_TIMEOUT_MS = 200;

class DeviceMicrophone implements Microphone {
  private recorder: AudioRecorder | null = null;
  private hasFailed = false;
  private onBufferOrError: (() => void) | null = null;

  async getPermission(): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    // On Android a request pauses the activity, even if the permission is already granted.
    if ((await this.getPermission()) === 'granted') return 'granted';
    const { granted } = await requestRecordingPermissionsAsync();
    return granted ? 'granted' : 'denied';
  }

  async start(listener: MicrophoneListener): Promise<void> {
    this.hasFailed = false;
    const recorder = this.createRecorder(listener);
    const result = await recorder.start();
    if (result.status === 'error') {
      removeCallbacks(recorder);
      throw new Error(`Starting the recorder failed: ${result.message}`);
    }
    this.recorder = recorder;
  }

  async stop(): Promise<void> {
    const { recorder } = this;
    if (!recorder) return;
    this.recorder = null;
    // The recorder unregisters its callback before its last, partial buffer reaches JavaScript.
    if (recorder.isRecording() && !this.hasFailed) await this.waitForNextBuffer();
    const result = await recorder.stop();
    removeCallbacks(recorder);
    if (result.status === 'error') {
      throw new Error(`Stopping the recorder failed: ${result.message}`);
    }
  }

  private createRecorder(listener: MicrophoneListener): AudioRecorder {
    // At any other rate than the hardware's, Android resamples by linear interpolation.
    const sampleRate = AudioManager.getDevicePreferredSampleRate();
    const bufferLength = Math.round(sampleRate * BUFFER_DURATION_SEC);
    const recorder = new AudioRecorder();
    recorder.onError(({ message }) => {
      // `stop` must not wait for its timeout, because timers stop in the Android background.
      this.hasFailed = true;
      this.onBufferOrError?.();
      listener.onError(new Error(message));
    });
    recorder.onAudioReady({ sampleRate, bufferLength, channelCount: 1 }, ({ buffer }) => {
      listener.onBuffer({ samples: buffer.getChannelData(0), sampleRate: buffer.sampleRate });
      this.onBufferOrError?.();
    });
    return recorder;
  }

  private async waitForNextBuffer(): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve) => {
      this.onBufferOrError = resolve;
      timer = setTimeout(resolve, LAST_BUFFER_TIMEOUT_MS);
    });
    clearTimeout(timer);
    this.onBufferOrError = null;
  }
}

function removeCallbacks(recorder: AudioRecorder): void {
  recorder.clearOnAudioReady();
  recorder.clearOnError();
}

export function createDeviceMicrophone(): Microphone {
  return new DeviceMicrophone();
}
