import { randomUUID } from 'node:crypto';

import { remoteIdeaSchema } from '../../../common/api/ideas';

/** Returns a valid request body with one audio file for each of `remoteKeys`. */
export function createDocument({
  id = randomUUID(),
  remoteKeys = [],
  coverKey = null,
  ...fields
} = {}) {
  const lane = {
    id: 'lane',
    ideaId: id,
    index: 0,
    kind: 'vocal',
    colour: '#FF2D55',
    name: 'Verse',
  };
  const audioFiles = remoteKeys.map((remoteKey, index) => ({
    id: `file${index}`,
    localPath: `file${index}.wav`,
    durationSec: 1,
    sampleRate: 44_100,
    channels: 1,
    peaks: [0.5],
    source: 'recording',
    remoteKey,
  }));
  const idea = {
    id,
    name: 'Night Drive',
    createdAt: '2027-01-08T12:00:00.000Z',
    updatedAt: '2027-01-08T12:00:00.000Z',
    bpm: 92,
    timeSignature: '4/4',
    tags: [],
    lyricsLanguage: 'en',
    syncState: 'local',
    masterGainDb: 0,
    lanes: [{ ...lane, gainDb: 0, pan: 0, muted: false, solo: false, preset: 'none' }],
    clips: [],
    takes: [],
    audioFiles,
    sections: [],
    lyricLines: [],
    note: { ideaId: id, body: '' },
    ...fields,
  };
  return remoteIdeaSchema.parse({ formatVersion: 1, idea, coverKey });
}

export function putIdea(user, document, collectionPath = '/backup/ideas') {
  return user.api.put(`${collectionPath}/${document.idea.id}`).send(document);
}
