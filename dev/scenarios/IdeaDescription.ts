import type { Clip, Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import type { Section } from '@/common/lyricsSchemas';
import type { Groove } from '@/dev/music/beat';
import type { Song } from '@/dev/music/synthesis';
import type { Phrase } from '@/dev/music/voice';

// Positions count bars from 0.

export type VocalDescription = {
  lane: Partial<Lane>;
  phrase: Phrase;
  /** One clip starts at each. All play the last take, which was recorded at the first. */
  startBars: number[];
  clip?: Partial<Clip>;
  takeCount?: number;
};

export type SectionDescription = Pick<Section, 'kind' | 'label'> & {
  lines: [text: string, stampBar: number | null][];
};

export type IdeaDescription = Song & {
  /** Position in the feed, from 0. It determines the idea's id. */
  feedIndex: number;
  name: string;
  ageHours: number;
  beat?: { groove: Groove; loopCount: number };
  vocals: VocalDescription[];
  details?: Partial<Pick<Idea, 'tags' | 'folderId' | 'placeName' | 'weather'>>;
  loopBars?: [startBar: number, endBar: number];
  lyrics?: SectionDescription[];
  note?: string;
};

/** Ids are fixed, so that addresses and generated covers are the same at every launch. */
export function getSeededIdeaId(feedIndex: number): string {
  const timestampDigits = 9999 - feedIndex;
  const randomDigits = String(feedIndex).repeat(2).padStart(12, '0');
  return `01970000-${timestampDigits}-7000-8000-${randomDigits}`;
}
