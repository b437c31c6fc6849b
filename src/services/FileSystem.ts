/** An open file. Every call is synchronous and throws on failure. */
export interface FileHandle {
  getSize(): number;
  /**
   * Returns fewer than `byteCount` bytes at the end of the file. They are in a new array, or at the
   * start of `scratch` if the platform can read into existing memory, which expo-file-system cannot.
   */
  read(offset: number, byteCount: number, scratch?: Uint8Array): Uint8Array;
  /** `offset` is at most the file's size. A failed write may have written a prefix of `bytes`. */
  write(offset: number, bytes: Uint8Array): void;
  close(): void;
}

/**
 * Files by URI. A child's URI is its directory's URI, a slash and its percent-encoded name (see
 * `joinUri`). Every call is synchronous and throws on failure. There is no atomic replace.
 */
export interface FileSystem {
  /** Persistent storage. Its URI can change between launches. No trailing slash. */
  readonly documentDirectory: string;
  /** Storage that the system may empty at any time. No trailing slash. */
  readonly cacheDirectory: string;
  exists(uri: string): boolean;
  /** Returns the decoded names of the entries in any order, or none for a missing directory. */
  listDirectory(uri: string): string[];
  /** Also creates missing parents. Does nothing if the directory exists. */
  createDirectory(uri: string): void;
  /** Creates or truncates a file in an existing directory, and opens it for reading and writing. */
  createFile(uri: string): FileHandle;
  openFile(uri: string, mode: 'read' | 'readWrite'): FileHandle;
  /** Renames a file or directory. `targetUri` does not exist, and its parent directory does. */
  move(sourceUri: string, targetUri: string): void;
  /** Removes a file, or a directory with its contents. Does nothing if `uri` does not exist. */
  remove(uri: string): void;
  getAvailableBytes(): number;
}

export function joinUri(directory: string, ...names: string[]): string {
  return [directory, ...names.map(encodeURIComponent)].join('/');
}
