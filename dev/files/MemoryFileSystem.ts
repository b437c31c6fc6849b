import type { FileHandle, FileSystem } from '@/src/services/FileSystem';

type FileNode = { bytes: Uint8Array; size: number };
/** Keyed by percent-encoded name. */
type DirectoryNode = Map<string, FileNode | DirectoryNode>;

export type FileSystemChange =
  | { kind: 'createDirectory'; uri: string }
  | { kind: 'createFile'; uri: string }
  | { kind: 'write'; uri: string; offset: number; bytes: Uint8Array }
  | { kind: 'move'; uri: string; targetUri: string }
  | { kind: 'remove'; uri: string };

/** A file system of limited capacity in memory. */
export class MemoryFileSystem implements FileSystem {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  /** Called after each change. `bytes` is only valid during the call. */
  onChange: ((change: FileSystemChange) => void) | null = null;

  private readonly root: DirectoryNode = new Map();
  private availableBytes = 64 * 2 ** 30;

  constructor(private readonly rootUri = 'memory://app') {
    this.documentDirectory = `${rootUri}/documents`;
    this.cacheDirectory = `${rootUri}/cache`;
    this.createDirectory(this.documentDirectory);
    this.createDirectory(this.cacheDirectory);
  }

  exists(uri: string): boolean {
    return this.findNode(this.splitUri(uri)) !== undefined;
  }

  listDirectory(uri: string): string[] {
    const node = this.findNode(this.splitUri(uri));
    return node instanceof Map ? [...node.keys()].map(decodeURIComponent) : [];
  }

  createDirectory(uri: string): void {
    if (this.findNode(this.splitUri(uri)) instanceof Map) return;
    let directory = this.root;
    for (const name of this.splitUri(uri)) {
      const child = directory.get(name) ?? new Map();
      if (!(child instanceof Map)) throw new Error(`ENOTDIR: ${name} in ${uri} is a file`);
      directory.set(name, child);
      directory = child;
    }
    this.onChange?.({ kind: 'createDirectory', uri });
  }

  createFile(uri: string): FileHandle {
    const { directory, name } = this.getParent(uri);
    const previous = directory.get(name);
    if (previous instanceof Map) throw new Error(`EISDIR: ${uri} is a directory`);
    this.availableBytes += previous?.size ?? 0;
    directory.set(name, { bytes: new Uint8Array(0), size: 0 });
    this.onChange?.({ kind: 'createFile', uri });
    return this.openFile(uri, 'readWrite');
  }

  openFile(uri: string, mode: 'read' | 'readWrite'): FileHandle {
    const node = this.findNode(this.splitUri(uri));
    if (!node || node instanceof Map) throw new Error(`ENOENT: ${uri} is not a file`);
    let isOpen = true;
    const getFile = (): FileNode => {
      if (!isOpen) throw new Error(`EBADF: ${uri} is closed`);
      return node;
    };
    return {
      getSize: () => getFile().size,
      read: (offset, byteCount) =>
        getFile().bytes.slice(offset, Math.min(offset + byteCount, node.size)),
      write: (offset, bytes) => {
        if (mode === 'read') throw new Error(`EBADF: ${uri} is open for reading only`);
        this.writeFile(uri, getFile(), offset, bytes);
      },
      close: () => {
        isOpen = false;
      },
    };
  }

  move(uri: string, targetUri: string): void {
    const source = this.getParent(uri);
    const target = this.getParent(targetUri);
    const node = source.directory.get(source.name);
    if (!node) throw new Error(`ENOENT: ${uri} does not exist`);
    if (target.directory.has(target.name)) throw new Error(`EEXIST: ${targetUri} exists`);
    source.directory.delete(source.name);
    target.directory.set(target.name, node);
    this.onChange?.({ kind: 'move', uri, targetUri });
  }

  remove(uri: string): void {
    const node = this.findNode(this.splitUri(uri));
    if (!node) return;
    const { directory, name } = this.getParent(uri);
    this.availableBytes += countBytes(node);
    directory.delete(name);
    this.onChange?.({ kind: 'remove', uri });
  }

  getAvailableBytes(): number {
    return this.availableBytes;
  }

  setAvailableBytes(byteCount: number): void {
    this.availableBytes = byteCount;
  }

  /** Returns the URI of every file at or below `uri`. */
  listFileUris(uri = this.rootUri): string[] {
    const node = this.findNode(this.splitUri(uri));
    if (!(node instanceof Map)) return node ? [uri] : [];
    return [...node.keys()].flatMap((name) => this.listFileUris(`${uri}/${name}`));
  }

  /** Like a real disk, it writes the bytes that fit before it fails. */
  private writeFile(uri: string, file: FileNode, offset: number, allBytes: Uint8Array): void {
    if (offset > file.size) {
      throw new RangeError(`offset (${offset}) is past the size of ${uri} (${file.size})`);
    }
    const bytes = allBytes.subarray(0, file.size - offset + this.availableBytes);
    const size = Math.max(file.size, offset + bytes.length);
    if (size > file.bytes.length) {
      const largerBytes = new Uint8Array(Math.max(size, file.bytes.length * 2));
      largerBytes.set(file.bytes);
      file.bytes = largerBytes;
    }
    file.bytes.set(bytes, offset);
    this.availableBytes -= size - file.size;
    file.size = size;
    this.onChange?.({ kind: 'write', uri, offset, bytes });
    if (bytes.length < allBytes.length) throw new Error(`ENOSPC: no space left to write ${uri}`);
  }

  private splitUri(uri: string): string[] {
    if (!uri.startsWith(this.rootUri)) throw new Error(`uri (${uri}) is outside ${this.rootUri}`);
    return uri.slice(this.rootUri.length).split('/').filter(Boolean);
  }

  private findNode(names: string[]): FileNode | DirectoryNode | undefined {
    let node: FileNode | DirectoryNode | undefined = this.root;
    for (const name of names) node = node instanceof Map ? node.get(name) : undefined;
    return node;
  }

  private getParent(uri: string): { directory: DirectoryNode; name: string } {
    const names = this.splitUri(uri);
    const name = names.pop();
    const directory = this.findNode(names);
    if (name === undefined || !(directory instanceof Map)) {
      throw new Error(`ENOENT: the parent directory of ${uri} does not exist`);
    }
    return { directory, name };
  }
}

function countBytes(node: FileNode | DirectoryNode): number {
  if (!(node instanceof Map)) return node.size;
  return [...node.values()].reduce((byteCount, child) => byteCount + countBytes(child), 0);
}
