import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Button } from '../../src/ui/button';
import { TextInput } from '../../src/ui/text-input';
import { Touchable } from '../../src/ui/touchable';
import { createServicesWrapper } from '../support/services-wrapper';

function renderControl(control) {
  render(control, { wrapper: createServicesWrapper().wrapper });
}

afterEach(() => jest.restoreAllMocks());

describe('TextInput', () => {
  it('keeps typed text until its new value arrives', () => {
    renderControl(<TextInput label="Name" value="Na" />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Nad');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nad');
  });

  it('replaces typed text when its value changes', () => {
    renderControl(<TextInput label="Name" value="Na" />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Nad');

    screen.rerender(<TextInput label="Name" value="" />);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('Button', () => {
  it.each([true, false])('has an explicit accessible name when isBusy is %s', (isBusy) => {
    renderControl(<Button label="Done" isBusy={isBusy} onPress={jest.fn()} />);

    expect(screen.getByLabelText('Done')).toBeOnTheScreen();
  });

  it('ignores a press while it is busy', () => {
    const onPress = jest.fn();
    renderControl(<Button label="Done" isBusy onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Touchable', () => {
  it('reports disabled: false once the prop is removed', () => {
    renderControl(<Touchable disabled onPress={jest.fn()} />);

    screen.rerender(<Touchable onPress={jest.fn()} />);

    expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
  });

  it.each([
    ['ios', 'tab'],
    ['android', undefined],
  ])('on %s, gives a tab the spoken value %s', (platform, expectedText) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderControl(<Touchable role="tab" onPress={jest.fn()} />);

    expect(screen.getByRole('tab').props.accessibilityValue.text).toBe(expectedText);
  });
});
