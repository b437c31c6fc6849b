import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTimers, pressButton, renderApp } from './renderApp';
import { storeIdea, type IdeaDescription } from './storedIdeas';

/** Stores the ideas, which the feed then lists in this order, and starts the app. */
export async function renderFeed(descriptions: IdeaDescription[], services = createFakeServices()) {
  const ideas = descriptions.map((description, index) =>
    storeIdea(services, { createdAt: new Date(2024, 0, 30 - index).toISOString(), ...description }),
  );
  await renderApp(services);
  return { services, ideas };
}

/** The names of the ideas in the feed. Sorted, because the list recycles cells out of order. */
export function listFeedNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /, \d+ BPM, / })
    .map((item) => item.props.accessibilityLabel.split(', ')[0])
    .sort();
}

export async function enterText(fieldLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
  await advanceTimers();
}

export async function selectMenuItem(ownerName: string, itemTitle: string) {
  await pressButton(`Options for ${ownerName}`);
  await pressButton(itemTitle);
}
