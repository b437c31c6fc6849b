import type { Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { MAX_LANE_COUNT } from '@/common/limits';
import { createLocalId } from '@/src/domain/ids';
import { spliceItems } from '@/src/domain/spliceItems';

export const LANE_COLOURS = [
  '#00C7BE',
  '#FF2D55',
  '#FF9500',
  '#BF5AF2',
  '#34C759',
  '#64D2FF',
  '#5856D6',
  '#AC8E68',
] as const;
export const BEAT_COLOUR = '#0A84FF';

function getLeastUsedColour(lanes: readonly Lane[]): string {
  const countUses = (colour: string): number =>
    lanes.filter((lane) => lane.colour === colour).length;
  return LANE_COLOURS.reduce((best, next) => (countUses(next) < countUses(best) ? next : best));
}

function getNextLaneName(lanes: readonly Lane[]): string {
  const names = new Set(lanes.map((lane) => lane.name));
  let number = lanes.filter((lane) => lane.kind === 'vocal').length + 1;
  while (names.has(`Lane ${number}`)) number++;
  return `Lane ${number}`;
}

/** Creates a neutral lane with the idea's next colour and name. `insertLane` adds it. */
export function createLane(idea: Pick<Idea, 'id' | 'lanes'>, fields: Partial<Lane> = {}): Lane {
  return {
    id: createLocalId(),
    ideaId: idea.id,
    index: idea.lanes.at(-1)?.kind === 'beat' ? idea.lanes.length - 1 : idea.lanes.length,
    kind: 'vocal',
    colour: getLeastUsedColour(idea.lanes),
    name: getNextLaneName(idea.lanes),
    gainDb: 0,
    pan: 0,
    muted: false,
    solo: false,
    preset: 'none',
    ...fields,
  };
}

export function findBeatLane(idea: Pick<Idea, 'lanes'>): Lane | undefined {
  return idea.lanes.find((lane) => lane.kind === 'beat');
}

export function canAddLane(idea: Idea): boolean {
  return idea.lanes.length < MAX_LANE_COUNT;
}

/** Replaces the lanes, and sets each lane's `index` from its position. */
export function setLanes(idea: Idea, lanes: readonly Lane[]): Idea {
  return {
    ...idea,
    lanes: lanes.map((lane, index) => (lane.index === index ? lane : { ...lane, index })),
  };
}

/** Inserts `lane` at `lane.index`. */
export function insertLane(idea: Idea, lane: Lane): Idea {
  if (!canAddLane(idea)) {
    throw new RangeError(`idea ${idea.id} already has ${MAX_LANE_COUNT} lanes`);
  }
  return setLanes(idea, spliceItems(idea.lanes, lane.index, lane.index, [lane]));
}

/** Whether the lane is in the mix, given every lane's mute and solo. */
export function isLaneAudible(idea: Pick<Idea, 'lanes'>, lane: Lane): boolean {
  return !lane.muted && (lane.solo || !idea.lanes.some((other) => other.solo));
}
