import { createFakeServices } from '@/test/fakes/createFakeServices';
import { storeIdea } from '@/test/utilities/storedIdeas';

import { readBytes } from './files';
import { getAudioUri, getIdeaDirectory } from './libraryLayout';

it.each([
  [4410, 13_230, 13_274],
  [4411, 13_233, 13_278],
])(
  'pads the data chunk of %i mono frames to an even size',
  (frameCount, expectedDataBytes, expectedFileBytes) => {
    const services = createFakeServices();
    const samples = new Float32Array(frameCount);

    const { id, audioFiles } = storeIdea(services, { lanes: [{ clips: [{ samples }] }] });

    const uri = getAudioUri(getIdeaDirectory(services.fileSystem, id), audioFiles[0]);
    const bytes = Buffer.from(readBytes(services.fileSystem, uri));
    expect(bytes).toHaveLength(expectedFileBytes);
    expect(bytes.readUInt32LE(4)).toBe(expectedFileBytes - 8);
    expect(bytes.readUInt32LE(40)).toBe(expectedDataBytes);
  },
);
