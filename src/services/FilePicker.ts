/** `uri` is a copy in the cache directory. `name` is the name that the user knows. */
export type PickedFile = { uri: string; name: string };

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
