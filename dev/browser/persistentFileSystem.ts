import { applyChange, createSnapshot } from '@/dev/files/fileSystemChanges';
import { MemoryFileSystem, type FileSystemChange } from '@/dev/files/MemoryFileSystem';

import type { ScenarioDatabase } from './scenarioDatabase';

async function replaceLog(database: ScenarioDatabase, snapshot: FileSystemChange[]): Promise<void> {
  const { store, done } = database.transaction('changes', 'readwrite');
  await Promise.all([store.clear(), store.add(snapshot), done]);
}

async function appendToLog(database: ScenarioDatabase, change: FileSystemChange): Promise<void> {
  // IndexedDB stores the whole buffer behind a view.
  const record = change.kind === 'write' ? { ...change, bytes: change.bytes.slice() } : change;
  const transaction = database.transaction('changes', 'readwrite');
  const request = transaction.store.add([record]);
  // An explicit commit completes even if the page unloads first.
  transaction.commit();
  await Promise.all([request, transaction.done]);
}

/**
 * Returns a synchronous file system that survives a reload. Changes reach IndexedDB in order, so a
 * reload has the effect of a kill. `seedFiles` runs if the database holds no file system yet.
 */
export async function loadPersistentFileSystem(
  database: ScenarioDatabase,
  seedFiles: (fileSystem: MemoryFileSystem) => void,
): Promise<MemoryFileSystem> {
  const fileSystem = new MemoryFileSystem();
  const records = await database.getAll('changes');
  if (records.length === 0) seedFiles(fileSystem);
  for (const change of records.flat()) applyChange(fileSystem, change);

  const isSnapshotCurrent = records.length === 1;
  if (!isSnapshotCurrent) await replaceLog(database, createSnapshot(fileSystem));
  fileSystem.onChange = (change) => void appendToLog(database, change);
  return fileSystem;
}
