import { screen, within } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { TONE_CLIP } from './exportJobs';
import { advanceTimers, pressButton, renderApp } from './renderApp';
import { storeIdea, type IdeaDescription } from './storedIdeas';

function readStageTexts() {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('still-stage', options))
    .queryAllByText(/./, options)
    .map((element) => element.props.children.replace(/\s/g, ' '));
}

/** Stores an idea, by default one second of a tone, and opens its Export screen. */
export async function openExportScreen(
  description: IdeaDescription = {},
  services = createFakeServices(),
) {
  const idea = storeIdea(services, {
    lanes: [{ name: 'Verse', clips: [TONE_CLIP] }],
    ...description,
  });
  services.viewCapture.readViewTexts.mockImplementation(readStageTexts);
  return renderApp(services, `/export/${idea.id}`);
}

/** Presses the Export button, and runs the timers until the job has ended. */
export async function pressExport(buttonName: string | RegExp = /^Export /) {
  await pressButton(buttonName);
  while (screen.queryByText(/^Making your/)) await advanceTimers(40);
}
