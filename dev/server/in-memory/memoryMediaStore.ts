import { Readable } from 'node:stream';

import { type FileKey, type MediaStore, MissingFileError } from '../../../server/media/MediaStore';
import { Table } from './Table';

/** `buffer` grows by doubling, and its first `size` bytes are the file. */
type MemoryFile = { buffer: Buffer; size: number };

function writeChunk(file: MemoryFile, position: number, chunk: Uint8Array): void {
  file.size = Math.max(file.size, position + chunk.length);
  if (file.size > file.buffer.length) file.buffer = Buffer.concat([file.buffer], 2 * file.size);
  file.buffer.set(chunk, position);
}

export function createMemoryMediaStore(): MediaStore {
  const files = new Table<FileKey & { file: MemoryFile }>(['userId', 'id']);

  function getFile({ userId, id }: FileKey): MemoryFile {
    const row = files.findRow({ userId, id });
    if (!row) throw new MissingFileError(`user ${userId} has no file ${id}`);
    return row.file;
  }

  return {
    async createFile({ userId, id }) {
      files.saveRow({ userId, id, file: { buffer: Buffer.alloc(0), size: 0 } });
    },
    getSize: async (key) => getFile(key).size,
    async writeFile(key, start, chunks) {
      const file = getFile(key);
      let position = start;
      for await (const chunk of chunks) {
        writeChunk(file, position, chunk);
        position += chunk.length;
      }
    },
    openFile: async (key, { start, end }) =>
      Readable.from([getFile(key).buffer.subarray(start, end + 1)]),
    async deleteFiles(userId, ids) {
      for (const id of ids) files.deleteRows({ userId, id });
    },
    deleteUserDirectory: async (userId) => files.deleteRows({ userId }),
    listUserIds: async () => [...new Set(files.listRows().map(({ userId }) => userId))],
    listFileIds: async (userId) => files.listRows({ userId }).map(({ id }) => id),
  };
}
