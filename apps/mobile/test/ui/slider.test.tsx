import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';

import { Slider } from '../../src/ui/slider';
import { advanceTime } from '../support/interactions';
import { createServicesWrapper } from '../support/services-wrapper';

// The thumb is 28 points wide, so its centre travels from x = 14 to x = 314.
const TRACK_WIDTH = 328;

async function renderSlider(value?: number) {
  const { wrapper } = createServicesWrapper();
  const onChange = jest.fn();
  render(<Slider label="Anxious" value={value} maximum={100} step={5} onChange={onChange} />, {
    wrapper,
  });
  const slider = screen.getByRole('adjustable', { name: 'Anxious' });
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: TRACK_WIDTH } } });
  await advanceTime(0);
  return { slider, onChange };
}

/** `positions` are the finger's x coordinates, from touching down to lifting. */
function fireGesture(handlerName: string, positions: number[]) {
  const gestures = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
  fireGestureHandler(
    gestures.find((gesture) => gesture.handlerName === handlerName),
    positions.map((x) => ({ x })),
  );
}

describe('Slider', () => {
  it.each([
    [undefined, 'Not rated'],
    [0, '0 out of 100'],
  ])('describes the value %s as "%s"', async (value, expectedText) => {
    const { slider } = await renderSlider(value);

    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  });

  it.each([
    [0, 0],
    [170, 50],
    [175, 55],
    [TRACK_WIDTH, 100],
  ])('maps a tap at x = %i to %i', async (x, expectedValue) => {
    const { onChange } = await renderSlider();

    fireGesture('TapGestureHandler', [x, x]);

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  it('stops at the maximum when a drag leaves the track', async () => {
    const { onChange } = await renderSlider(50);

    fireGesture('PanGestureHandler', [164, 200, 300, 400]);

    expect(onChange).toHaveBeenLastCalledWith(100);
  });

  it.each([
    [undefined, 'decrement', [[50]]],
    [20, 'increment', [[25]]],
    [20, 'decrement', [[15]]],
    [100, 'increment', []],
  ])('at %s, answers a screen reader’s %s with %j', async (value, actionName, expectedCalls) => {
    const { slider, onChange } = await renderSlider(value);

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange.mock.calls).toEqual(expectedCalls);
  });
});
