import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

// A render can start a storage query whose result starts another.
const RENDER_PASS_COUNT = 4;

/** Advances the fake timers, then lets the resulting storage operations and renders finish. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Runs a change from outside the app, such as `fakes.isOnline.setValue(false)`. */
export async function applyChange(change: () => unknown) {
  act(() => void change());
  await advanceTime(0);
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function setSwitch(name: Name, isOn: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime(0);
}

/** Moves a slider step by step, as a screen reader does. */
export async function setSlider(name: Name, targetValue: number) {
  const slider = await screen.findByRole('adjustable', { name });
  const adjustSlider = (actionName: string) =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  adjustSlider('increment');
  for (
    let stepCount = 0;
    stepCount < 100 && slider.props['aria-valuenow'] !== targetValue;
    stepCount += 1
  ) {
    adjustSlider(slider.props['aria-valuenow'] < targetValue ? 'increment' : 'decrement');
  }
  expect(slider).toHaveAccessibilityValue({ now: targetValue });
  await advanceTime(0);
}
