import * as fc from 'fast-check';

import type { AudioFile } from '@/common/arrangementSchemas';
import { ideaSchema, type Idea } from '@/common/ideaSchema';
import { createEmptyIdea } from '@/src/domain/idea';
import { describeAudioFile } from '@/src/storage/AudioFileWriter';

import { addAudioToLane, addBeat } from './beat';
import { getClipEndSec } from './clips';
import { repeatShortBeat } from './repeatBeat';

/** At 120 BPM, a bar is 2 s. */
function createIdea(bpm = 120) {
  return createEmptyIdea({ name: 'Idea', bpm, lyricsLanguage: 'en', createdAt: new Date() });
}

function createAudioFile(fields: Partial<AudioFile> = {}): AudioFile {
  const audioFile = describeAudioFile(
    { id: 'a', channels: 1, source: 'import' },
    1,
    Uint8Array.of(1),
  );
  return { ...audioFile, durationSec: 4, bpm: 120, firstBeatSec: 0, ...fields };
}

/** Each clip's startSec, inSec, outSec and loopCount. */
function listClips({ clips }: Idea) {
  return clips.map(({ startSec, inSec, outSec, loopCount }) =>
    [startSec, inSec, outSec, loopCount].map((value) => Number(value.toFixed(4))),
  );
}

describe('addBeat', () => {
  it('adds a lane at the bottom, at -6 dB', () => {
    const idea = addBeat(createIdea(), createAudioFile());

    expect(idea.lanes[1]).toMatchObject({ id: idea.clips[0].laneId, kind: 'beat', gainDb: -6 });
  });

  it('reuses the lane of a beat that was deleted', () => {
    const idea = { ...addBeat(createIdea(), createAudioFile()), clips: [] };

    expect(addBeat(idea, createAudioFile({ id: 'b' })).clips[0].laneId).toBe(idea.lanes[1].id);
  });

  it('trims the silence before the first bar and after the last', () => {
    const audioFile = createAudioFile({ durationSec: 9, firstBeatSec: 0.7 });

    const idea = addBeat(createIdea(), audioFile, { startSec: 0.7, endSec: 4.4 });

    expect(listClips(idea)).toEqual([[0, 0.7, 4.7, 1]]);
  });

  it('keeps a pickup, and puts the downbeat on the second bar line', () => {
    const idea = addBeat(createIdea(), createAudioFile({ durationSec: 4.5, firstBeatSec: 0.5 }));

    expect(listClips(idea)).toEqual([[1.5, 0, 4.5, 1]]);
  });

  it("uses the bar lines of the idea's tempo if that was halved", () => {
    const idea = addBeat(createIdea(60), createAudioFile({ durationSec: 4.5, firstBeatSec: 0.5 }));

    expect(listClips(idea)).toEqual([[3.5, 0, 4.5, 1]]);
  });

  it('keeps the whole of an exact loop whose first hit is slightly late', () => {
    const audioFile = createAudioFile({ firstBeatSec: 0.01 });

    const idea = addBeat(createIdea(), audioFile, { startSec: 0.01, endSec: 4 });

    expect(listClips(idea)).toEqual([[0, 0, 4, 1]]);
  });

  it('keeps the whole of audio without a steady beat', () => {
    const audioFile = createAudioFile({ bpm: null, firstBeatSec: null });

    const idea = addBeat(createIdea(), audioFile, { startSec: 1, endSec: 3 });

    expect(listClips(idea)).toEqual([[0, 0, 4, 1]]);
  });
});

describe('addAudioToLane', () => {
  it('puts the downbeat on the beat nearest to positionSec', () => {
    const idea = createIdea();
    const audioFile = createAudioFile({ firstBeatSec: 0.25 });

    const result = addAudioToLane(idea, { audioFile }, idea.lanes[0].id, 3.1);

    expect(listClips(result)).toEqual([[2.75, 0, 4, 1]]);
  });
});

describe('repeatShortBeat', () => {
  function repeatBeat(fields: Partial<AudioFile>, endSec: number, ideaBpm = 120) {
    return repeatShortBeat(addBeat(createIdea(ideaBpm), createAudioFile(fields)), endSec);
  }

  it('sets the loop count that covers the take', () => {
    expect(listClips(repeatBeat({}, 9))).toEqual([[0, 0, 4, 3]]);
  });

  it('continues in a second clip after 16 repetitions', () => {
    expect(listClips(repeatBeat({}, 70))).toEqual([
      [0, 0, 4, 16],
      [64, 0, 4, 2],
    ]);
  });

  it('does not repeat a beat of 30 s', () => {
    expect(listClips(repeatBeat({ durationSec: 30 }, 70))).toEqual([[0, 0, 30, 1]]);
  });

  it('repeats the whole of audio without a steady beat', () => {
    const fields = { durationSec: 4.3, bpm: null, firstBeatSec: null };

    expect(listClips(repeatBeat(fields, 9))).toEqual([[0, 0, 4.3, 3]]);
  });

  it.each([120, 60, 240, 97])("repeats the audio's whole bars in an idea at %d BPM", (ideaBpm) => {
    expect(listClips(repeatBeat({ durationSec: 4.6 }, 9, ideaBpm))).toEqual([[0, 0, 4, 3]]);
  });

  it('prefers a typed tempo that makes the file whole bars to the detected one', () => {
    expect(listClips(repeatBeat({ bpm: 160 }, 9))).toEqual([[0, 0, 4, 3]]);
  });

  it('plays the opening once', () => {
    const idea = repeatBeat({ durationSec: 4.5, firstBeatSec: 0.5 }, 9);

    expect(listClips(idea)).toEqual([
      [1.5, 0, 0.5, 1],
      [2, 0.5, 4.5, 2],
    ]);
  });

  it('completes a last bar that ends early with a rest', () => {
    expect(listClips(repeatBeat({ durationSec: 3.8 }, 7))).toEqual([
      [0, 0, 3.8, 1],
      [4, 0, 3.8, 1],
    ]);
  });

  it('gives a valid idea whose clips do not overlap, for any beat', () => {
    const bpm = fc.integer({ min: 70, max: 180 });
    const createSeconds = (min: number, max: number) =>
      fc.integer({ min, max }).map((ms) => ms / 1000);

    fc.assert(
      fc.property(
        bpm,
        bpm,
        createSeconds(0, 3000),
        createSeconds(500, 26_000),
        (audioBpm, ideaBpm, firstBeatSec, bodySec) => {
          const fields = { bpm: audioBpm, firstBeatSec, durationSec: firstBeatSec + bodySec };

          const { clips } = ideaSchema.parse(repeatBeat(fields, 200, ideaBpm));

          clips.slice(1).forEach((clip, index) => {
            expect(clip.startSec).toBeGreaterThan(getClipEndSec(clips[index]) - 1e-6);
          });
        },
      ),
    );
  });
});
