import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { recordTake } from '@/test/utilities/recordTake';
import { createConstant } from '@/test/utilities/renderedMix';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';

import { removeClip } from './editClips';
import { undoEdit } from './editIdea';
import { closeIdea } from './openIdea';

describe('closing an idea', () => {
  it('removes only the imported file that no clip plays', async () => {
    const clips = [{ samples: createConstant(0.1, 0.2) }];
    const { runtime, services, idea } = await launchWithOpenIdea({ lanes: [{ clips }, { clips }] });
    removeClip(runtime, idea.clips[0].id);

    await closeIdea(runtime, idea.id);

    const audioUris = services.fileSystem.listFileUris().filter((uri) => uri.endsWith('.wav'));
    expect(audioUris).toEqual([expect.stringContaining(idea.audioFiles[1].localPath)]);
    expect(readStoredIdeas(services)[0].audioFiles).toEqual([idea.audioFiles[1]]);
  });

  it('keeps a take that no clip plays', async () => {
    const app = await launchWithOpenIdea();
    await recordTake(app, 0.5);
    undoEdit(app.runtime);

    await closeIdea(app.runtime, app.idea.id);

    expect(readStoredIdeas(app.services)[0].audioFiles).toHaveLength(1);
  });
});
