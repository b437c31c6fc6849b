import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { type FileKey, type MediaStore, MissingFileError } from './MediaStore';

function rethrowFileError(error: NodeJS.ErrnoException): never {
  throw error.code === 'ENOENT' ? new MissingFileError(error.message) : error;
}

/** Skips the entries that the server did not create, such as `lost+found`. */
async function listUuidEntries(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  return names.filter((name) => z.regexes.uuid4.test(name));
}

/** Stores each file as `mediaDirectory/userId/id`. Replicas share the directory. */
export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  const getDirectory = (userId: string): string => path.join(mediaDirectory, userId);
  const getPath = ({ userId, id }: FileKey): string => path.join(mediaDirectory, userId, id);

  return {
    async createFile(file) {
      await mkdir(getDirectory(file.userId), { recursive: true });
      await writeFile(getPath(file), '', { flag: 'wx' });
    },
    async getSize(file) {
      return (await stat(getPath(file)).catch(rethrowFileError)).size;
    },
    async writeFile(file, start, chunks) {
      const handle = await open(getPath(file), 'r+').catch(rethrowFileError);
      try {
        let position = start;
        for await (const chunk of chunks) {
          const { bytesWritten } = await handle.write(chunk, 0, chunk.length, position);
          if (bytesWritten < chunk.length) {
            throw new Error(`wrote only ${bytesWritten} of ${chunk.length} bytes to ${file.id}`);
          }
          position += bytesWritten;
        }
        await handle.sync();
      } finally {
        await handle.close();
      }
    },
    async openFile(file, range) {
      const handle = await open(getPath(file)).catch(rethrowFileError);
      return handle.createReadStream(range);
    },
    async deleteFiles(userId, ids) {
      for (const id of ids) await rm(getPath({ userId, id }), { force: true });
    },
    deleteUserDirectory: (userId) => rm(getDirectory(userId), { recursive: true, force: true }),
    listUserIds: () => listUuidEntries(mediaDirectory),
    listFileIds: (userId) => listUuidEntries(getDirectory(userId)),
  };
}
