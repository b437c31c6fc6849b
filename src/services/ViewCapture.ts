import type { View } from 'react-native';

export interface ViewCapture {
  /** Writes a mounted view as a PNG file with transparency, at the display's pixel ratio. */
  captureView(view: View, outputUri: string): Promise<void>;
}
