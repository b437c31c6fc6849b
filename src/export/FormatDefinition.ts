import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

import type { Idea } from '@/common/ideaSchema';
import type { TaskControl } from '@/src/domain/tasks/blockTask';
import type { VideoShape } from '@/src/export/video/videoLayouts';
import type { Services } from '@/src/services/Services';
import type { FileType } from '@/src/services/ShareSheet';

import type { ExportOptions, ExportRequest } from './ExportRequest';

export type FormatDefinition = {
  group: 'audio' | 'video' | 'idea';
  title: string;
  /** Completes "Export …" and "Making your …". */
  noun: string;
  icon?: { ios: SFSymbol; android: AndroidSymbol };
  videoShape?: VideoShape;
  /** Follows the idea's name and tempo, and ends with the extension. */
  fileSuffix: string;
  fileType: FileType;
  /** Whether the file holds the mix, which follows solo and can be mastered. */
  hasMix?: boolean;
  hasContent: (idea: Idea) => boolean;
  /** Shown in place of the summary for an idea without that content. */
  emptyHint: string;
  getSummary: (idea: Idea, options: ExportOptions) => string;
  writeFile: (services: Services, request: ExportRequest, control: TaskControl) => Promise<void>;
};
