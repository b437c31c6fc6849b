import { SAMPLE_RATE } from '@/common/limits';
import { FREE_IDEA_LIMIT, PRO_TRIAL_DAYS } from '@/src/domain/entitlement';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { writeFolderFile } from '@/src/storage/folderFile';
import { BYTES_PER_SAMPLE } from '@/src/storage/wavFormat';

import { seedDamagedLibrary } from './damagedLibrary';
import { DEMO_FOLDERS, DEMO_IDEAS } from './demoIdeas';
import { seedLargeIdea } from './largeIdea';
import { seedLargeLibrary } from './largeLibrary';
import { seedLongNames } from './longNames';
import { ONE_BAR_IDEA } from './oneBarIdea';
import { seedIdea } from './seedIdea';

type Scenario = {
  /** Runs at the scenario's first launch. */
  seedLibrary?: (services: AudioStorageServices) => void;
  /** Free space at each launch. */
  availableBytes?: number;
  /** At the scenario's first launch. Without it, the Pro trial starts then. */
  installAgeDays?: number;
  hasBubble?: boolean;
  isMicrophoneDenied?: boolean;
  isOffline?: boolean;
};

/** Includes the pre-roll of up to one bar that a take stores. */
const STORAGE_FULL_RECORDING_SEC = 6;

function seedDemoLibrary(services: AudioStorageServices): void {
  writeFolderFile(services.fileSystem, DEMO_FOLDERS);
  for (const description of Object.values(DEMO_IDEAS)) seedIdea(services, description);
}

function seedOneIdea(services: AudioStorageServices): void {
  seedIdea(services, DEMO_IDEAS.nightDrive);
}

function seedFreeIdeas(services: AudioStorageServices): void {
  const descriptions = [ONE_BAR_IDEA, ...Object.values(DEMO_IDEAS)].slice(0, FREE_IDEA_LIMIT);
  for (const description of descriptions) seedIdea(services, description);
}

const scenariosByName = {
  demo: { seedLibrary: seedDemoLibrary },
  'new-install': {},
  bubble: { seedLibrary: seedOneIdea, hasBubble: true },
  'trial-expired': { seedLibrary: seedFreeIdeas, installAgeDays: PRO_TRIAL_DAYS + 1 },
  'microphone-denied': { seedLibrary: seedOneIdea, isMicrophoneDenied: true },
  offline: { seedLibrary: seedOneIdea, isOffline: true },
  'storage-full': {
    seedLibrary: seedOneIdea,
    availableBytes:
      STORAGE_RESERVE_BYTES + STORAGE_FULL_RECORDING_SEC * SAMPLE_RATE * BYTES_PER_SAMPLE,
  },
  'large-library': { seedLibrary: seedLargeLibrary },
  'large-idea': { seedLibrary: seedLargeIdea },
  'long-names': { seedLibrary: seedLongNames },
  'damaged-library': { seedLibrary: seedDamagedLibrary },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof scenariosByName;
export const SCENARIOS: Record<ScenarioName, Scenario> = scenariosByName;

export function parseScenarioName(name: string): ScenarioName {
  if (Object.hasOwn(SCENARIOS, name)) return name as ScenarioName;
  throw new Error(`scenario (${name}) must be one of: ${Object.keys(SCENARIOS).join(', ')}`);
}
