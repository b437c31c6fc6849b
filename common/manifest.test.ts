import * as fc from 'fast-check';

import { createFakeServices } from '@/test/fakes/createFakeServices';
import { storeIdea } from '@/test/utilities/storedIdeas';

import { manifestSchema, parseVersionedJson, serializeManifest } from './manifest';

const idea = storeIdea(createFakeServices(), {
  lanes: [{ clips: [{ samples: new Float32Array(44_100) }] }],
});
const parseManifest = (text) => parseVersionedJson(text, manifestSchema);

it('reads back any name and note unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
      const namedIdea = { ...idea, name: text, note: { ...idea.note, body: text } };

      expect(parseManifest(serializeManifest(namedIdea)).value.idea).toEqual(namedIdea);
    }),
  );
});

it('rejects a manifest that is cut short anywhere', () => {
  const text = serializeManifest(idea);
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(parseManifest(text.slice(0, length)).status).toBe('invalid');
    }),
  );
});

it.each([
  ['a clip under 0.05 s', { clips: [{ ...idea.clips[0], outSec: 0.04 }] }],
  ['a fade over half the clip', { clips: [{ ...idea.clips[0], fadeInSec: 0.6 }] }],
  ['a clip on an unknown lane', { clips: [{ ...idea.clips[0], laneId: 'unknown' }] }],
  [
    'a path outside the directory',
    { audioFiles: [{ ...idea.audioFiles[0], localPath: '../a.wav' }] },
  ],
])('rejects %s', (_title, fields) => {
  const text = JSON.stringify({ formatVersion: 1, idea: { ...idea, ...fields } });

  expect(parseManifest(text).status).toBe('invalid');
});
