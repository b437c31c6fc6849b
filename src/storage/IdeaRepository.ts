import { validate as isUuid } from 'uuid';

import type { Idea } from '@/common/ideaSchema';
import {
  manifestSchema,
  parseVersionedJson,
  serializeManifest,
  type ParseResult,
} from '@/common/manifest';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';

import { getIdeaDirectory, getIdeasDirectory, getStagingDirectory } from './libraryLayout';
import { RevisionedFile } from './RevisionedFile';

const MANIFEST_BASE_NAME = 'idea';

/** Stores each idea as a directory with its manifest and media. */
export class IdeaRepository {
  private readonly manifestFiles = new Map<string, RevisionedFile>();

  constructor(private readonly fileSystem: FileSystem) {}

  /** Newest first. */
  listIdeaIds(): string[] {
    const names = this.fileSystem.listDirectory(getIdeasDirectory(this.fileSystem));
    return names.filter(isUuid).sort().reverse();
  }

  loadIdea(ideaId: string): ParseResult<Idea> {
    const result = this.getRevisionedFile(ideaId).read((text) =>
      parseVersionedJson(text, manifestSchema),
    );
    if (result.status !== 'valid') return result;
    const { idea } = result.value;
    if (idea.id !== ideaId) {
      const cause = new Error(`idea.id (${idea.id}) differs from its directory name (${ideaId})`);
      return { status: 'invalid', cause };
    }
    return { status: 'valid', value: idea };
  }

  saveIdea(idea: Idea): void {
    this.getRevisionedFile(idea.id).write(serializeManifest(idea));
  }

  /** Adds a new idea whose media is in `stagedDirectory`. One rename adds all of it or nothing. */
  addStagedIdea(idea: Idea, stagedDirectory: string): void {
    const { fileSystem } = this;
    new RevisionedFile(fileSystem, stagedDirectory, MANIFEST_BASE_NAME).write(
      serializeManifest(idea),
    );
    fileSystem.createDirectory(getIdeasDirectory(fileSystem));
    fileSystem.move(stagedDirectory, getIdeaDirectory(fileSystem, idea.id));
  }

  /** One rename takes the idea out of the library, so a kill leaves no part of it there. */
  removeIdea(ideaId: string): void {
    const { fileSystem } = this;
    const directory = getIdeaDirectory(fileSystem, ideaId);
    const stagedDirectory = joinUri(getStagingDirectory(fileSystem), `removed-${ideaId}`);
    fileSystem.createDirectory(getStagingDirectory(fileSystem));
    if (fileSystem.exists(directory)) fileSystem.move(directory, stagedDirectory);
    this.manifestFiles.delete(ideaId);
    fileSystem.remove(stagedDirectory);
  }

  findMissingAudioFileIds(idea: Idea): string[] {
    const directory = getIdeaDirectory(this.fileSystem, idea.id);
    const names = new Set(this.fileSystem.listDirectory(directory));
    return idea.audioFiles.filter(({ localPath }) => !names.has(localPath)).map(({ id }) => id);
  }

  private getRevisionedFile(ideaId: string): RevisionedFile {
    const directory = getIdeaDirectory(this.fileSystem, ideaId);
    const file =
      this.manifestFiles.get(ideaId) ??
      new RevisionedFile(this.fileSystem, directory, MANIFEST_BASE_NAME);
    this.manifestFiles.set(ideaId, file);
    return file;
  }
}
