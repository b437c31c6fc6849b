import type { Idea } from '@/common/ideaSchema';
import { FORMAT_VERSION } from '@/common/manifest';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { writeZip } from '@/src/export/zip/writeZip';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';

import { ARCHIVE_MANIFEST_NAME, createManifestEntry } from './manifests';
import { countAudioBytes, listIntactFileNames } from './mediaFiles';
import { createPackIdea } from './packIdea';
import { validateIdea } from './validateIdea';

type PackRequest = {
  idea: Idea;
  /** Holds the idea's media. */
  directory: string;
  outputUri: string;
  /** Whether the note and the unused takes go in. */
  includesExtras: boolean;
};

export function estimatePackBytes(idea: Idea, includesExtras: boolean): number {
  return countAudioBytes(createPackIdea(idea, includesExtras));
}

/** A clip whose audio file is missing is silent, so the mix stays the same without it. */
function omitMissingMedia(idea: Idea, fileNames: string[]): Idea {
  const audioFiles = idea.audioFiles.filter(({ localPath }) => fileNames.includes(localPath));
  const audioFileIds = new Set(audioFiles.map(({ id }) => id));
  return {
    ...idea,
    coverUri: fileNames.find((name) => name === idea.coverUri) ?? null,
    audioFiles,
    clips: idea.clips.filter((clip) => audioFileIds.has(clip.audioFileId)),
    takes: idea.takes.filter((take) => audioFileIds.has(take.audioFileId)),
  };
}

/** Rejects as `writeZip` does, or with `InvalidArchiveError` for an idea that is over a limit. */
export async function writePack(
  fileSystem: FileSystem,
  { idea: sourceIdea, directory, outputUri, includesExtras }: PackRequest,
  control?: TaskControl,
): Promise<void> {
  const packIdea = createPackIdea(sourceIdea, includesExtras);
  const fileNames = listIntactFileNames(fileSystem, directory, packIdea);
  const idea = omitMissingMedia(packIdea, fileNames);
  validateIdea(idea);
  const manifest = { formatVersion: FORMAT_VERSION, kind: 'pack', idea } as const;
  const entries = [
    createManifestEntry(ARCHIVE_MANIFEST_NAME, manifest),
    ...fileNames.map((name) => ({ name, uri: joinUri(directory, name) })),
  ];
  await writeZip(fileSystem, outputUri, entries, control);
}
