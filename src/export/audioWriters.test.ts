import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { createMixRequest } from '@/test/utilities/exportedAudio';
import { createConstant, createMixFixture } from '@/test/utilities/renderedMix';

import { writeStemsZip } from './audioWriters';
import { DEFAULT_EXPORT_OPTIONS } from './ExportRequest';
import { ZipLimitError } from './zip/writeZip';

/** Exports one stem, which ends a second after `startSec`, into 300 kB of free storage. */
function exportOneStem(startSec: number) {
  const clips = [{ samples: createConstant(0.5, 1), startSec }];
  const fixture = createMixFixture({ lanes: [{ clips }] });
  const { fileSystem } = fixture.services;
  fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES + 300_000);
  const request = {
    ...DEFAULT_EXPORT_OPTIONS,
    ...createMixRequest(fixture),
    workDirectory: fileSystem.cacheDirectory,
    watermark: false,
    captureStill: jest.fn(),
  };
  return writeStemsZip(fixture.services, request, {});
}

describe('writeStemsZip', () => {
  it('asks for the storage of the stems and their zip together', async () => {
    await expect(exportOneStem(0)).rejects.toMatchObject({ requiredBytes: 2 * 264_644 });
  });

  it('rejects stems of more than 4 GB before it asks for storage', async () => {
    await expect(exportOneStem(17_000)).rejects.toThrow(ZipLimitError);
  });
});
