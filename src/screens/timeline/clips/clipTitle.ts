import type { Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { findAlternativeTakes } from '@/src/domain/arrangement/takes';
import { getAudioFile } from '@/src/domain/idea';

/** "Take 2 of 3" for a recording, and the file's name for an import. */
export function getClipTitle(idea: Idea, clip: Clip): string {
  const takes = findAlternativeTakes(idea, clip);
  if (takes.length === 0) return getAudioFile(idea, clip.audioFileId).originalName ?? 'Audio';
  const takeNumber = takes.findIndex((take) => take.audioFileId === clip.audioFileId) + 1;
  return takes.length === 1 ? 'Take 1' : `Take ${takeNumber} of ${takes.length}`;
}
