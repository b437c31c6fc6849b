import { act, screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTimers, PROPAGATION_MS, renderApp } from './renderApp';
import { readStoredIdeas, storeIdea, type IdeaDescription } from './storedIdeas';

// Positions are converted at the Timeline's default zoom.
const POINTS_PER_SECOND = 48;

/** `laneIndex` defaults to 0. With `y`, it is ignored. */
type TimelinePoint = { positionSec: number; laneIndex?: number; y?: number };

/** Opens the editor on a stored idea. `readIdea` returns the idea as it is in storage. */
export async function renderEditor(
  description: IdeaDescription = {},
  services = createFakeServices(),
) {
  const idea = storeIdea(services, description);
  await renderApp(services, `/idea/${idea.id}`);
  await advanceTimers(PROPAGATION_MS);
  return { services, idea, readIdea: () => readStoredIdeas(services)[0] };
}

/** The text that the UI thread shows. */
export function getTimecode(): string {
  const input = screen.getByTestId('timecode', { includeHiddenElements: true });
  return input.props.jestAnimatedProps.value.text;
}

function toCoordinates({ positionSec, laneIndex = 0, y }: TimelinePoint) {
  const [minutes, seconds] = getTimecode().split(':').map(Number);
  const offsetSec = positionSec - 60 * minutes - seconds;
  const laneHeight = StyleSheet.flatten(screen.getAllByTestId('lane')[0].props.style).height;
  const absoluteY = y ?? (laneIndex + 0.5) * laneHeight;
  const x = Dimensions.get('window').width / 2 + offsetSec * POINTS_PER_SECOND;
  return { x, y: absoluteY, absoluteY };
}

export async function fireGesture(testId: string, events: object[]) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTimers(PROPAGATION_MS);
  await advanceTimers(PROPAGATION_MS);
}

export async function touchTimeline(testId: string, point: TimelinePoint) {
  const coordinates = toCoordinates(point);
  await fireGesture(testId, [coordinates, coordinates]);
}

export async function tapLane(positionSec: number, laneIndex = 0) {
  await touchTimeline('lane-tap', { positionSec, laneIndex });
}

/** A `clip-drag` starts on the first lane. */
export async function dragOnTimeline(testId: string, from: TimelinePoint, to: TimelinePoint) {
  await fireGesture(testId, [toCoordinates(from), toCoordinates(to)]);
}

export async function scrubBy(offsetSec: number, velocityX = 0) {
  const translationX = -offsetSec * POINTS_PER_SECOND;
  await fireGesture('scrub', [{ translationX: 0 }, { translationX, velocityX }]);
}

/** Performs a screen reader's action, such as `increment`, on an adjustable element. */
export async function adjustControl(name: string, actionName: string) {
  const element = screen.getByRole('adjustable', { name });
  // `fireEvent` skips a view that takes no touches, which a screen reader still reaches.
  act(() => element.props.onAccessibilityAction({ nativeEvent: { actionName } }));
  await advanceTimers(PROPAGATION_MS);
}
