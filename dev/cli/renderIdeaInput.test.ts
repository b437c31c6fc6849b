import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { withNodeServices } from '@/dev/node/nodeServices';
import { encodeWav } from '@/test/utilities/encodedAudio';

import { loadIdeaInput } from './renderIdeaInput';

/** `audio.wav` is one second long. */
function loadText(text: string) {
  return withNodeServices((services) => {
    const { cacheDirectory, documentDirectory } = services.fileSystem;
    const getPath = (name: string) => path.join(fileURLToPath(cacheDirectory), name);
    fs.writeFileSync(getPath('audio.wav'), encodeWav([new Float32Array(44_100)]));
    fs.writeFileSync(getPath('idea.json'), text);
    return loadIdeaInput(services, getPath('idea.json'), documentDirectory);
  });
}

async function loadClip(fields: object) {
  const lanes = [{}, { clips: [{ filePath: 'audio.wav', ...fields }] }];
  return (await loadText(JSON.stringify({ lanes }))).clips[0];
}

it('skips a byte order mark', async () => {
  expect((await loadText('\uFEFF{"bpm": 100, "lanes": [{}]}')).bpm).toBe(100);
});

it.each(['{}', '{"lanes": []}'])('reads %s as an idea without clips', async (text) => {
  expect((await loadText(text)).clips).toEqual([]);
});

it('treats null fields as omitted', async () => {
  expect(await loadClip({ outSec: null, muted: null })).toMatchObject({ outSec: 1, muted: false });
});

it('clamps outSec to the file, and a fade to half the clip', async () => {
  expect(await loadClip({ outSec: 9, fadeInSec: 4 })).toMatchObject({ outSec: 1, fadeInSec: 0.5 });
});

it('names the clip whose inSec is past the end of its file', async () => {
  await expect(loadClip({ inSec: 2 })).rejects.toThrow(
    'lanes[1].clips[0] (audio.wav, durationSec 1)',
  );
});

it('names a file that is not JSON', async () => {
  await expect(loadText('{')).rejects.toThrow('idea.json is not JSON');
});
