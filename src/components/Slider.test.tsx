import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { formatDecibels } from '@/src/domain/text/formatting';
import { RuntimeContext } from '@/src/hooks/useRuntime';
import { createRuntime } from '@/src/state/runtime';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { Slider } from './Slider';

/** Renders a slider at −10 dB on which one point is 0.1 dB. */
function renderSlider() {
  const services = createFakeServices();
  const callbacks = { onChange: jest.fn(), onCommit: jest.fn() };
  const range = { min: -20, max: 10, step: 0.5, detentValue: 0, resetValue: 0 };
  render(
    <RuntimeContext value={createRuntime(services)}>
      <Slider
        accessibilityLabel="Gain"
        value={-10}
        formatValue={formatDecibels}
        {...range}
        {...callbacks}
      />
    </RuntimeContext>,
  );
  fireEvent(screen.getByRole('adjustable'), 'layout', { nativeEvent: { layout: { width: 328 } } });
  return { ...callbacks, haptics: services.haptics };
}

async function dragSlider(distances: number[]) {
  const events = [0, ...distances].map((translationX) => ({ state: State.ACTIVE, translationX }));
  await act(async () => fireGestureHandler(getByGestureTestId('Gain drag'), events));
}

it('reports each step of a drag, and commits once', async () => {
  const { onChange, onCommit } = renderSlider();
  await dragSlider([10, 11, 34]);
  expect(onChange.mock.calls).toEqual([[-9], [-6.5]]);
  expect(onCommit.mock.calls).toEqual([[-6.5]]);
});

it('clamps a drag to the range', async () => {
  const { onCommit } = renderSlider();
  await dragSlider([-500]);
  expect(onCommit).toHaveBeenCalledWith(-20);
});

it('snaps to the detent with one haptic', async () => {
  const { onCommit, haptics } = renderSlider();
  await dragSlider([95, 105]);
  expect(onCommit).toHaveBeenCalledWith(0);
  expect(haptics.playSelection).toHaveBeenCalledTimes(1);
});

it('commits resetValue on a double tap', async () => {
  const { onCommit } = renderSlider();
  await act(async () => fireGestureHandler(getByGestureTestId('Gain reset')));
  expect(onCommit.mock.calls).toEqual([[0]]);
});

it('moves by one step for a screen reader', () => {
  const { onCommit } = renderSlider();
  const slider = screen.getByRole('adjustable', { name: 'Gain', value: { text: '−10.0 dB' } });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(onCommit.mock.calls).toEqual([[-10.5]]);
});
