export type PhotoSource = 'library' | 'camera';

export interface Photos {
  /** Resolves to whether the app may use the camera. The library picker needs no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to the URI of a copy in the cache directory, or to null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /**
   * Encodes the pixels of the photo's central square, without its metadata, as a JPEG file in the
   * cache directory. Resolves to that file's URI.
   */
  createSquareJpeg(uri: string, maxSidePx: number): Promise<string>;
  /** Returns the URL from which an image view loads a file of the `FileSystem`. */
  getImageUrl(uri: string): string;
}
