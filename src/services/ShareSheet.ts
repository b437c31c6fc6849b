/** Android picks the receiving apps by `mimeType`, and iOS by `uti`. */
export type FileType = { mimeType: string; uti: string };

export interface ShareSheet {
  /**
   * The receiver gets the last segment of `uri` as the file name. Resolves when the sheet closes,
   * whether or not the user shared. A receiver can still read the file after that.
   */
  shareFile(uri: string, type: FileType): Promise<void>;
}
