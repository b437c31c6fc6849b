import { updateIdea } from '@/src/actions/library/updateIdea';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';

import { commitGesture, editIdea, getOpenIdea, previewEdit, redoEdit, undoEdit } from './editIdea';

const setBpm = (bpm) => (idea) => ({ ...idea, bpm });

it('saves the result of undo', async () => {
  const { runtime, services } = await launchWithOpenIdea({ bpm: 90 });
  editIdea(runtime, setBpm(100));

  undoEdit(runtime);

  expect(readStoredIdeas(services)[0].bpm).toBe(90);
});

it('makes a gesture one undo step', async () => {
  const { runtime } = await launchWithOpenIdea({ bpm: 90 });
  [91, 92, 93].forEach((bpm) => previewEdit(runtime, setBpm(bpm)));
  commitGesture(runtime);

  undoEdit(runtime);

  expect(getOpenIdea(runtime).bpm).toBe(90);
});

it('makes consecutive edits with one merge key one undo step', async () => {
  const { runtime } = await launchWithOpenIdea({ bpm: 90 });
  editIdea(runtime, setBpm(100));
  [101, 102].forEach((bpm) => editIdea(runtime, setBpm(bpm), 'bpm'));

  undoEdit(runtime);

  expect(getOpenIdea(runtime).bpm).toBe(100);
});

it('clears the redo stack on a new edit', async () => {
  const { runtime } = await launchWithOpenIdea();
  editIdea(runtime, setBpm(100));
  undoEdit(runtime);
  editIdea(runtime, setBpm(80));

  redoEdit(runtime);

  expect(getOpenIdea(runtime).bpm).toBe(80);
});

it('keeps a rename through the undo of an earlier edit', async () => {
  const { runtime, idea } = await launchWithOpenIdea();
  editIdea(runtime, setBpm(100));
  updateIdea(runtime, idea.id, (current) => ({ ...current, name: 'Slow Burn' }));

  undoEdit(runtime);

  expect(getOpenIdea(runtime).name).toBe('Slow Burn');
});
