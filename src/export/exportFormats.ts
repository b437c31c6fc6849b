import type { ExportJob } from '@/common/exportJobSchema';
import type { Idea } from '@/common/ideaSchema';
import { PACK_EXTENSION, PACK_FILE_TYPE } from '@/src/archive/packFileType';
import { estimatePackBytes, writePack } from '@/src/archive/writePack';
import { getMixEndFrame } from '@/src/audio/render/mixEnd';
import { formatByteCount, formatCount } from '@/src/domain/text/quantities';
import { formatLyricsLrc, formatLyricsText } from '@/src/lyrics/formatLyrics';
import { getStampedLines, hasLyrics } from '@/src/lyrics/lines';
import { writeText } from '@/src/storage/files';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { exportMix } from './audio/exportMix';
import { createStemsIdea, estimateStemsBytes } from './audio/exportStems';
import { getWavByteCount } from './audio/outputFiles';
import { writeAacMix, writeStemsZip } from './audioWriters';
import { getEncodedByteCount } from './encodeMedia';
import type { FormatDefinition } from './FormatDefinition';
import type { VideoShape } from './video/videoLayouts';
import { writeVideo } from './video/writeVideo';
import { ZIP_FILE_TYPE } from './zip/writeZip';

const MIX_FIELDS = {
  hasMix: true,
  hasContent: (idea: Idea): boolean => getMixEndFrame(idea) > 0,
  emptyHint: 'No sound',
};

function getStemsSummary(idea: Idea): string {
  const fileCount = createStemsIdea(idea).lanes.length;
  return `${formatCount(fileCount, 'WAV file')} · ${formatByteCount(estimateStemsBytes(idea))}`;
}

function createVideoFormat(
  videoShape: VideoShape,
  title: string,
  summary: string,
): FormatDefinition {
  return {
    ...MIX_FIELDS,
    group: 'video',
    title,
    noun: 'video',
    videoShape,
    fileSuffix: videoShape === 'square' ? ' square.mp4' : '.mp4',
    fileType: { mimeType: 'video/mp4', uti: 'public.mpeg-4' },
    getSummary: () => summary,
    writeFile: (services, request, control) => writeVideo(services, request, videoShape, control),
  };
}

function createTextWriter(formatText: (idea: Idea) => string): FormatDefinition['writeFile'] {
  return ({ fileSystem }, { idea, outputUri }) =>
    writeAllOrNone(fileSystem, [outputUri], 0, async () =>
      writeText(fileSystem, outputUri, formatText(idea)),
    );
}

export type ExportKind = ExportJob['kind'];

/** In the order of the Export screen. */
export const EXPORT_FORMATS: Record<ExportKind, FormatDefinition> = {
  aac: {
    ...MIX_FIELDS,
    group: 'audio',
    title: 'AAC mix',
    noun: 'AAC mix',
    icon: { ios: 'music.note', android: 'music_note' },
    fileSuffix: '.m4a',
    fileType: { mimeType: 'audio/mp4', uti: 'com.apple.m4a-audio' },
    getSummary: (idea) =>
      `Small, plays anywhere · ${formatByteCount(getEncodedByteCount(getMixEndFrame(idea)))}`,
    writeFile: writeAacMix,
  },
  wav: {
    ...MIX_FIELDS,
    group: 'audio',
    title: 'WAV mix',
    noun: 'WAV mix',
    icon: { ios: 'waveform', android: 'graphic_eq' },
    fileSuffix: '.wav',
    fileType: { mimeType: 'audio/wav', uti: 'com.microsoft.waveform-audio' },
    getSummary: (idea) =>
      `Lossless, 24-bit · ${formatByteCount(getWavByteCount(getMixEndFrame(idea)))}`,
    writeFile: exportMix,
  },
  stems: {
    group: 'audio',
    title: 'Stems',
    noun: 'stems',
    icon: { ios: 'square.3.layers.3d', android: 'layers' },
    fileSuffix: ' stems.zip',
    fileType: ZIP_FILE_TYPE,
    hasContent: (idea) => getMixEndFrame(createStemsIdea(idea)) > 0,
    emptyHint: 'No sound',
    getSummary: getStemsSummary,
    writeFile: writeStemsZip,
  },
  videoPortrait: createVideoFormat('portrait', '9:16', 'Reel, story'),
  videoSquare: createVideoFormat('square', '1:1', 'Post'),
  pack: {
    group: 'idea',
    title: 'Idea pack',
    noun: 'idea pack',
    icon: { ios: 'shippingbox', android: 'package_2' },
    fileSuffix: `.${PACK_EXTENSION}`,
    fileType: PACK_FILE_TYPE,
    hasContent: (idea) => idea.clips.length > 0 || hasLyrics(idea),
    emptyHint: 'Nothing in it yet',
    getSummary: (idea, { includesExtras }) =>
      `Lanes, clips and lyrics · ${formatByteCount(estimatePackBytes(idea, includesExtras))}`,
    writeFile: ({ fileSystem }, request, control) => writePack(fileSystem, request, control),
  },
  lyricsText: {
    group: 'idea',
    title: 'Lyrics',
    noun: 'lyrics',
    icon: { ios: 'doc.text', android: 'description' },
    fileSuffix: '.txt',
    fileType: { mimeType: 'text/plain', uti: 'public.plain-text' },
    hasContent: hasLyrics,
    emptyHint: 'No lyrics yet',
    getSummary: () => 'Text file',
    writeFile: createTextWriter(formatLyricsText),
  },
  lyricsLrc: {
    group: 'idea',
    title: 'Timed lyrics',
    noun: 'timed lyrics',
    icon: { ios: 'captions.bubble', android: 'lyrics' },
    fileSuffix: '.lrc',
    // With text/plain, Android's file manager would append ".txt" to the name.
    fileType: { mimeType: 'application/octet-stream', uti: 'public.data' },
    hasContent: (idea) => getStampedLines(idea).length > 0,
    emptyHint: 'Stamp lyrics first',
    getSummary: () => 'LRC file for music players',
    writeFile: createTextWriter(formatLyricsLrc),
  },
};

export const EXPORT_KINDS = Object.keys(EXPORT_FORMATS) as ExportKind[];
