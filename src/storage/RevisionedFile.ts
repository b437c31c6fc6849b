import type { ParseResult } from '@/common/manifest';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';

import { readText, writeText } from './files';

/**
 * A JSON document that survives a kill during a write, on a file system without atomic replace.
 * Each write makes the next `<baseName>.<revision>.json` and keeps the valid revision before it.
 */
export class RevisionedFile {
  private lastValidRevision = 0;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly directory: string,
    private readonly baseName: string,
  ) {}

  /** Returns the newest revision that is not invalid. */
  read<Value>(parse: (text: string) => ParseResult<Value>): ParseResult<Value> {
    let cause: unknown = new Error(`${this.directory} has no ${this.baseName} revision`);
    for (const revision of this.listRevisions()) {
      const result = this.readRevision(revision, parse);
      if (result.status === 'valid') this.lastValidRevision = revision;
      if (result.status !== 'invalid') return result;
      cause = result.cause;
    }
    return { status: 'invalid', cause };
  }

  write(text: string): void {
    const revisions = this.listRevisions();
    const nextRevision = (revisions[0] ?? 0) + 1;
    this.fileSystem.createDirectory(this.directory);
    try {
      writeText(this.fileSystem, this.getUri(nextRevision), text);
    } catch (error) {
      this.fileSystem.remove(this.getUri(nextRevision));
      throw error;
    }
    const obsoleteRevisions = revisions.filter((revision) => revision < this.lastValidRevision);
    this.lastValidRevision = nextRevision;
    obsoleteRevisions.forEach((revision) => this.fileSystem.remove(this.getUri(revision)));
  }

  private readRevision<Value>(
    revision: number,
    parse: (text: string) => ParseResult<Value>,
  ): ParseResult<Value> {
    try {
      return parse(readText(this.fileSystem, this.getUri(revision)));
    } catch (cause) {
      return { status: 'invalid', cause };
    }
  }

  /** Newest first. */
  private listRevisions(): number[] {
    const pattern = new RegExp(`^${this.baseName}\\.(\\d+)\\.json$`);
    return this.fileSystem
      .listDirectory(this.directory)
      .flatMap((name) => pattern.exec(name)?.[1] ?? [])
      .map(Number)
      .sort((first, second) => second - first);
  }

  private getUri(revision: number): string {
    return joinUri(this.directory, `${this.baseName}.${revision}.json`);
  }
}
