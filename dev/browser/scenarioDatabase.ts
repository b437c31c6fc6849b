import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type { FileSystemChange } from '@/dev/files/MemoryFileSystem';

interface ScenarioSchema extends DBSchema {
  /** The file system as a log: a snapshot, then a record for each later change. */
  changes: { key: number; value: FileSystemChange[] };
  values: { key: string; value: string };
}

export type ScenarioDatabase = IDBPDatabase<ScenarioSchema>;

export function openScenarioDatabase(scenarioName: string): Promise<ScenarioDatabase> {
  return openDB<ScenarioSchema>(`sixteens-${scenarioName}`, 1, {
    upgrade(database) {
      database.createObjectStore('changes', { autoIncrement: true });
      database.createObjectStore('values');
    },
  });
}
